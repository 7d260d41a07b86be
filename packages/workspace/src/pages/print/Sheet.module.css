/* A4 less its margins. The width is the same on screen, so lines wrap as they will on paper. */
.sheet {
  box-sizing: content-box;
  width: 186mm;
}

.sheet + .sheet {
  break-before: page;
}

@media screen {
  .sheet {
    min-height: 273mm;
    padding: 12mm;
    border-radius: 4px;
    background: var(--color-surface);
    box-shadow: var(--mantine-shadow-sm);
  }

  .sheet + .sheet {
    margin-top: 24px;
  }
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 16px;
  margin-bottom: 12px;
  padding-bottom: 6px;
  border-bottom: 2px solid var(--color-text);
  font-size: 13px;
}

.header span {
  width: 100%;
  color: var(--color-textMuted);
  font-weight: 500;
}

.header h2 {
  margin: 0;
  font-size: 24px;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.25;
}

.header strong {
  font-weight: 600;
}
