import type { NotificationResponse } from '@featherline/shared';

/** Returns the route of the notification's subject, or the inbox when the subject has been deleted. */
export function getNotificationPath(notification: NotificationResponse): string {
  const { kind, entryId, eventId, categoryId, matchId, sessionId, clubId } = notification;

  if (kind === 'staff_added') return '/organise';
  if (entryId && (kind.startsWith('invite_') || kind.startsWith('entry_'))) return `/entries/${entryId}`;
  if (eventId && kind.startsWith('draw_')) {
    return `/events/${eventId}?tab=draws${categoryId ? `&categoryId=${categoryId}` : ''}`;
  }
  if (clubId && kind === 'club_application_received') return `/clubs/${clubId}/applications`;

  if (matchId) return `/matches/${matchId}`;
  if (sessionId) return `/sessions/${sessionId}`;
  if (clubId) return `/clubs/${clubId}`;
  return eventId ? `/events/${eventId}` : '/notifications';
}
