.figure {
  display: flex;
  flex: 1;
  flex-direction: column;
  margin: 0;
}

.court {
  --line: 1px solid color-mix(in srgb, var(--color-onBrand) 55%, var(--color-brand));

  display: grid;
  flex: 1 0 clamp(6rem, 23dvh, 22rem);
  grid-template: minmax(0, 1fr) / minmax(0, 5fr) 2fr minmax(0, 5fr);
  min-height: 0;
  padding: 10px;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-brand);
  color: var(--color-onBrand);
}

.end {
  display: grid;
  grid-template: repeat(2, minmax(0, 1fr)) / minmax(0, 1fr);
  border: var(--line);
}

.net {
  position: relative;
  border-block: var(--line);
  border-block-width: 2px;
}

.net::after {
  content: '';
  position: absolute;
  inset: -8px calc(50% - 1.5px);
  border-radius: 2px;
  background: var(--color-onBrand);
}

.serviceCourt {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  overflow: hidden;
  padding: 2px 6px;
  border: var(--line);
  font-size: clamp(0.8125rem, 3.4vmin, 1.375rem);
  font-weight: 500;
  line-height: 1.2;
}

.serviceCourt[data-role='server'] {
  background: var(--color-onBrand);
  color: var(--color-brandDark);
  font-weight: 800;
}

.serviceCourt[data-role='receiver'] {
  background: var(--color-brandDark);
  font-weight: 700;
}

.name {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  text-align: center;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 3;
}

/* Two lines are reserved, so that a longer name does not move the score buttons. */
.caption {
  display: grid;
  place-items: center;
  min-height: 2.75rem;
  color: var(--color-textMuted);
  font-size: 0.875rem;
  line-height: 1.3;
}

.caption .name {
  -webkit-line-clamp: 2;
}

.caption strong {
  color: var(--color-text);
}

@media (height < 26rem) {
  .name {
    -webkit-line-clamp: 2;
  }
}
