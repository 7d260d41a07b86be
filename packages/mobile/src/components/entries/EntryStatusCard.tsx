import type { EntryDetailResponse, EntryStatus } from '@featherline/shared';

import { Card, Column, type EmptyStateProps, IconDisc, type IconName, Row, Text } from '@/components/ui';

import { formatInviteeName, formatTimeLeft, getEntryStatusLabel, getOpenInvites } from './entryLabels';

const STATUS_ICONS: Record<EntryStatus, IconName> = {
  pending_partner: 'waiting',
  pending_review: 'clipboard',
  approved: 'success',
  rejected: 'cancel',
  withdrawn: 'removePerson',
};

export function EntryStatusCard({ entry }: { entry: EntryDetailResponse }) {
  const { label, tone } = getEntryStatusLabel(entry);
  return (
    <Card>
      <StatusHeading icon={STATUS_ICONS[entry.status]} tone={tone} title={label} message={describeStatus(entry)} />
      {!!entry.statusReason && (
        <Column gap="xs">
          <Text variant="label">The organiser’s reason</Text>
          <Text selectable>{entry.statusReason}</Text>
        </Column>
      )}
    </Card>
  );
}

export function StatusHeading({ icon, tone, title, message }: Omit<EmptyStateProps, 'action'>) {
  return (
    <Row gap="md">
      <IconDisc icon={icon} tone={tone} />
      <Column fill>
        <Text variant="section" role="heading">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
    </Row>
  );
}

function describeOpenInvites(entry: EntryDetailResponse): string {
  const invites = getOpenInvites(entry);
  const [oldestInvite] = invites;
  if (!oldestInvite) return 'The organiser reviews the entry once its line-up is complete.';

  const subject = invites.length === 1 ? formatInviteeName(oldestInvite) : `${invites.length} players`;
  return `No answer yet from ${subject} (${formatTimeLeft(oldestInvite)}).`;
}

function describeStatus(entry: EntryDetailResponse): string {
  switch (entry.status) {
    case 'pending_partner':
      return describeOpenInvites(entry);
    case 'pending_review':
      return 'We’ll let you know when the organiser has decided.';
    case 'approved':
      if (entry.eventStatus === 'finished') return 'This tournament has finished.';
      return entry.isDrawPublished ? 'You’re in, and the draw is out.' : 'You’re in. The draw comes next.';
    case 'rejected':
      return 'The organiser didn’t accept this entry.';
    case 'withdrawn':
      return 'This entry is no longer in the tournament.';
  }
}
