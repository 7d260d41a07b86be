.frame {
  overflow-x: auto;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  break-inside: avoid;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.8125rem;
  font-weight: 600;
}

.table :where(th, td) {
  padding: 10px 6px;
  text-align: end;
}

.table td {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}

.table tr > :first-child {
  padding-left: 14px;
}

.table tr > :last-child {
  padding-right: 14px;
}

.table :where(thead th) {
  color: var(--color-textMuted);
  font-size: 0.75rem;
  font-weight: 500;
  white-space: nowrap;
}

.table tbody tr {
  border-top: 1px solid var(--color-border);
}

.table tr[data-qualified='true'] {
  background: var(--color-primarySurface);
}

.groupName {
  color: var(--color-text);
  font-size: 0.9375rem;
  font-weight: 700;
  text-align: start;
}

.rank {
  color: var(--color-textMuted);
}

.entry {
  width: 100%;
  min-width: 8rem;
  text-align: start;
}
