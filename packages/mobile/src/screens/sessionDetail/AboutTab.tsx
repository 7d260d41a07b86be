import { formatCalendarDate, formatCount, formatScoring, joinDetails, type SessionResponse } from '@featherline/shared';

import { PlayerRow } from '@/components/players/PlayerRow';
import { formatAvailability, formatSessionTimes, getSessionDate } from '@/components/sessions/sessionLabels';
import type { SessionProps } from '@/components/sessions/types';
import { VenueMap } from '@/components/sessions/VenueMap';
import { Banner, ListRow, RowGroup, ScrollContent, Tag } from '@/components/ui';
import { refetchSession } from '@/queries/sessions';
import { openPlayer } from '@/utils/navigation';

export function AboutTab({ session, phase }: SessionProps) {
  const { levelNote, feeNote, scoring } = session;
  const host = session.attendees.find(({ userId }) => userId === session.hostId);

  return (
    <ScrollContent onRefresh={() => refetchSession(session.id)}>
      {phase === 'cancelled' && <Banner tone="warning" message="This session has been cancelled." />}
      <TimeAndVenue session={session} />
      <RowGroup>
        {!!levelNote && <ListRow icon="level" title="Level" value={levelNote} />}
        {!!feeNote && <ListRow icon="fee" title="Fee" value={feeNote} />}
        {phase === 'upcoming' && (
          <ListRow
            icon="group"
            title="Places"
            value={joinDetails(session.waitlistCount > 0 && 'Full', formatAvailability(session))}
          />
        )}
        <ListRow icon="scoreboard" title="Scoring" value={`${formatScoring(scoring)}, cap ${scoring.pointCap}`} />
      </RowGroup>
      {host && (
        <RowGroup>
          <PlayerRow
            player={host.player}
            tag={<Tag tone="primary" label="Host" />}
            onPress={() => openPlayer(host.playerId)}
          />
        </RowGroup>
      )}
    </ScrollContent>
  );
}

function TimeAndVenue({ session }: { session: SessionResponse }) {
  const { venue, lat, lng, courtCount } = session;
  return (
    <RowGroup>
      <ListRow
        icon="calendar"
        title={formatCalendarDate(getSessionDate(session), 'EEEE d MMMM yyyy')}
        subtitle={formatSessionTimes(session)}
      />
      <ListRow icon="location" title={venue} subtitle={courtCount ? formatCount(courtCount, 'court') : null} />
      {lat !== null && lng !== null && <VenueMap venue={venue} coordinates={{ lat, lng }} />}
    </RowGroup>
  );
}
