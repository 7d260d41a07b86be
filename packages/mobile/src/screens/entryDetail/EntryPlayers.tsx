import {
  type EntryDetailResponse,
  formatCount,
  type InviteResponse,
  type InviteStatus,
  type TonedLabel,
} from '@featherline/shared';
import { router } from 'expo-router';

import { EmailInviteeRow } from '@/components/entries/EmailInvitees';
import { formatInviteeName } from '@/components/entries/entryLabels';
import { PlayerRow } from '@/components/players/PlayerRow';
import { IconButton, RowGroup, Section, Tag, WriteButton } from '@/components/ui';
import { useWriteGuard } from '@/hooks/useWriteGuard';
import { useCancelInviteMutation, useDropInvitesMutation } from '@/queries/entries';
import { requestConfirmation } from '@/store/confirmation';
import { openPlayer } from '@/utils/navigation';

const INVITE_STATUSES: Record<InviteStatus, TonedLabel> = {
  sent: { label: 'Invited', tone: 'warning' },
  accepted: { label: 'Accepted', tone: 'success' },
  declined: { label: 'Declined', tone: 'danger' },
  expired: { label: 'Expired', tone: 'neutral' },
};

export function EntryPlayers({ entry }: { entry: EntryDetailResponse }) {
  const unacceptedInvites = entry.invites.filter(({ status }) => status !== 'accepted');
  const isTeam = entry.discipline === 'team';

  return (
    <Section title={entry.teamName ?? 'Line-up'}>
      <RowGroup>
        {entry.members.map(({ player, formData }) => (
          <PlayerRow key={player.id} player={player} detail={formData && 'You'} onPress={() => openPlayer(player.id)} />
        ))}
        {unacceptedInvites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} canCancel={entry.canCancelInvites} />
        ))}
      </RowGroup>
      {entry.maxInviteeCount > 0 && (
        <WriteButton
          variant={isTeam ? 'secondary' : 'primary'}
          icon="addPerson"
          label={isTeam ? 'Invite more players' : 'Pick another player'}
          onPress={() => router.push(`/entries/${entry.id}/invite`)}
        />
      )}
      {entry.canDropInvites && <DropInvitesButton entry={entry} />}
    </Section>
  );
}

function InviteRow({ invite, canCancel }: { invite: InviteResponse; canCancel: boolean }) {
  const rowProps = {
    tag: <Tag {...INVITE_STATUSES[invite.status]} />,
    trailing: canCancel && <CancelInviteButton invite={invite} />,
  };

  if (invite.invitee) return <PlayerRow player={invite.invitee} {...rowProps} />;
  return <EmailInviteeRow email={invite.email} {...rowProps} />;
}

function CancelInviteButton({ invite }: { invite: InviteResponse }) {
  const { guardWrite } = useWriteGuard();
  const cancelInvite = useCancelInviteMutation();
  const label = `Remove the invite to ${formatInviteeName(invite)}`;

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `${label}?`,
      message: 'Your entry keeps its place, and you can pick someone else while entries are open.',
      confirmLabel: 'Remove invite',
      isDestructive: true,
    });
    if (isConfirmed) cancelInvite.mutate({ params: { path: { entryId: invite.entryId, inviteId: invite.id } } });
  }

  return (
    <IconButton
      icon="close"
      color="textMuted"
      accessibilityLabel={label}
      onPress={() => guardWrite(confirmCancellation)}
    />
  );
}

function DropInvitesButton({ entry }: { entry: EntryDetailResponse }) {
  const dropInvites = useDropInvitesMutation();
  const label = `Continue with ${formatCount(entry.members.length, 'player')}`;

  async function confirmDrop(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `${label}?`,
      message: 'The other invites are dropped, and the entry goes to the organiser.',
      confirmLabel: 'Drop invites',
    });
    if (isConfirmed) dropInvites.mutate({ params: { path: { entryId: entry.id } } });
  }

  return <WriteButton label={label} isBusy={dropInvites.isPending} onPress={confirmDrop} />;
}
