/* One page of US Letter. The code shrinks to leave room for a long name. */
.poster {
  display: grid;
  grid-template-rows: auto auto minmax(0, 115mm) auto auto;
  align-content: space-between;
  justify-items: center;
  gap: 10mm;
  height: 254mm;
  padding-top: 8mm;
  line-height: 1.2;
  text-align: center;
}

.poster :where(h2, h3, p) {
  margin: 0 0 6px;
}

.poster h2 {
  font-size: 34px;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.poster h3 {
  font-size: 26px;
}

.poster p {
  color: var(--color-textMuted);
  font-size: 19px;
}

.poster a {
  color: var(--color-textMuted);
  font-size: 12px;
  text-decoration: none;
}

.headline {
  color: var(--color-primary);
  font-size: 84px;
  font-weight: 800;
  letter-spacing: -0.035em;
}

.code {
  width: 115mm;
  height: 100%;
}
