.scroller {
  --row-height: 5.5rem;
  --minute-height: calc(var(--row-height) / var(--row-minutes));
  --heading-height: 1.75rem;
  --time-axis-width: 3rem;
  --selection-bar-height: 5rem;

  overflow: auto;
  max-height: max(22rem, 100dvh - var(--board-top));
  margin-right: -4px;
  scroll-padding: var(--heading-height) 0 var(--selection-bar-height) var(--time-axis-width);
  isolation: isolate;
  user-select: none;
}

@media (width < 48em) {
  .scroller {
    --time-axis-width: 2.5rem;
    --selection-bar-height: 9rem;
  }
}

.scroller:focus-visible,
.cell:focus-visible > * {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.grid {
  display: grid;
  grid-auto-columns: minmax(9.125rem, 20rem);
  grid-auto-flow: column;
  grid-template-columns: var(--time-axis-width);
  min-width: min-content;
  padding-bottom: var(--selection-bar-height);
}

.timeAxis {
  position: sticky;
  left: 0;
  z-index: 2;
  background: var(--color-background);
}

.time {
  height: var(--row-height);
  padding-top: 2px;
  color: var(--color-textMuted);
  font-size: 0.75rem;
  font-variant-numeric: tabular-nums;
  font-weight: 500;
}

.heading {
  position: sticky;
  top: 0;
  z-index: 1;
  overflow: hidden;
  height: var(--heading-height);
  padding: 0 4px;
  background: var(--color-background);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: var(--heading-height);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.cells {
  position: relative;
  height: calc(var(--day-minutes) * var(--minute-height));
}

/* The gap between cards is padding, so that the pointer is always over a cell. */
.cell,
.dropTarget {
  position: absolute;
  display: grid;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr);
  align-items: stretch;
  padding: 4px;
}

.cell {
  border: 0;
  outline: 0;
  background: none;
  color: inherit;
  content-visibility: auto;
  touch-action: manipulation;
}

.cell[data-match-id][data-accepts-match='true'] {
  cursor: var(--movable-cursor);
}

.cell[data-dragged='true'] {
  opacity: 0.4;
}

.freeSlot,
.dropTarget::before {
  display: grid;
  place-content: center;
  border: 1px dashed color-mix(in srgb, var(--color-borderStrong) 35%, transparent);
  border-radius: var(--mantine-radius-md);
  color: transparent;
  font-size: 0.75rem;
  font-weight: 600;
}

[data-has-selection='true'] .freeSlot {
  border-color: var(--color-borderStrong);
  color: var(--color-textMuted);
  cursor: pointer;
}

.cell:focus-visible > .freeSlot,
[data-has-selection='true'] .freeSlot:hover,
.dropTarget::before {
  border-color: var(--color-primary);
  background: var(--color-primarySurface);
  color: var(--color-primary);
}

.dropTarget {
  opacity: 0.85;
  pointer-events: none;
}

.dropTarget::before {
  content: '';
}
