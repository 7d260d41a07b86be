import type { Discipline, PlayerSummary, SessionResponse } from '@featherline/shared';
import { useState } from 'react';

import {
  getDefaultDiscipline,
  getPlayerIds,
  getSideSize,
  type LineUp,
  listPlayers,
} from '@/components/sessions/lineUp';
import { useMatchSuggestionQuery, useStartMatchMutation } from '@/queries/sessionMatches';
import { buildSessionRequest } from '@/queries/sessions';
import { playSuccessHaptic } from '@/utils/haptics';

/** The host's changes to the server's suggestion. They last for one match. */
interface Overrides {
  shuffleSeed: number;
  discipline?: Discipline;
  lineUp?: LineUp;
}

const NO_OVERRIDES: Overrides = { shuffleSeed: 0 };

export type NextUp = ReturnType<typeof useNextUp>;

export function useNextUp({ id: sessionId, attendeeCount }: SessionResponse) {
  const [chosenSideSize, setChosenSideSize] = useState<number>();
  const sideSize = chosenSideSize ?? getSideSize(getDefaultDiscipline(attendeeCount));
  const [overrides, setOverrides] = useState(NO_OVERRIDES);
  const query = useMatchSuggestionQuery(sessionId, { sideSize, shuffleSeed: overrides.shuffleSeed });
  const startMutation = useStartMatchMutation(sessionId);

  const { court, suggestion, queue = [] } = query.data ?? {};
  const editedLineUp = overrides.lineUp && isLineUpAvailable(overrides.lineUp, queue) ? overrides.lineUp : undefined;
  const lineUp = editedLineUp ?? suggestion;
  const discipline = overrides.discipline ?? suggestion?.discipline;

  function selectDiscipline(selectedDiscipline: Discipline): void {
    const selectedSideSize = getSideSize(selectedDiscipline);
    setOverrides({ ...(selectedSideSize === sideSize ? overrides : NO_OVERRIDES), discipline: selectedDiscipline });
    setChosenSideSize(selectedSideSize);
  }

  function handleStarted(): void {
    playSuccessHaptic();
    setOverrides(NO_OVERRIDES);
  }

  function startMatch(): void {
    if (!lineUp || !discipline) return;
    const body = { ...getPlayerIds(lineUp), discipline, court, games: [] };
    startMutation.mutate({ ...buildSessionRequest(sessionId), body }, { onSuccess: handleStarted });
  }

  return {
    query,
    sideSize,
    lineUp,
    discipline,
    isEdited: editedLineUp !== undefined,
    canShuffle: (suggestion?.lineUpCount ?? 0) > 1,
    canStart: Boolean(lineUp && court) && !query.isPlaceholderData,
    isStarting: startMutation.isPending,
    selectDiscipline,
    shuffleLineUp: () => setOverrides({ shuffleSeed: overrides.shuffleSeed + 1 }),
    editLineUp: (changedLineUp: LineUp) => setOverrides({ ...overrides, lineUp: changedLineUp }),
    startMatch,
  };
}

function isLineUpAvailable(lineUp: LineUp, queue: PlayerSummary[]): boolean {
  return listPlayers(lineUp).every((player) => queue.some(({ id }) => id === player.id));
}
