.bracket {
  --connector-width: 14px;
  --connector-color: color-mix(in srgb, var(--color-borderStrong) 45%, transparent);

  display: grid;
  grid-auto-columns: minmax(var(--bracket-column-width, 15.5rem), 21rem);
  grid-auto-flow: column;
  grid-template-rows: auto 1fr auto;
  column-gap: calc(2 * var(--connector-width));
}

.round {
  display: grid;
  grid-row: span 3;
  grid-template-columns: minmax(0, 1fr);
  grid-template-rows: subgrid;
}

.roundName {
  margin: 0 0 4px 10px;
  color: var(--color-textMuted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.cells {
  display: grid;
  grid-auto-rows: 1fr;
  grid-template-columns: minmax(0, 1fr);
}

.cell {
  position: relative;
  display: flex;
  align-items: center;
  padding: 5px 0;
}

.cell[data-highlighted='true'] {
  --card-border-color: var(--color-primary);
  --connector-color: var(--color-primary);
}

.cell::before,
.cell::after {
  position: absolute;
  width: var(--connector-width);
  border: 0 solid var(--connector-color);
}

.round:not(:first-child) .cell::before {
  content: '';
  top: calc(50% - 1px);
  right: 100%;
  border-top-width: 2px;
}

.round:not(:last-child) .cell::after {
  content: '';
  left: 100%;
  height: calc(50% + 1px);
  border-right-width: 2px;
}

.cell:nth-child(odd)::after {
  bottom: 0;
  border-top-width: 2px;
}

.cell:nth-child(even)::after {
  top: 0;
  border-bottom-width: 2px;
}

.bye {
  display: grid;
  gap: 6px;
  width: 100%;
  padding: 10px;
  border: 1px dashed var(--connector-color);
  border-radius: var(--mantine-radius-lg);
}

.thirdPlace {
  margin-top: 8px;
}
