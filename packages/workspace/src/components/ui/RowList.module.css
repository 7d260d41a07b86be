.list > * {
  padding: 12px 16px;
}

.list > * + * {
  border-top: 1px solid var(--color-border);
}

.list > a {
  color: inherit;
  outline-offset: -2px;
  text-decoration: none;
}

.list > a:hover {
  background: var(--color-rowHover);
}

.text {
  overflow-wrap: anywhere;
}
