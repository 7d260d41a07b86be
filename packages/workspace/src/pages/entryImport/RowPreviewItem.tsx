import {
  joinDetails,
  type NamesakeQuestion,
  type RowOutcome,
  type RowPreview,
  type TonedLabel,
  tones,
} from '@featherline/shared';
import { Group, Radio, Stack, Text } from '@mantine/core';

import { formatClubNames } from '@/components/entries/entryLabels';
import { CategoryTag, RowText, Tag } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { getColor } from '@/theme/theme';

import type { ImportOptionsProps } from './importOptions';

export const ROW_OUTCOMES: Record<RowOutcome, TonedLabel> = {
  question: { label: 'Question', tone: 'warning' },
  problem: { label: 'Problem', tone: 'danger' },
  ready: { label: 'Ready', tone: 'success' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

export function RowPreviewItem({
  row,
  sheetName,
  ...optionsProps
}: ImportOptionsProps & { row: RowPreview; sheetName?: string }) {
  const category = useManagedEvent().categories.find(({ id }) => id === row.categoryId);
  const outcome = ROW_OUTCOMES[row.outcome];
  const playerNames = row.players.flatMap(({ name }) => name ?? []).join(' / ');
  const clubs = formatClubNames(row.players.map(({ club }) => club));
  const rowLabel = sheetName ? `Sheet ${sheetName}, row ${row.rowNumber}` : `Row ${row.rowNumber}`;

  return (
    <Stack role="group" aria-label={rowLabel} gap={4}>
      <Group wrap="nowrap" gap={6}>
        <RowText
          title={joinDetails(row.teamName, playerNames) || 'No name'}
          detail={joinDetails(rowLabel, clubs, row.seed !== null && `seed ${row.seed}`, row.isPaid && 'paid')}
        />
        {category && <CategoryTag name={category.name} discipline={category.discipline} />}
        <Tag {...outcome} />
      </Group>
      {row.message && row.outcome !== 'question' && (
        <Text fz={13} fw={500} c={getColor(tones[outcome.tone].foreground)}>
          {row.message}
        </Text>
      )}
      {row.questions.map((question) => (
        <NamesakeField key={question.id} question={question} {...optionsProps} />
      ))}
    </Stack>
  );
}

function NamesakeField({ question, options, onChange }: ImportOptionsProps & { question: NamesakeQuestion }) {
  return (
    <Radio.Group
      label={`Which ${question.name} is this?`}
      value={options.answers?.[question.id] ?? null}
      onChange={(answer) => onChange({ ...options, answers: { ...options.answers, [question.id]: answer } })}
    >
      <Stack gap={8} mt={4}>
        {question.candidates.map(({ id, name, club, birthYear, phone }) => (
          <Radio
            key={id}
            value={id}
            label={joinDetails(name, club, birthYear !== null && `born ${birthYear}`, phone)}
          />
        ))}
        <Radio value="new" label="Someone else" />
      </Stack>
    </Radio.Group>
  );
}
