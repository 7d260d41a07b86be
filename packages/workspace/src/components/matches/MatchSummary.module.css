.summary {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
  margin-bottom: 2px;
}

.round {
  flex: 1;
  color: var(--color-textMuted);
  font-size: 0.75rem;
  font-weight: 500;
}

.line {
  display: flex;
  align-items: center;
  gap: 2px;
}

.points {
  flex-shrink: 0;
  min-width: 1.65em;
  border-radius: var(--mantine-radius-sm);
  color: var(--color-textMuted);
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;
  line-height: 1.33;
  text-align: center;
}

.points[data-won='true'] {
  color: var(--color-text);
  font-weight: 800;
}

.points[data-live='true'] {
  background: var(--color-dangerContainer);
  color: var(--color-danger);
  font-weight: 800;
}

@media (prefers-reduced-motion: no-preference) {
  .points[data-live='true'] {
    animation: highlight 250ms ease-out;
  }
}

@keyframes highlight {
  from {
    transform: scale(1.25);
  }
}
