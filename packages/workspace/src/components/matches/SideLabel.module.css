.label {
  display: flex;
  flex: 1;
  align-items: center;
  gap: 8px;
  min-width: 0;
  font-size: 0.875rem;
  font-weight: 500;
  line-height: 1.25;
  text-align: start;
}

.label[data-winner='true'] {
  font-weight: 700;
}

.label[data-muted='true'] {
  color: var(--color-textMuted);
  font-weight: 400;
}

.avatars {
  display: flex;
  flex-shrink: 0;
  print-color-adjust: exact;
}

.avatars > span {
  display: grid;
  place-items: center;
  width: 20px;
  height: 20px;
  border-radius: 50%;
  color: var(--color-onBrand);
  font-size: 9px;
  font-weight: 700;
}

.avatars > span::before {
  content: attr(data-initial);
}

.avatars > span + span {
  margin-left: -5px;
}

.avatars > span:not([data-initial]) {
  border: 1px dashed var(--color-borderStrong);
}

.name {
  min-width: 0;
  overflow-wrap: anywhere;
}

/* A pair wraps between its names before it wraps within one. */
:where(.name) > span {
  display: inline-block;
}

.detail {
  display: block;
}

.seed,
.detail {
  color: var(--color-textMuted);
  font-size: 0.75rem;
  font-weight: 500;
}
