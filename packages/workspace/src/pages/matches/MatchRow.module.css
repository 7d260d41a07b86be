.row {
  display: grid;
  grid-template: 'heading heading' 'sides sides' 'time actions' / minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px;
}

@media (width >= 68em) {
  .row {
    grid-template: 'time heading sides actions' / 8.5rem minmax(0, 2fr) minmax(0, 3fr) 12rem;
    column-gap: 20px;
  }
}

.heading {
  grid-area: heading;
}

.sides {
  grid-area: sides;
}

.time {
  grid-area: time;
}

.actions {
  grid-area: actions;
}
