.zone {
  position: relative;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  padding: clamp(20px, 4vw, 56px) 16px;
  border: 1px dashed var(--color-primary);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-primarySurface);
  text-align: center;
}

.zone:hover {
  border-style: solid;
}

.zone:has(:focus-visible) {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

/* The input covers the zone, so the browser handles a dropped file itself. */
.zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}
