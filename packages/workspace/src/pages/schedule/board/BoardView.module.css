.layout {
  /* The space kept above the board, which scrolls within the rest of the window. */
  --board-top: 8rem;

  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 12px 16px;
}

@media (width < 48em) {
  .layout[data-pane='board'] .figures {
    display: none;
  }
}

@media (width < 68em) {
  .layout[data-pane='board'] .aside,
  .layout[data-pane='aside'] .board {
    display: none;
  }
}

@media (width >= 68em) {
  .layout {
    --board-top: 15.25rem;

    grid-template-columns: minmax(0, 1fr) 16.125rem;
    grid-template-rows: auto 1fr;
  }

  .layout .paneSwitch {
    display: none;
  }

  .aside {
    grid-area: 1 / 2 / span 2;
    overflow-y: auto;
    max-height: calc(100dvh - 7.25rem);
    padding: 4px;
  }
}
