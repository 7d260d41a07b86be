.card {
  position: relative;
  display: block;
  overflow: hidden;
  width: 100%;
  padding: 9px 8px;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
  background: var(--color-surface);
  text-align: start;
}

.card[data-changed='true']::after {
  content: '';
  position: absolute;
  right: 5px;
  bottom: 5px;
  width: 7px;
  height: 7px;
  border-radius: 50%;
  background: var(--color-gold);
}

.card[data-conflict='true'] {
  border-color: var(--color-gold);
  box-shadow: inset 0 0 0 1px var(--color-gold);
}

.card[aria-pressed='true'],
[aria-pressed='true'] > .card {
  border-color: var(--color-primary);
  background: var(--color-primarySurface);
  box-shadow: inset 0 0 0 1px var(--color-primary);
}

.unscheduled {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  padding: 14px;
  border-radius: var(--mantine-radius-lg);
  cursor: var(--movable-cursor);
  user-select: none;
}

.heading {
  display: flex;
  align-items: center;
  gap: 3px;
  margin-bottom: 4px;
  white-space: nowrap;
}

.unscheduled .heading {
  gap: 8px;
  margin-bottom: 0;
}

.category {
  display: flex;
  min-width: 1.75rem;
}

.category > span {
  display: block;
}

.category > span,
.round,
.side {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* A round that does not fit wraps below the empty pseudo-element, out of sight. */
.round {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  height: 1lh;
  color: var(--color-textMuted);
  font-size: 0.75rem;
  font-weight: 500;
}

.round::before {
  content: '';
  height: 100%;
}

.side {
  display: block;
  font-size: 0.8125rem;
  font-weight: 500;
  line-height: 1.35;
}

.side[data-unknown='true'] {
  color: var(--color-textMuted);
  font-weight: 400;
}
