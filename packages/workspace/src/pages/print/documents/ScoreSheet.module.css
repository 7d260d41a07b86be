/* Two fit on A4 and on US Letter. */
.scoreSheet {
  display: flex;
  flex-direction: column;
  gap: 2mm;
  box-sizing: content-box;
  min-height: 122mm;
  font-size: 12px;
  line-height: 1.3;
  break-inside: avoid;
}

.scoreSheet + .scoreSheet {
  margin-top: 5mm;
  padding-top: 5mm;
  border-top: 1px dashed var(--color-borderStrong);
}

.scoreSheet span,
.result thead th {
  color: var(--color-textMuted);
  font-size: 10.5px;
  font-weight: 500;
}

.header {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 14mm auto;
  align-items: center;
  gap: 2.5mm;
}

.header > span {
  text-align: end;
}

.header h2 {
  margin: 0;
  font-size: 19px;
  font-weight: 800;
}

.result {
  border-collapse: collapse;
}

.result thead th {
  width: 16mm;
}

.result tbody :where(th, td) {
  height: 8.5mm;
  padding: 0 2mm;
  border: 1px solid var(--color-text);
  font-size: 14px;
  font-weight: 600;
  text-align: start;
}

.result tbody span {
  margin-right: 1.5mm;
}

.rallies {
  position: relative;
  display: flex;
  flex: 1 0 14mm;
}

.rallies > div {
  display: grid;
  align-items: center;
  line-height: 1;
}

.rallies svg {
  position: absolute;
  right: 0;
  width: calc(100% - 5.5mm);
  height: 100%;
  border: 1px solid var(--color-textMuted);
  stroke: var(--color-textMuted);
}

.rallies path {
  vector-effect: non-scaling-stroke;
}

.footer {
  display: grid;
  grid-template-columns: 1fr 1fr 2.5fr 2.5fr;
  gap: 4mm;
}

.footer span {
  padding-top: 3.5mm;
  border-bottom: 1px solid var(--color-textMuted);
}
