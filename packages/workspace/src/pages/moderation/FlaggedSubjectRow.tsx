import {
  FLAG_REASON_LABELS,
  FLAG_SUBJECT_LABELS,
  type FlaggedSubjectResponse,
  type FlagResponse,
  type FlagSubjectType,
  formatCount,
  formatDateTime,
  joinDetails,
  resolveApiUrl,
} from '@featherline/shared';
import { Button, Group, Image, Stack, Text, Title } from '@mantine/core';

import { Tag } from '@/components/ui';
import { useResolveFlagsMutation } from '@/queries/moderation';
import { requestConfirmation } from '@/utils/feedback';

import classes from './FlaggedSubjectRow.module.css';

const REMOVAL_EFFECTS: Record<FlagSubjectType, string> = {
  report: 'Its text and photos are deleted.',
  session: 'Its details, guests’ names and posts are erased, and it is cancelled unless it has ended. Results stay.',
  club: 'The club is deleted, and its members are told that their membership has ended.',
  player: 'The name and photo are erased. Results stay, and an account holder can choose a new name.',
};

export function FlaggedSubjectRow({ subject }: { subject: FlaggedSubjectResponse }) {
  return (
    <Stack component="article" aria-label={subject.title} gap="sm" className={classes.row}>
      <Group gap={8}>
        <Tag label={FLAG_SUBJECT_LABELS[subject.subjectType]} />
        <Title order={3} flex={1}>
          {subject.title}
        </Title>
        <Tag label={formatCount(subject.flagCount, 'report')} tone="warning" />
      </Group>

      {subject.paragraphs.length > 0 && <Text size="sm">{subject.paragraphs.join('\n')}</Text>}
      {subject.imageUrls.length > 0 && (
        <Group gap={8}>
          {subject.imageUrls.map(resolveApiUrl).map((url, index) => (
            <a key={index} href={url} target="_blank" rel="noreferrer">
              <Image src={url} alt={`Photo ${index + 1}`} w={96} h={96} radius="md" loading="lazy" />
            </a>
          ))}
        </Group>
      )}

      <Stack gap={8} className={classes.flags}>
        {subject.latestFlags.map((flag) => (
          <FlagDetails key={flag.id} flag={flag} />
        ))}
      </Stack>
      <ResolutionButtons subject={subject} />
    </Stack>
  );
}

function FlagDetails({ flag }: { flag: FlagResponse }) {
  return (
    <div>
      <Text size="sm" fw={600}>
        {FLAG_REASON_LABELS[flag.reason]}
      </Text>
      <Text size="sm">{flag.note}</Text>
      <Text size="xs" c="dimmed">
        {joinDetails(flag.reporterName, formatDateTime(flag.createdAt))}
      </Text>
    </div>
  );
}

function ResolutionButtons({ subject: { subjectId, subjectType } }: { subject: FlaggedSubjectResponse }) {
  const dismissFlags = useResolveFlagsMutation('dismiss');
  const removeContent = useResolveFlagsMutation('remove');
  const request = { params: { path: { subjectId } } };
  const subjectNoun = FLAG_SUBJECT_LABELS[subjectType].toLowerCase();

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: `Remove this ${subjectNoun}?`,
      message: `${REMOVAL_EFFECTS[subjectType]} This can’t be undone.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeContent.mutate(request);
  }

  return (
    <Group gap={8} justify="flex-end">
      <Button variant="light" loading={dismissFlags.isPending} onClick={() => dismissFlags.mutate(request)}>
        Dismiss
      </Button>
      <Button variant="danger" loading={removeContent.isPending} onClick={confirmRemoval}>
        Remove {subjectNoun}
      </Button>
    </Group>
  );
}
