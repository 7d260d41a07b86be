/* The padding leaves room for the focus ring, which the scroll container would clip. */
.group {
  position: relative;
  display: flex;
  gap: 6px;
  overflow-x: auto;
  margin: -4px;
  padding: 4px;
  scrollbar-width: none;
}

@media (width >= 48em) {
  .group {
    flex-wrap: wrap;
  }
}

.chip {
  position: relative;
  display: flex;
  flex-shrink: 0;
  align-items: center;
  min-height: 34px;
  padding: 0 14px;
  border: 1px solid var(--color-border);
  border-radius: 999px;
  background: var(--color-surface);
  font-size: 0.8125rem;
  font-weight: 600;
}

@media (pointer: coarse) {
  .chip {
    min-height: 44px;
  }
}

.chip:hover {
  background: var(--color-surfaceMuted);
}

.chip:has(:checked) {
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-onPrimary);
}

.chip:has(:focus-visible) {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.chip input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: pointer;
}
