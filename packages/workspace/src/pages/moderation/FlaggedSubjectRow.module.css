.row {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.flags {
  padding: 10px 12px;
  border-radius: var(--mantine-radius-md);
  background: var(--color-surfaceMuted);
}
