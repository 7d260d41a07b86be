.area {
  --movable-cursor: grab;
}

/* Hit testing must find the cell beneath the overlay. */
.overlay {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  padding: 4px;
  pointer-events: none;
}

.overlay > span {
  border-color: var(--color-primary);
  box-shadow: var(--mantine-shadow-lg);
  opacity: 0.92;
}
