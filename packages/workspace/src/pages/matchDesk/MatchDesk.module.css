.desk {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 20px;
}

.courts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(16.5rem, 100%), 1fr));
  gap: 12px;
}

.court {
  gap: 12px;
  padding: 12px 14px 14px;
}

.court[data-state='free'] {
  border: 1px dashed var(--color-primary);
  background: var(--color-primarySurface);
}

.court[data-state='called'] {
  border-color: var(--color-gold);
  box-shadow: inset 0 0 0 1px var(--color-gold);
}

.court[data-state='idle'] {
  border: 1px dashed var(--color-borderStrong);
  background: none;
}

@media (width >= 62em) {
  .desk {
    grid-template-columns: minmax(0, 1fr) 21.5rem;
  }

  .court {
    min-height: 12rem;
  }

  /* A long queue scrolls by itself, so that the courts stay in view. */
  .queue {
    overflow-y: auto;
    max-height: max(100dvh - 13rem, 24rem);
    border-radius: var(--mantine-radius-lg);
  }
}
