.header {
  min-height: 74px;
  padding: 12px clamp(16px, 2vw, 20px);
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.body {
  padding: clamp(16px, 2vw, 20px);
}

/* Three buttons fit on one line. */
@media (width < 48em) {
  .header :global(.mantine-Button-root) {
    padding-inline: 10px;
  }
}

@media (width < 23em) {
  .header :global(.mantine-Button-section) {
    display: none;
  }
}
