.view {
  display: grid;
  flex: 1;
  grid-template:
    'court court' auto
    '. .' 1fr
    'undo undo' auto / minmax(0, 1fr) minmax(0, 1fr);
  gap: 10px;
  padding: 12px;
}

@media (orientation: landscape) {
  .view {
    grid-template:
      '. court .' 1fr
      '. undo .' auto / minmax(0, 1fr) minmax(0, 1.7fr) minmax(0, 1fr);
  }

  .scoreButton {
    grid-row: 1 / -1;
  }
}

.court {
  grid-area: court;
}

.undo {
  grid-area: undo;
}

/* The interval covers the diagram, so that the score buttons keep their positions. */
.layers {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
}

.layers > * {
  z-index: 0;
  grid-area: 1 / 1;
}

.layers > :not(:last-child) {
  visibility: hidden;
}

.scoreButton {
  container-type: inline-size;
  display: grid;
  grid-template: minmax(3.25rem, 1fr) auto minmax(4.25rem, 1fr) / minmax(0, 1fr);
  padding: 8px;
  border: 2px solid var(--color-border);
  border-radius: var(--mantine-radius-xl);
  background: var(--color-surface);
  text-align: center;
  -webkit-user-select: none;
  user-select: none;
}

.scoreButton[data-serving] {
  border-color: var(--color-primary);
  background: var(--color-primarySurface);
}

.scoreButton:enabled:active {
  background: var(--color-primaryContainer);
}

.scoreButton:disabled {
  border-color: transparent;
  background: var(--color-surfaceMuted);
  color: var(--color-textMuted);
  cursor: not-allowed;
}

@media (prefers-reduced-motion: no-preference) {
  .scoreButton {
    transition: scale 150ms;
  }

  .scoreButton:enabled:active {
    scale: 0.97;
  }
}

.tags {
  display: flex;
  flex-wrap: wrap;
  place-content: end center;
  gap: 4px;
}

.tags > span {
  font-size: 0.8125rem;
}

.points {
  font-size: min(56cqi, 30dvh);
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.names {
  --fitted-text-min-size: 0.8em;

  display: flex;
  flex-direction: column;
  font-size: clamp(0.9375rem, 4vmin, 1.5rem);
  font-weight: 600;
  line-height: 1.3;
}
