.navbar {
  overflow-y: auto;
  padding: 12px;
}

.logo {
  margin: 8px 10px 18px;
  text-decoration: none;
}

@media (width < 48em) {
  .logo {
    display: none;
  }
}

.link {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: var(--mantine-radius-md);
  color: var(--color-textMuted);
  font-size: 0.9rem;
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  background: var(--color-surfaceMuted);
}

.link[aria-current='page'] {
  background: var(--color-primaryContainer);
  color: var(--color-primary);
}
