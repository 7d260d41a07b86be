.list {
  overflow: hidden;
  width: 100%;
  border: 1px solid var(--card-border-color, var(--color-border));
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
}

.row {
  display: flex;
  align-items: center;
  padding-right: 4px;
}

.row + .row {
  border-top: 1px solid var(--color-border);
}

.row:hover {
  background: var(--color-rowHover);
}

.row[data-active='true'] {
  background: var(--color-primaryContainer);
}

.row[data-dragging='true'] {
  opacity: 0.4;
}

.slot {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 6px;
  min-width: 0;
  min-height: 44px;
  padding: 4px 6px;
  border-radius: var(--mantine-radius-lg);
  cursor: grab;
  user-select: none;
}

.row .slot:focus-visible {
  outline-offset: -3px;
}

.position {
  min-width: 1.75em;
  color: var(--color-textMuted);
  font-size: 0.6875rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  text-align: center;
}
