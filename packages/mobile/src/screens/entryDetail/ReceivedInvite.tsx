import { type EntryDetailResponse, joinDetails } from '@featherline/shared';

import { formatTimeLeft } from '@/components/entries/entryLabels';
import { StatusHeading } from '@/components/entries/EntryStatusCard';
import { InviteButtons } from '@/components/entries/InviteButtons';
import { EligibilitySection } from '@/components/events/EligibilitySection';
import { Card } from '@/components/ui';
import { useEventQuery } from '@/queries/events';

/** What an invitee sees in place of the entry's status. */
export function ReceivedInvite({ entry }: { entry: EntryDetailResponse }) {
  const event = useEventQuery(entry.eventId).data;
  const invite = entry.invites.find(({ id }) => id === entry.openInviteId);

  if (!invite) {
    return (
      <Card>
        <StatusHeading
          icon="email"
          tone="neutral"
          title="This invite is closed"
          message="It was declined or has expired. To play, ask for a new one."
        />
      </Card>
    );
  }

  return (
    <>
      <Card>
        <StatusHeading
          icon="addPerson"
          tone="info"
          title={`${invite.inviter.name} invited you`}
          message={joinDetails(entry.categoryName, entry.teamName, formatTimeLeft(invite))}
        />
        <InviteButtons key={invite.id} invite={invite} />
      </Card>
      {event && <EligibilitySection event={event} />}
    </>
  );
}
