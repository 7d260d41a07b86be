.status {
  position: sticky;
  bottom: 16px;
  display: flex;
  align-items: center;
  gap: 12px;
  margin-inline: auto;
  padding: 10px 16px;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-brand);
  box-shadow: var(--mantine-shadow-md);
  color: var(--color-onBrand);
  font-size: 0.875rem;
  font-weight: 600;
}

.status:empty {
  padding: 0;
}

.overlay {
  display: flex;
  height: 100%;
  padding: 0 12px;
  border: 2px solid var(--color-primary);
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  box-shadow: var(--mantine-shadow-md);
  cursor: grabbing;
}
