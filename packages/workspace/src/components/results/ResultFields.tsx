import { formatSideName, getMatchSide, type MatchResponse, SIDES } from '@featherline/shared';
import { Card, Radio, SegmentedControl, SimpleGrid, Stack, Text } from '@mantine/core';
import type { FieldErrors } from 'react-hook-form';

import { SideLabel } from '@/components/matches/SideLabel';
import { acceptsScores } from '@/rules/matchReadiness';
import { getColor } from '@/theme/theme';

import { getResultWinner, type ResultStatus, type ResultValues } from './resultValues';
import { ScoreInputs } from './ScoreInputs';

const STATUS_OPTIONS: { value: ResultStatus; label: string }[] = [
  { value: 'finished', label: 'Finished' },
  { value: 'live', label: 'In play' },
  { value: 'retired', label: 'Retired' },
  { value: 'walkover', label: 'Walkover' },
];

interface ResultFieldsProps {
  match: MatchResponse;
  values: ResultValues;
  errors: FieldErrors<ResultValues>;
  onChange: (changes: Partial<ResultValues>) => void;
}

export function ResultFields({ match, values, errors, onChange }: ResultFieldsProps) {
  const winner = getResultWinner(values, match.scoring);
  const isWalkover = values.status === 'walkover';

  return (
    <>
      {acceptsScores(match) ? (
        <SegmentedControl
          aria-label="Outcome"
          styles={{ label: { paddingInline: 4 } }}
          data={STATUS_OPTIONS}
          value={values.status}
          onChange={(status) => onChange({ status })}
        />
      ) : (
        <Text size="sm">Record a walkover here. Scores go on each rubber, once both its line-ups are set.</Text>
      )}

      <SimpleGrid cols={2} spacing={8}>
        {SIDES.map((side) => (
          <Card key={side} padding="xs" bg={getColor(winner === side ? 'primarySurface' : 'background')}>
            <SideLabel side={getMatchSide(match, side)} isWinner={winner === side} />
            <Text size="xs" fw={700} mt={4} mih="1lh" c={getColor('primary')}>
              {winner === side && 'Winner'}
            </Text>
          </Card>
        ))}
      </SimpleGrid>

      {!isWalkover && (
        <ScoreInputs
          match={match}
          games={values.games}
          getGameError={(gameIndex) => errors.games?.[gameIndex]?.message}
          onChange={(games) => onChange({ games })}
        />
      )}

      {(isWalkover || values.status === 'retired') && (
        <Radio.Group
          label={isWalkover ? 'Who didn’t play?' : 'Who retired?'}
          value={values.forfeitingSide}
          error={errors.forfeitingSide?.message}
          onChange={(forfeitingSide) => onChange({ forfeitingSide })}
        >
          <Stack gap="md" my="sm">
            {SIDES.map((side) => (
              <Radio key={side} value={side} label={formatSideName(getMatchSide(match, side))} />
            ))}
            {isWalkover && <Radio value="both" label="Neither played (double walkover)" />}
          </Stack>
        </Radio.Group>
      )}
    </>
  );
}
