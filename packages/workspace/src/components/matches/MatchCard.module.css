.card {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: center;
  gap: 6px;
  width: 100%;
  padding: 10px;
  border: 1px solid var(--card-border-color, var(--color-border));
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  break-inside: avoid;
}

button.card:hover {
  border-color: var(--color-primary);
  background: var(--color-primarySurface);
}

.caption,
.footer {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  color: var(--color-textMuted);
  font-size: 0.75rem;
  font-weight: 500;
}

.footer:empty {
  display: none;
}
