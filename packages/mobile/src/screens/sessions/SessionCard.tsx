import { formatShortDate, joinDetails, type SessionListItem, type TonedLabel } from '@featherline/shared';

import { SessionDateTile } from '@/components/sessions/SessionDateTile';
import {
  formatAvailability,
  formatDistance,
  formatSessionTimes,
  getSessionDate,
  listStatusTags,
} from '@/components/sessions/sessionLabels';
import { getSessionPhase, isActivePhase, type SessionPhase } from '@/components/sessions/sessionPhase';
import { Card, Column, DetailLine, ProgressBar, Row, RowContainer, Skeleton, Tag, Text } from '@/components/ui';
import { radii } from '@/constants/theme';

// A longer note is a sentence, which only the session's About tab shows.
const MAX_TAG_LENGTH = 32;

interface SessionCardProps {
  session: SessionListItem;
  isSelected?: boolean;
  /** For a list whose headings do not give the period. */
  showsDate?: boolean;
  onOpen: (sessionId: string) => void;
}

export function SessionCard({ session, isSelected, showsDate, onOpen }: SessionCardProps) {
  const phase = getSessionPhase(session);
  const tags = listTags(session, phase);
  const date = phase === 'in_progress' ? 'On now' : formatShortDate(getSessionDate(session));
  const distance = typeof session.distanceMetres === 'number' && formatDistance(session.distanceMetres);

  return (
    <RowContainer isHighlighted={isSelected} onPress={() => onOpen(session.id)} style={{ gap: 10 }}>
      <Row gap="md" align="flex-start">
        <SessionDateTile session={session} phase={phase} />
        <Column fill style={{ gap: 1 }}>
          <Text variant="section">{session.title}</Text>
          <DetailLine icon="clock" text={joinDetails(showsDate && date, formatSessionTimes(session))} />
          <DetailLine icon="location" text={joinDetails(session.venue, distance)} />
        </Column>
      </Row>
      {tags.length > 0 && (
        <Row wrap style={{ gap: 6 }}>
          {tags.map((tag, index) => (
            <Tag key={index} {...tag} />
          ))}
        </Row>
      )}
      {isActivePhase(phase) && <CapacityBar session={session} />}
    </RowContainer>
  );
}

function listTags(session: SessionListItem, phase: SessionPhase): TonedLabel[] {
  const notes = [session.levelNote, session.feeNote].filter((note) => note && note.length <= MAX_TAG_LENGTH);
  return [...listStatusTags(session, phase), ...notes.map<TonedLabel>((label) => ({ label, tone: 'neutral' }))];
}

function CapacityBar({ session }: { session: SessionListItem }) {
  return (
    <Row>
      <Column fill>
        <ProgressBar fraction={session.attendeeCount / session.capacity} />
      </Column>
      <Text variant="caption" color="textMuted">
        {formatAvailability(session)}
      </Text>
    </Row>
  );
}

export function SessionCardSkeleton() {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={48} height={52} radius={radii.tile} />
        <Column fill gap="sm">
          <Skeleton width="70%" height={14} />
          <Skeleton width="35%" height={10} />
          <Skeleton width="50%" height={10} />
        </Column>
      </Row>
      <Skeleton width="45%" height={20} radius={radii.tag} />
      <Skeleton height={7} />
    </Card>
  );
}
