import {
  formatDateTime,
  type InviteResponse,
  type InviteStatus,
  joinDetails,
  type TonedLabel,
} from '@featherline/shared';
import { Group } from '@mantine/core';

import { RowList, RowText, Section, Tag } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';

const INVITE_STATUSES: Record<InviteStatus, TonedLabel> = {
  sent: { label: 'No answer yet', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export function InviteList({ invites }: { invites: InviteResponse[] }) {
  const { timeZone } = useManagedEvent();
  if (invites.length === 0) return null;

  return (
    <Section title="Invites">
      <RowList>
        {invites.map(({ id, invitee, inviter, status, expiresAt }) => (
          <Group key={id} wrap="nowrap">
            <RowText
              title={invitee?.name ?? 'Invited by email'}
              detail={joinDetails(
                `From ${inviter.name}`,
                status === 'sent' && `expires ${formatDateTime(expiresAt, timeZone)}`,
              )}
            />
            <Tag {...INVITE_STATUSES[status]} />
          </Group>
        ))}
      </RowList>
    </Section>
  );
}
