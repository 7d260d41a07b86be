.games {
  display: grid;
  gap: 8px;
}

.game {
  display: grid;
  grid-template-columns: 1fr 4rem 1fr;
  align-items: center;
  row-gap: 4px;
  text-align: center;
}

.gameName {
  grid-area: 1 / 2;
}

.score {
  width: 100%;
  min-height: 48px;
  border: 1px solid var(--color-borderStrong);
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  color: var(--color-text);
  font-size: 1.375rem;
  font-variant-numeric: tabular-nums;
  font-weight: 500;
  text-align: center;
}

.score[data-won='true'] {
  background: var(--color-primarySurface);
  font-weight: 800;
}

.score:focus {
  outline: 2px solid var(--color-primary);
  outline-offset: -1px;
}

.score[aria-invalid='true'] {
  border-color: var(--color-danger);
  outline-color: var(--color-danger);
  color: var(--color-danger);
}

.error {
  grid-column: 1 / -1;
}
