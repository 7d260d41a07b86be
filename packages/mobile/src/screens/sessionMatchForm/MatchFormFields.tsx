import type { Discipline, MatchResponse, PlayerSummary, SessionResponse } from '@featherline/shared';
import { useController, useFormState } from 'react-hook-form';

import { AddGuestButton } from '@/components/sessions/AddGuestButton';
import {
  formatShortName,
  getSideSize,
  isLineUpComplete,
  type LineUp,
  listPlayers,
  removePlayer,
  truncateSides,
} from '@/components/sessions/lineUp';
import { LineUpGrid } from '@/components/sessions/LineUpGrid';
import { ScoringField } from '@/components/sessions/ScoringField';
import { Card, Row, ScrollContent, Text } from '@/components/ui';
import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout';

import { AttendeePicker } from './AttendeePicker';
import { CourtField } from './CourtField';
import { DisciplineField } from './DisciplineField';
import { GameFields } from './GameFields';
import type { MatchFormControl } from './matchFormValues';

interface MatchFormFieldsProps {
  control: MatchFormControl;
  session: SessionResponse;
  match: MatchResponse | undefined;
}

/** Asks for the players until the line-up is complete, and then for the score. */
export function MatchFormFields({ control, session, match }: MatchFormFieldsProps) {
  const { errors } = useFormState({ control });
  const { value: discipline, onChange: setDiscipline } = useController({ control, name: 'discipline' }).field;
  const { value: lineUp, onChange: setLineUp } = useController({ control, name: 'lineUp' }).field;
  const { value: games, onChange: setGames } = useController({ control, name: 'games' }).field;
  const { value: scoring, onChange: setScoring } = useController({ control, name: 'scoring' }).field;
  const { value: court, onChange: setCourt } = useController({ control, name: 'court' }).field;

  const isLineUpStacked = useIsNarrowLayout();
  const sideSize = getSideSize(discipline);
  const hasAllPlayers = isLineUpComplete(lineUp, sideSize);
  const lineUpProps = { lineUp, sideSize, roster: buildRoster(session, match) };

  function changeDiscipline(selectedDiscipline: Discipline): void {
    setDiscipline(selectedDiscipline);
    setLineUp(truncateSides(lineUp, getSideSize(selectedDiscipline)));
  }

  // The key resets the scroll offset when the score fields replace the list of players.
  return (
    <ScrollContent key={String(hasAllPlayers)}>
      <DisciplineField value={discipline} onChange={changeDiscipline} />
      <Card>
        <LineUpGrid
          {...lineUpProps}
          actionLabel="Replace"
          onPlayerPress={({ id }) => setLineUp(removePlayer(lineUp, id))}
        />
        {hasAllPlayers && isLineUpStacked && <ScoreColumnHeadings {...lineUpProps} />}
        {hasAllPlayers && (
          <GameFields
            games={games}
            scoring={scoring}
            lineUp={lineUp}
            errors={errors.games}
            focusedGameIndex={match?.status === 'live' ? match.games.length : undefined}
            onChange={setGames}
          />
        )}
      </Card>
      {hasAllPlayers ? (
        <>
          {session.courtCount !== null && (
            <CourtField courtCount={session.courtCount} value={court} onChange={setCourt} />
          )}
          <ScoringField value={scoring} onChange={setScoring} errors={errors.scoring} />
        </>
      ) : (
        <>
          <AttendeePicker {...lineUpProps} onChange={setLineUp} />
          <AddGuestButton session={session} />
        </>
      )}
    </ScrollContent>
  );
}

/** Says whose points each input holds when the sides are not already above their inputs. */
function ScoreColumnHeadings({ lineUp, roster }: { lineUp: LineUp; roster: PlayerSummary[] }) {
  return (
    <Row gap="lg" align="flex-end">
      {[lineUp.sideA, lineUp.sideB].map((players, sideIndex) => (
        <Text key={sideIndex} variant="caption" weight="700" align="center" style={{ flex: 1 }}>
          {players.map((player) => formatShortName(player, roster)).join(' / ')}
        </Text>
      ))}
    </Row>
  );
}

/** The attendees by name, and the players of `match`, who may stay in it after leaving the session. */
function buildRoster(session: SessionResponse, match: MatchResponse | undefined): PlayerSummary[] {
  const players = [...session.attendees.map(({ player }) => player), ...(match ? listPlayers(match) : [])];
  const playersById = new Map(players.map((player) => [player.id, player]));
  return [...playersById.values()].sort((first, second) => first.name.localeCompare(second.name));
}
