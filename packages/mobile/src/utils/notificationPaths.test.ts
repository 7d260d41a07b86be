import { buildNotification } from '@testing';

import { getNotificationPath } from './notificationPaths';

test.each([
  ['staff_added', { eventId: 'e' }, '/organise'],
  ['invite_received', { eventId: 'e', entryId: 'n' }, '/entries/n'],
  ['entry_approved', { eventId: 'e', entryId: 'n' }, '/entries/n'],
  ['draw_published', { eventId: 'e', entryId: 'n', categoryId: 'c' }, '/events/e?tab=draws&categoryId=c'],
  ['schedule_published', { eventId: 'e' }, '/events/e'],
  ['match_called', { eventId: 'e', matchId: 'm' }, '/matches/m'],
  ['session_cancelled', { sessionId: 's' }, '/sessions/s'],
  ['club_application_received', { clubId: 'c' }, '/clubs/c/applications'],
  ['club_application_approved', { clubId: 'c' }, '/clubs/c'],
  ['entry_withdrawn', {}, '/notifications'],
])('%s with %j opens %s', (kind, subjectIds, expectedPath) => {
  expect(getNotificationPath(buildNotification({ kind, ...subjectIds }))).toBe(expectedPath);
});
