.row {
  display: grid;
  grid-template: 'heading heading' 'sides sides' 'time actions' / minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px;
}

@media (width >= 75em) {
  .row {
    grid-template: 'time heading sides actions' / 8.5rem 15rem minmax(0, 30rem) minmax(12rem, 1fr);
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
