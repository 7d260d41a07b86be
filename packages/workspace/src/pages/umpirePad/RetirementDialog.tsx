import { formatSideName, getMatchSide, getOpponent, type Side, SIDES } from '@featherline/shared';
import { Button, Stack, Text } from '@mantine/core';
import { useState } from 'react';

import { Banner, Dialog } from '@/components/ui';
import { useSaveResultMutation } from '@/queries/results';
import { hasUnsentChanges, type PadState } from '@/rules/padState';
import { getGameScore, hasPoints } from '@/rules/rallyLog';

import { OptionGroup } from './OptionGroup';

const UNSENT_MESSAGE = 'The score has to be sent first. Wait for a connection, or tell the match desk.';

/** Records a retirement once a point has been played, and a walkover before that. */
export function RetirementDialog({ pad, onClose }: { pad: PadState; onClose: () => void }) {
  const [forfeitingSide, setForfeitingSide] = useState<Side | null>(null);
  const saveResult = useSaveResultMutation();

  const games = pad.games.map(getGameScore).filter(hasPoints);
  const isRetirement = games.length > 0;
  const winner = forfeitingSide && getOpponent(forfeitingSide);
  const getSideName = (side: Side) => formatSideName(getMatchSide(pad.match, side));

  function handleSubmit() {
    const body = { version: pad.saved.version, status: isRetirement ? 'retired' : 'walkover', games, winner } as const;
    saveResult.mutate({ params: { path: { matchId: pad.match.id } }, body }, { onSuccess: onClose });
  }

  return (
    <Dialog title={isRetirement ? 'Retirement' : 'Walkover'} onClose={onClose}>
      <Stack>
        <OptionGroup
          label={isRetirement ? 'Who retired?' : 'Who isn’t playing?'}
          options={SIDES.map((side) => ({ value: side, label: getSideName(side) }))}
          value={forfeitingSide}
          onChange={setForfeitingSide}
        />
        <Text size="sm" c="dimmed">
          The match goes to {winner ? getSideName(winner) : 'the other side'}. Only the match desk can undo this.
        </Text>
        <Banner tone="warning" message={hasUnsentChanges(pad) && UNSENT_MESSAGE} />
        <Banner tone="danger" message={saveResult.error?.message} />
        <Button
          size="md"
          disabled={!winner || hasUnsentChanges(pad)}
          loading={saveResult.isPending}
          onClick={handleSubmit}
        >
          End the match
        </Button>
      </Stack>
    </Dialog>
  );
}
