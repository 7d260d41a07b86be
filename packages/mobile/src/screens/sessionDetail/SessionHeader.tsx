import { formatCount, joinDetails } from '@featherline/shared';

import { ModerationButton } from '@/components/moderation/ModerationButton';
import { SessionDateTile } from '@/components/sessions/SessionDateTile';
import { formatSessionTimes, listStatusTags } from '@/components/sessions/sessionLabels';
import { isActivePhase } from '@/components/sessions/sessionPhase';
import type { SessionProps } from '@/components/sessions/types';
import {
  AvatarStack,
  CollapsibleHeader,
  Column,
  DetailLine,
  NavigationBar,
  Row,
  ShareButton,
  Tag,
  Text,
} from '@/components/ui';

import { HostMenu } from './HostMenu';
import { useHostBlockedHandler } from './useHostBlockedHandler';

const MAX_AVATAR_COUNT = 4;

export function SessionHeader({ session, phase }: SessionProps) {
  const handleHostBlocked = useHostBlockedHandler(session);
  const host = session.attendees.find(({ userId }) => userId === session.hostId)?.player;
  const actions = (
    <>
      <ShareButton path={`/sessions/${session.id}`} title={session.title} />
      {session.myAttendance === 'hosting' ? (
        <HostMenu session={session} phase={phase} />
      ) : (
        <ModerationButton subjectType="session" subjectId={session.id} author={host} onBlocked={handleHostBlocked} />
      )}
    </>
  );

  return (
    <>
      <NavigationBar scrolledTitle={session.title} actions={actions} />
      <CollapsibleHeader>
        <Row gap="md">
          <SessionDateTile session={session} phase={phase} />
          <Column fill>
            <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
              {session.title}
            </Text>
            <DetailLine icon="location" text={joinDetails(session.venue, formatSessionTimes(session))} />
          </Column>
        </Row>
        <AttendanceLine session={session} phase={phase} />
      </CollapsibleHeader>
    </>
  );
}

function AttendanceLine({ session, phase }: SessionProps) {
  const { attendees, attendeeCount, capacity } = session;

  return (
    <Row wrap>
      <AvatarStack subjects={attendees.slice(0, MAX_AVATAR_COUNT).map(({ player }) => player)} size={28} />
      <Text variant="caption" color="textMuted" aria-live="polite" style={{ flexGrow: 1 }}>
        {isActivePhase(phase) ? `${attendeeCount} of ${capacity} going` : formatCount(attendeeCount, 'player')}
      </Text>
      {listStatusTags(session, phase).map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </Row>
  );
}
