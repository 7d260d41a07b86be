import type { PlayerSummary } from '@featherline/shared';

import { PlayerPicker } from '@/components/players/PlayerPicker';
import { PlayerRow } from '@/components/players/PlayerRow';
import { addPlayer, hasPlayer, type LineUp, listPlayers, removePlayer } from '@/components/sessions/lineUp';
import { EmptyState, RowGroup } from '@/components/ui';

interface AttendeePickerProps {
  roster: PlayerSummary[];
  lineUp: LineUp;
  sideSize: number;
  onChange: (lineUp: LineUp) => void;
}

/** Each press fills the next empty slot of `lineUp`, or takes a chosen player out again. */
export function AttendeePicker({ roster, lineUp, sideSize, onChange }: AttendeePickerProps) {
  function renderRow(player: PlayerSummary) {
    const isSelected = hasPlayer(lineUp, player.id);
    return (
      <PlayerRow
        key={player.id}
        role="checkbox"
        player={player}
        isSelected={isSelected}
        onPress={() => onChange(isSelected ? removePlayer(lineUp, player.id) : addPlayer(lineUp, player, sideSize))}
      />
    );
  }

  function renderResults(query: string) {
    const players = roster.filter(({ name }) => normalizeName(name).includes(normalizeName(query)));
    if (players.length > 0) return <RowGroup>{players.map(renderRow)}</RowGroup>;
    return <EmptyState icon="search" title="Nobody here by that name" message="You can add them as a guest." />;
  }

  // The key clears the search after each choice.
  return (
    <PlayerPicker
      key={listPlayers(lineUp).length}
      placeholder="Search players"
      suggestions={renderResults('')}
      renderResults={renderResults}
    />
  );
}

/** Removes case and accents, so that "zoe" finds Zoë. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
