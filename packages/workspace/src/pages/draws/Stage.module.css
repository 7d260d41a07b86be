/* The padding leaves room for a focus ring, which the scroll container would clip. */
.scroller {
  flex: 1 1 100%;
  overflow-x: auto;
  margin: -4px;
  padding: 4px;
}

.groups {
  display: grid;
  flex: 1 1 100%;
  grid-template-columns: repeat(auto-fit, minmax(min(32rem, 100%), 1fr));
  gap: 24px 20px;
  min-width: 0;
}

.groups[data-editing='true'] {
  grid-template-columns: repeat(auto-fill, minmax(min(20rem, 100%), 1fr));
}

.matches {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(17rem, 100%), 1fr));
  gap: 8px;
}
