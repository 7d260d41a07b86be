:root {
  --color-rowHover: color-mix(in srgb, var(--color-surfaceMuted) 50%, var(--color-surface));
}

body {
  background: var(--color-background);
}

h1 {
  letter-spacing: -0.02em;
}

.mantine-Modal-title,
.mantine-Drawer-title {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.3;
  overflow-wrap: anywhere;
}

/* A focused field scrolls clear of the dialog's sticky header and footer. */
.mantine-Modal-content {
  scroll-padding-block: 80px;
}

.mantine-Checkbox-icon,
.mantine-Radio-icon {
  color: var(--color-onPrimary);
}

/* In dark mode Mantine outlines cards and controls with the same shade, and a control needs more contrast. */
.mantine-Input-wrapper,
.mantine-Checkbox-input,
.mantine-Radio-radio {
  --mantine-color-dark-4: var(--color-borderStrong);
}

.mantine-SegmentedControl-root {
  background: var(--color-surfaceMuted);
}

.mantine-SegmentedControl-root .mantine-SegmentedControl-label[data-active] {
  --sc-label-color: var(--color-primary);
}

.mantine-SegmentedControl-root > * {
  --sc-color: var(--color-surface);
}

.mantine-Overlay-root {
  background: var(--color-scrim);
}

.mantine-ActionIcon-root[data-variant='subtle']:disabled:not([data-loading]) {
  background: transparent;
  opacity: 0.6;
}

/* A thumb needs 44 pixels, and iOS zooms in on an input whose text is under 16. */
@media (pointer: coarse) {
  .mantine-Button-root,
  .mantine-ActionIcon-root,
  .mantine-Menu-item,
  .mantine-Modal-close,
  .mantine-Drawer-close,
  .mantine-Input-input {
    min-width: 44px;
    min-height: 44px;
  }

  .mantine-Input-input {
    font-size: 1rem;
  }
}
