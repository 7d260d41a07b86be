.toolbar > :global(.mantine-InputWrapper-root) {
  flex: 1 1 8.5rem;
  max-width: 13rem;
}

.backdrop {
  padding: clamp(10px, 2vw, 28px);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-surfaceMuted);
}

.paper {
  width: fit-content;
  margin-inline: auto;
  color: var(--color-text);
  color-scheme: light;
  overflow-wrap: anywhere;
}

@page {
  margin: 12mm;

  @bottom-right {
    content: counter(page) ' of ' counter(pages);
    font: 8pt sans-serif;
  }
}

@media print {
  :global(body):has(.paper) :not(:has(.paper), .paper, .paper *) {
    display: none !important;
  }

  :global(body) :has(.paper) {
    display: contents !important;
  }

  :has(.paper) {
    background: none !important;
    color-scheme: light !important;
  }

  .paper {
    zoom: 1 !important;
  }
}
