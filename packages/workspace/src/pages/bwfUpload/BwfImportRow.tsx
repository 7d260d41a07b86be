import {
  type BwfFileMessage,
  type BwfImportResponse,
  type BwfImportStatus,
  type ColorName,
  formatCount,
  formatDateTime,
  joinDetails,
  type TonedLabel,
} from '@featherline/shared';
import { Group, Progress, Stack, Text } from '@mantine/core';
import { useState } from 'react';

import { formatMatchCount } from '@/components/matches/matchLabels';
import { Banner, RowText, Tag } from '@/components/ui';
import { getColor } from '@/theme/theme';

const IMPORT_STATUSES: Record<BwfImportStatus, TonedLabel> = {
  queued: { label: 'Waiting', tone: 'neutral' },
  running: { label: 'Importing', tone: 'info' },
  finished: { label: 'Finished', tone: 'success' },
  failed: { label: 'Failed', tone: 'danger' },
};

export function BwfImportRow({ job }: { job: BwfImportResponse }) {
  const fileCountLabel = formatCount(job.fileCount, 'file');
  const detail = job.finishedAt
    ? joinDetails(
        fileCountLabel,
        formatMatchCount(job.matchCount),
        `${formatCount(job.changedEventCount, 'tournament')} changed`,
      )
    : `${job.processedFileCount} of ${fileCountLabel}`;
  const title = joinDetails(formatDateTime(job.createdAt), job.eventName);

  return (
    <Stack component="article" aria-label={title} gap={8}>
      <Group wrap="nowrap">
        <RowText title={title} detail={detail} />
        <Tag {...IMPORT_STATUSES[job.status]} />
      </Group>
      {!job.finishedAt && (
        <Progress aria-label="Files imported" value={(100 * job.processedFileCount) / job.fileCount} />
      )}
      {job.status === 'failed' && (
        <Banner tone="warning" message="The import stopped early. It’s safe to upload the same files again." />
      )}
      <FileMessages noun="skipped file" color="danger" messages={job.skippedFiles} />
      <FileMessages noun="warning" color="warning" messages={job.warnings} />
    </Stack>
  );
}

function FileMessages({ noun, color, messages }: { noun: string; color: ColorName; messages: BwfFileMessage[] }) {
  const [isOpen, setIsOpen] = useState(false);
  if (messages.length === 0) return null;

  return (
    <details onToggle={(event) => setIsOpen(event.currentTarget.open)}>
      <Text component="summary" size="sm" fw={600} c={getColor(color)} style={{ cursor: 'pointer' }}>
        {formatCount(messages.length, noun)}
      </Text>
      <Stack gap={8} mt={8} pl="md">
        {isOpen &&
          messages.map(({ fileName, message }, index) => <RowText key={index} title={fileName} detail={message} />)}
      </Stack>
    </details>
  );
}
