/* Every length is in em, so that the grid's font size scales the whole panel. displayLayout.ts holds the totals. */
.panel {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: min(0.8em, 20px);
  background: var(--color-surface);
  line-height: 1.2;
}

.panel :is(h2, p) {
  overflow: hidden;
  margin: 0;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.current,
.match {
  display: flex;
  flex: 1;
  flex-direction: column;
}

.current {
  padding: 0.45em 0.7em 0.15em;
}

.panel[data-state='called'] .current {
  --color-textMuted: var(--color-onBrand);
  --color-border: color-mix(in srgb, var(--color-onBrand) 30%, transparent);

  background: var(--color-brand);
  color: var(--color-onBrand);
}

.heading {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.4em;
}

.heading h2 {
  font-size: 1.2em;
  font-weight: 800;
}

.heading > span {
  gap: 0.35em;
  padding: 0.25em 0.6em;
  border-radius: 0.5em;
  font-size: 0.7em;
}

.heading > span::before {
  width: 0.5em;
  height: 0.5em;
}

.caption {
  color: var(--color-textMuted);
  font-size: 0.72em;
  font-weight: 600;
}

.free {
  display: grid;
  flex: 1;
  place-items: center;
  padding-bottom: 0.6em;
  color: var(--color-textMuted);
  font-size: 1.2em;
  font-weight: 600;
}

.side {
  display: flex;
  flex: 1 0 2.7em;
  align-items: center;
  gap: 0.25em;
}

.side + .side {
  border-top: 1px solid var(--color-border);
}

.players {
  flex: 1;
  min-width: 0;
  font-weight: 700;
}

.players[data-count='1'] {
  --fitted-text-min-size: 0.7em;

  font-size: 1.1em;
}

.players[data-count='3'] {
  font-size: 0.73em;
}

.points {
  flex-shrink: 0;
  min-width: 1.35em;
  color: var(--color-textMuted);
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.points[data-won='true'] {
  color: var(--color-text);
  font-weight: 800;
}

.points[data-live='true'] {
  min-width: 1.6em;
  border-radius: 0.22em;
  background: var(--color-dangerContainer);
  color: var(--color-danger);
  font-size: 1.7em;
  font-weight: 800;
}

.nextMatches {
  flex: 0 0 calc(var(--next-match-count, 0) * 3.9em);
  border-top: 1px solid var(--color-border);
  background: color-mix(in srgb, var(--color-surfaceMuted) 60%, var(--color-surface));
}

.nextMatches:empty {
  display: none;
}

.nextMatch,
.noMatches {
  padding: 0.55em 0.9em;
  font-size: 0.78em;
  font-weight: 600;
  line-height: 1.28;
}

.nextMatch + .nextMatch {
  border-top: 1px solid var(--color-border);
}

.nextHeading,
.versus,
.noMatches {
  color: var(--color-textMuted);
  font-weight: 500;
}

.nextHeading strong {
  margin-right: 0.3em;
  color: var(--color-primary);
  font-weight: 800;
}
