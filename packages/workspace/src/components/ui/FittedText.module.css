.container {
  container-type: inline-size;
  display: block;
}

.text {
  display: block;
  font-size: clamp(var(--fitted-text-min-size, 0.55em), 100cqi / var(--text-width-em), 1em);
  overflow-wrap: anywhere;
}
