/* A hairline in the screen's colour disappears on paper. */
.draw {
  --color-border: color-mix(in srgb, var(--color-text) 55%, var(--color-surface));
  --color-borderStrong: var(--color-text);
  --bracket-column-width: 0px;
}

/* Avatars would take the width that names need. */
.draw span[aria-hidden] {
  display: none;
}

.draw[data-fills-page='true'] > div {
  width: 100%;
  aspect-ratio: 186 / 224;
}

.group + .group {
  margin-top: 24px;
  break-inside: avoid;
}

.matches {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 8px;
  margin-top: 8px;
  zoom: 0.75;
}
