.header {
  min-height: 74px;
  padding: 12px clamp(16px, 2vw, 20px);
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.body {
  padding: clamp(16px, 2vw, 20px);
}
