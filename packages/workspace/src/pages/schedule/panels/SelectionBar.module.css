.bar {
  position: fixed;
  inset: auto 12px max(12px, env(safe-area-inset-bottom)) calc(var(--app-shell-navbar-offset, 0px) + 12px);
  z-index: 50;
  display: flex;
  align-items: center;
  gap: 8px;
  max-width: 50rem;
  margin-inline: auto;
  padding: 10px 8px 10px 16px;
  border: 1px solid var(--color-primary);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surface);
  box-shadow: var(--mantine-shadow-lg);
}

@media (width < 56em) {
  .bar {
    flex-wrap: wrap;
  }

  .actions {
    order: 1;
    width: 100%;
  }
}
