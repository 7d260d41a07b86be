.tag {
  display: inline-flex;
  flex-shrink: 0;
  align-items: center;
  gap: 4px;
  max-width: 100%;
  padding: 3px 7px;
  border-radius: var(--mantine-radius-sm);
  font-size: 0.6875rem;
  font-weight: 700;
  line-height: 1.3;
}

.live {
  background: var(--color-dangerContainer);
  color: var(--color-danger);
}

.live::before {
  content: '';
  width: 6px;
  height: 6px;
  border-radius: 50%;
  background: currentColor;
}
