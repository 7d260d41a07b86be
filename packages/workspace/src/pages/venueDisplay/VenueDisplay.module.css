.page {
  display: flex;
  flex-direction: column;
  height: 100dvh;
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5em 0.8em;
  padding: 0.7em 1.1em;
  background: var(--color-brand);
  color: var(--color-onBrand);
  font-size: max(0.8125rem, 1.6vmin);
  font-weight: 500;
  line-height: 1.2;
}

.header > svg {
  width: 2.6em;
  height: 2.6em;
}

.heading {
  flex: 1 1 11em;
  min-width: 0;
  overflow-wrap: anywhere;
}

.heading h1 {
  margin: 0;
  font-size: min(2em, 5vw);
  font-weight: 800;
}

.clock {
  font-size: min(3em, 6.5vw);
  font-variant-numeric: tabular-nums;
  font-weight: 800;
}

.body {
  flex: 1;
  min-height: 0;
}

.grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(18em, 100%), 1fr));
  align-content: start;
  gap: 0.7em;
  min-height: 100%;
  padding: 0.9em;
  font-size: 1.0625rem;
}

/* From across a hall, a hairline does not separate white cards from a near-white page. */
[data-mantine-color-scheme='light'] .grid {
  background: var(--color-border);
}

.grid[data-fitted] {
  grid-auto-rows: minmax(0, 1fr);
  grid-template-columns: repeat(var(--column-count), minmax(0, 1fr));
  gap: 0.4em;
  height: 100%;
  padding: 0.4em;
}
