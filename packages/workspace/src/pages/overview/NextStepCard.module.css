.card {
  position: relative;
  isolation: isolate;
  overflow: hidden;
  padding: 20px;
  border-radius: var(--mantine-radius-lg);
  background: var(--color-brand);
  color: var(--color-onBrand);
}

.card :focus-visible {
  outline-color: var(--color-onBrand);
}

.court {
  position: absolute;
  z-index: -1;
  top: 16px;
  right: -120px;
  width: 460px;
  rotate: -16deg;
  opacity: 0.14;
  fill: none;
  stroke: currentColor;
  stroke-width: 6;
}
