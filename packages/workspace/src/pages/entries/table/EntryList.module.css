.list[aria-busy='true'] {
  opacity: 0.6;
  transition: opacity 150ms 150ms;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
}

.table th {
  color: var(--color-textMuted);
  font-size: 0.75rem;
  font-weight: 600;
  text-align: left;
}

.table :is(th, td) {
  padding: 0 10px;
}

.table :is(th, td):is(:first-child, :last-child) {
  width: 52px;
  padding: 0 4px;
  text-align: center;
}

.table td {
  border-top: 1px solid var(--color-border);
}

.row {
  position: relative;
}

.row:hover {
  background: var(--color-rowHover);
}

.row[data-selected='true'] {
  background: var(--color-primarySurface);
}

.card {
  composes: row;
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  padding: 10px 0;
  border-top: 1px solid var(--color-border);
}

.link {
  color: inherit;
  font-size: 0.875rem;
  font-weight: 600;
  overflow-wrap: anywhere;
  text-decoration: none;
}

/* Extends the link over its whole row. */
.link::after {
  content: '';
  position: absolute;
  inset: 0;
}

.tags {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
  white-space: nowrap;
}

.checkbox {
  position: relative;
  z-index: 1;
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 13px;
  color: var(--color-textMuted);
  font-size: 0.8125rem;
  font-weight: 600;
  cursor: pointer;
}

.checkbox input {
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--color-primary);
  cursor: inherit;
}

.checkbox input:not(:checked) {
  appearance: none;
  border: 1px solid var(--color-borderStrong);
  border-radius: 3px;
}
