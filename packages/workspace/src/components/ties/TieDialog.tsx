import type { MatchResponse } from '@featherline/shared';
import { Button, Card, Group, Stack } from '@mantine/core';
import { useState } from 'react';

import { MatchCard } from '@/components/matches/MatchCard';
import { MatchSummary } from '@/components/matches/MatchSummary';
import { ResultDialog } from '@/components/results/ResultDialog';
import { Banner, Dialog, QueryState, Section } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useManagedDrawsQuery } from '@/queries/draws';
import { useRubbersQuery } from '@/queries/matches';
import { acceptsScores } from '@/rules/matchReadiness';
import { getColor } from '@/theme/theme';

import { LineupsDialog } from './LineupsDialog';
import { formatRubberName } from './lineupValues';

interface TieDialogProps {
  categoryId: string;
  tieId: string;
  onClose: () => void;
}

/** A team tie with its rubbers, from which the line-ups and each result are entered. */
export function TieDialog({ categoryId, tieId, onClose }: TieDialogProps) {
  const event = useManagedEvent();
  const drawsQuery = useManagedDrawsQuery({ id: categoryId, eventId: event.id });
  const rubbersQuery = useRubbersQuery(event.id, tieId);
  const [resultMatch, setResultMatch] = useState<MatchResponse>();
  const [isEditingLineups, setIsEditingLineups] = useState(false);

  const draw = drawsQuery.data?.items.find(({ matches }) => matches.some(({ id }) => id === tieId));
  const tie = draw?.matches.find(({ id }) => id === tieId);
  const activeRubbers = rubbersQuery.data?.items.filter((rubber) => rubber.status !== 'walkover') ?? [];
  const canSetLineups = event.role !== 'scorer';
  const needsLineups = !activeRubbers.every(acceptsScores);

  if (resultMatch) return <ResultDialog match={resultMatch} onClose={() => setResultMatch(undefined)} />;
  if (isEditingLineups && draw) {
    return <LineupsDialog rubbers={activeRubbers} slots={draw.slots} onClose={() => setIsEditingLineups(false)} />;
  }

  const actions = (
    <Group gap={8}>
      {(tie?.status === 'scheduled' || tie?.status === 'walkover') && (
        <Button variant="light" onClick={() => setResultMatch(tie)}>
          Walkover
        </Button>
      )}
      {canSetLineups && activeRubbers.length > 0 && (
        <Button variant={needsLineups ? 'filled' : 'light'} onClick={() => setIsEditingLineups(true)}>
          Set line-ups
        </Button>
      )}
    </Group>
  );

  return (
    <Dialog title="Team tie" size="lg" onClose={onClose}>
      <QueryState query={drawsQuery} errorTitle="Couldn’t load this tie">
        {() => (
          <Stack>
            <Card bg={getColor('background')}>{tie && <MatchSummary match={tie} />}</Card>
            <Section title="Rubbers" action={actions}>
              {needsLineups && (
                <Banner
                  message={`A rubber takes a score once ${canSetLineups ? 'you set' : 'an organiser sets'} both line-ups.`}
                />
              )}
              <QueryState query={rubbersQuery} errorTitle="Couldn’t load the rubbers">
                {({ items: rubbers }) =>
                  rubbers.map((rubber) => (
                    <MatchCard
                      key={rubber.id}
                      match={rubber}
                      caption={formatRubberName(rubber)}
                      onSelect={setResultMatch}
                    />
                  ))
                }
              </QueryState>
            </Section>
          </Stack>
        )}
      </QueryState>
    </Dialog>
  );
}
