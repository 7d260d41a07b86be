import type { AttendeeResponse } from '@featherline/shared';
import { useState } from 'react';

import { PlayerRow } from '@/components/players/PlayerRow';
import { AddGuestButton } from '@/components/sessions/AddGuestButton';
import { isActivePhase } from '@/components/sessions/sessionPhase';
import type { SessionProps } from '@/components/sessions/types';
import { CardList, Icon, Row, Tag } from '@/components/ui';
import { useOwnPlayerId } from '@/queries/account';
import { refetchSession } from '@/queries/sessions';
import { openPlayer } from '@/utils/navigation';

import { AttendeeSheet } from './AttendeeSheet';

export function PlayersTab({ session, phase }: SessionProps) {
  const ownPlayerId = useOwnPlayerId();
  const [managedPlayerId, setManagedPlayerId] = useState<string>();
  const { attendees, waitlist } = session;
  const managedAttendee = [...attendees, ...waitlist].find(({ playerId }) => playerId === managedPlayerId);
  const canManage = session.myAttendance === 'hosting' && phase !== 'cancelled';

  function renderAttendee({ player, userId, isGuest, isSittingOut }: AttendeeResponse) {
    const openProfile = isGuest ? undefined : () => openPlayer(player.id);
    return (
      <PlayerRow
        player={player}
        isHighlighted={player.id === ownPlayerId}
        onPress={canManage ? () => setManagedPlayerId(player.id) : openProfile}
        trailing={canManage ? <Icon name="more" /> : undefined}
        tag={
          <Row wrap gap="xs">
            {userId === session.hostId && <Tag tone="primary" label="Host" />}
            {isGuest && <Tag label="Guest" />}
            {isSittingOut && isActivePhase(phase) && <Tag tone="warning" label="Sitting out" />}
          </Row>
        }
      />
    );
  }

  return (
    <>
      <CardList
        query={{ refetch: () => refetchSession(session.id) }}
        header={canManage && <AddGuestButton session={session} />}
        sections={
          isActivePhase(phase)
            ? [buildSection('Going', attendees), buildSection('Waitlist', waitlist)]
            : [buildSection('Players', attendees)]
        }
        renderItem={renderAttendee}
      />
      {managedAttendee && (
        <AttendeeSheet
          session={session}
          phase={phase}
          attendee={managedAttendee}
          onClose={() => setManagedPlayerId(undefined)}
        />
      )}
    </>
  );
}

function buildSection(title: string, attendees: AttendeeResponse[]) {
  return {
    title: `${title} · ${attendees.length}`,
    items: attendees.map((attendee) => ({ ...attendee, id: attendee.playerId })),
  };
}
