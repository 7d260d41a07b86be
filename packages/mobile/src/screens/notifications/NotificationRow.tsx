import { formatTime, type NotificationKind, type NotificationResponse, type Tone } from '@featherline/shared';
import { View } from 'react-native';

import { Column, IconDisc, type IconName, Row, RowContainer, Text } from '@/components/ui';
import { createStyles, radii } from '@/constants/theme';
import { useRecentAgeLabel } from '@/hooks/useRecentAgeLabel';

const KIND_ICONS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  invite_received: { icon: 'addPerson', tone: 'primary' },
  invite_accepted: { icon: 'success', tone: 'success' },
  invite_declined: { icon: 'removePerson', tone: 'warning' },
  invite_expired: { icon: 'waiting', tone: 'warning' },
  entry_approved: { icon: 'success', tone: 'success' },
  entry_rejected: { icon: 'cancel', tone: 'danger' },
  entry_withdrawn: { icon: 'cancel', tone: 'warning' },
  entry_moved: { icon: 'swap', tone: 'info' },
  entry_member_left: { icon: 'removePerson', tone: 'warning' },
  entry_member_replaced: { icon: 'swap', tone: 'info' },
  staff_added: { icon: 'clipboard', tone: 'primary' },
  draw_published: { icon: 'bracket', tone: 'info' },
  draw_changed: { icon: 'bracket', tone: 'warning' },
  schedule_published: { icon: 'calendar', tone: 'info' },
  match_rescheduled: { icon: 'clock', tone: 'warning' },
  match_called: { icon: 'shuttle', tone: 'danger' },
  session_cancelled: { icon: 'cancel', tone: 'danger' },
  session_moved: { icon: 'calendar', tone: 'warning' },
  session_waitlist_promoted: { icon: 'success', tone: 'success' },
  session_attendee_removed: { icon: 'removePerson', tone: 'warning' },
  session_match_started: { icon: 'shuttle', tone: 'danger' },
  club_application_received: { icon: 'addPerson', tone: 'primary' },
  club_application_approved: { icon: 'club', tone: 'success' },
  club_application_rejected: { icon: 'club', tone: 'warning' },
  club_admin_appointed: { icon: 'admin', tone: 'primary' },
  club_member_removed: { icon: 'removePerson', tone: 'warning' },
  club_member_left: { icon: 'removePerson', tone: 'neutral' },
};

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: NotificationResponse;
  onPress: () => void;
}) {
  const { kind, title, body, createdAt, readAt } = notification;
  const styles = useStyles();
  const timeLabel = useRecentAgeLabel(createdAt) ?? formatTime(createdAt);
  const isUnread = readAt === null;
  // A newer server can send a kind that this build does not know.
  const iconProps = KIND_ICONS[kind] ?? { icon: 'bell' };

  return (
    <RowContainer
      aria-label={`${isUnread ? 'Unread: ' : ''}${title}. ${body} ${timeLabel}`}
      isHighlighted={isUnread}
      onPress={onPress}
    >
      <Row gap="md" align="flex-start">
        <IconDisc {...iconProps} />
        <Column fill style={styles.texts}>
          <Text variant="row" weight={isUnread ? '700' : '500'}>
            {title}
          </Text>
          <Text color="textMuted">{body}</Text>
          <Text variant="caption" color={isUnread ? 'primary' : 'textMuted'}>
            {timeLabel}
          </Text>
        </Column>
        <View style={[styles.dot, isUnread && styles.unreadDot]} />
      </Row>
    </RowContainer>
  );
}

const useStyles = createStyles((colors) => ({
  texts: { gap: 2 },
  dot: { width: 8, height: 8, marginTop: 6, borderRadius: radii.pill },
  unreadDot: { backgroundColor: colors.primary },
}));
