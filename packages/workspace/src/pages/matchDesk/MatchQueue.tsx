import type { MatchDeskResponse, WaitingMatch } from '@featherline/shared';
import { NativeSelect, Text } from '@mantine/core';
import { useState } from 'react';

import { ChipSelect, RowList, Section } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useSearchParameter } from '@/hooks/useSearchParameter';
import { buildCategoryOptions } from '@/utils/forms';

import type { DeskControls } from './deskControls';
import classes from './MatchDesk.module.css';
import { QueueRow } from './QueueRow';

type QueueName = 'ready' | 'waiting';

const EMPTY_MESSAGES: Record<QueueName, string> = {
  ready: 'No match is ready. One appears here when both sides are known and every player is free.',
  waiting: 'No match is waiting for a player or a line-up.',
};

function getQueue(desk: MatchDeskResponse, queueName: QueueName): { rows: WaitingMatch[]; totalCount: number } {
  if (queueName === 'waiting') return { rows: desk.waitingMatches, totalCount: desk.waitingCount };
  const rows = desk.readyMatches.map((match) => ({ match, unavailablePlayers: [], isLineupMissing: false }));
  return { rows, totalCount: desk.readyCount };
}

export function MatchQueue({ desk, controls }: { desk: MatchDeskResponse; controls: DeskControls }) {
  const [queueName, setQueueName] = useState<QueueName>('ready');
  const { rows, totalCount } = getQueue(desk, queueName);

  return (
    <Section title="Queue" action={<CategoryFilter />}>
      <ChipSelect
        label="Queue"
        options={[
          { value: 'ready', label: `Ready · ${desk.readyCount}` },
          { value: 'waiting', label: `Waiting for players · ${desk.waitingCount}` },
        ]}
        value={queueName}
        onChange={setQueueName}
      />
      <div className={classes.queue}>
        <RowList>
          {rows.map((row) => (
            <QueueRow key={row.match.id} {...row} controls={controls} />
          ))}
          {(rows.length === 0 || totalCount > rows.length) && (
            <Text size="sm" c="dimmed" ta="center" py="lg">
              {rows.length === 0 ? EMPTY_MESSAGES[queueName] : `The first ${rows.length} of ${totalCount} matches`}
            </Text>
          )}
        </RowList>
      </div>
    </Section>
  );
}

function CategoryFilter() {
  const [categoryId, setCategoryId] = useSearchParameter('category');
  const categories = useManagedEvent().categories.filter((category) => category.hasPublishedDraw);

  return (
    <NativeSelect
      aria-label="Category"
      maw={200}
      data={buildCategoryOptions(categories, 'All categories')}
      value={categoryId ?? ''}
      onChange={(event) => setCategoryId(event.currentTarget.value)}
    />
  );
}
