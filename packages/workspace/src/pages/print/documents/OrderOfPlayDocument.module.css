.table {
  width: 100%;
  border-collapse: collapse;
  font-size: 11.5px;
  line-height: 1.3;
}

.table :where(th, td) {
  padding: 5px 8px 5px 0;
  text-align: start;
  vertical-align: top;
}

.table th {
  color: var(--color-textMuted);
  font-weight: 600;
}

.table tbody tr {
  border-top: 1px solid var(--color-border);
  break-inside: avoid;
}

.table tr[data-first-at-time='true'] {
  border-top-color: var(--color-text);
}

.time {
  width: 10%;
  font-variant-numeric: tabular-nums;
}

.court {
  width: 8%;
}

.round {
  width: 17%;
}

.side {
  width: 22%;
}

.side + .side {
  position: relative;
  width: 24%;
  padding-left: 14px;
}

.side + .side::before {
  content: 'v';
  position: absolute;
  left: 0;
  color: var(--color-textMuted);
  font-weight: 400;
}

[data-first-at-time='true'] > .time,
.side[data-winner='true'] {
  font-weight: 700;
}
