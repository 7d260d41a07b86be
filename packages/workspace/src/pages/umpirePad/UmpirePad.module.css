/* Pull to refresh would reload the page, which needs a connection. */
:root:has(.page) {
  overscroll-behavior: none;
}

.page {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  touch-action: manipulation;
}

/* The second tap of a double tap must not land on whatever the next view shows there, such as Undo. */
.page > :not(.header) {
  animation: ignore-taps 400ms;
}

@keyframes ignore-taps {
  from,
  to {
    pointer-events: none;
  }
}

.header {
  display: grid;
  grid-template-columns: 52px minmax(0, 1fr) 52px;
  grid-template-rows: minmax(52px, auto);
  align-items: center;
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.header > :is(a, button) {
  justify-self: center;
}

.header > button {
  grid-area: 1 / -2;
}

.syncStatus {
  display: flex;
  grid-area: 2 / 1 / auto / -1;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 5px 12px;
  font-size: 0.8125rem;
  font-weight: 600;
}

.serviceView {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 4px 20px;
  width: 100%;
  max-width: 64rem;
  margin-inline: auto;
  padding: 12px;
}

.serviceActions {
  display: grid;
  gap: 10px;
  margin-top: auto;
}

.optionGroup {
  display: grid;
  align-items: center;
  gap: 4px;
}

@media (orientation: landscape) {
  .serviceActions {
    grid-auto-flow: column;
  }

  .serviceView .optionGroup {
    grid-template-columns: 4.25rem minmax(0, 1fr);
  }

  .header {
    grid-template-columns: 52px minmax(0, 1fr) auto 52px;
  }

  .syncStatus {
    grid-area: auto;
    border-radius: var(--mantine-radius-xl);
  }

  .serviceView {
    display: grid;
    flex: none;
    grid-template-columns: minmax(0, 1fr) minmax(0, 1.15fr);
    min-height: min(100dvh - 53px, 26rem);
    margin-block: auto;
  }
}

.options {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 8px;
}

.option {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 48px;
  padding: 4px 10px;
  background: var(--color-surface);
  font-size: 0.875rem;
  font-weight: 600;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.option:not([data-checked]) > div {
  border-color: var(--color-borderStrong);
}

.option[data-checked] {
  border-color: var(--color-primary);
  background: var(--color-primarySurface);
}

.interval {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  place-content: space-evenly space-between;
  gap: 8px;
  padding: 4px 16px;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-primaryContainer);
  color: var(--color-primary);
}

.interval[data-ending] {
  background: var(--color-warningContainer);
  color: var(--color-warning);
}

.countdown {
  font-size: clamp(2.25rem, 6dvh, 3.5rem);
  font-variant-numeric: tabular-nums;
  font-weight: 800;
  line-height: 1.15;
}
