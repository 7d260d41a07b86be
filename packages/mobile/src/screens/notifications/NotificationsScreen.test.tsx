import {
  buildMatch,
  buildNotification,
  buildPage,
  buildUser,
  emitSocketEvent,
  FakePushService,
  renderApp,
  serveRoute,
} from '@testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { endSession } from '@/store/auth';

const COURT_CALL = buildNotification({ matchId: 'match-1' });
const COURT_CALL_SUBJECT = { path: '/matches/match-1', notificationId: COURT_CALL.id };

const findButton = (name) => screen.findByRole('button', { name });
const findMatchHeading = () => screen.findByRole('heading', { name: 'MS A · Final' });

async function renderWithPush(path, script) {
  const pushService = new FakePushService(script);
  serveRoute('get', '/matches/{matchId}', buildMatch());
  serveRoute('get', '/matches/live', { ...buildPage(), totalCount: 0 });
  await renderApp(path, { user: buildUser(), services: { pushService } });
  return pushService;
}

function serveInbox(...notifications) {
  serveRoute('get', '/me/notifications/{notificationId}', COURT_CALL);
  serveRoute('get', '/me/notifications', buildPage(...notifications));
  serveRoute('get', '/me/notifications/unread-count', {
    unreadCount: notifications.filter(({ readAt }) => !readAt).length,
  });
}

async function receiveCourtCall(script) {
  serveInbox();
  const pushService = await renderWithPush('/notifications', script);
  await screen.findByText('You’re all caught up');

  serveInbox(COURT_CALL);
  await emitSocketEvent('user:user-mina', 'notification:new', { notificationId: COURT_CALL.id, kind: COURT_CALL.kind });
  await screen.findByText(COURT_CALL.title);
  return pushService;
}

describe('the inbox', () => {
  test('gives its unread count to the bell', async () => {
    serveInbox(COURT_CALL);

    await renderWithPush('/');

    expect(await findButton('Notifications, 1 unread')).toBeOnTheScreen();
  });

  test('opens the subject of a row and marks the row as read', async () => {
    serveInbox(COURT_CALL);
    const readRequests = serveRoute('post', '/me/notifications/{notificationId}/read', COURT_CALL);
    await renderWithPush('/notifications');

    fireEvent.press(await findButton(/^Unread: You’ve been called/));
    await findMatchHeading();

    await waitFor(() => expect(readRequests).toMatchObject([{ path: '/me/notifications/notification-1/read' }]));
  });

  test('marks every row as read', async () => {
    serveInbox(COURT_CALL);
    serveRoute('post', '/me/notifications/read');
    await renderWithPush('/notifications');
    await findButton(/^Unread/);
    const markAllButton = await findButton('Mark all as read');

    serveInbox({ ...COURT_CALL, readAt: COURT_CALL.createdAt });
    fireEvent.press(markAllButton);

    expect(await findButton(/^You’ve been called/)).toBeOnTheScreen();
  });
});

describe('the push service', () => {
  test('does not prompt at launch', async () => {
    const pushService = await renderWithPush('/');

    expect(pushService.promptCount).toBe(0);
  });

  test('shows a new notification', async () => {
    const pushService = await receiveCourtCall({ permission: 'granted' });

    const expected = { ...COURT_CALL_SUBJECT, title: 'You’ve been called', body: 'Go to Court 3.' };
    await waitFor(() => expect(pushService.messages).toEqual([expected]));
  });

  test('shows nothing without permission, while the inbox still updates', async () => {
    const pushService = await receiveCourtCall({ permission: 'denied' });

    expect(pushService).toMatchObject({ isRegistered: false, messages: [] });
  });

  test('opens the subject of a tapped notification', async () => {
    const pushService = await renderWithPush('/', { permission: 'granted' });

    act(() => pushService.tapMessage(COURT_CALL_SUBJECT));

    expect(await findMatchHeading()).toBeOnTheScreen();
  });

  test('opens the subject of the notification that launched the app', async () => {
    await renderWithPush('/', { permission: 'granted', launchSubject: COURT_CALL_SUBJECT });

    expect(await findMatchHeading()).toBeOnTheScreen();
  });

  test('is unregistered when the session ends', async () => {
    const pushService = await renderWithPush('/', { permission: 'granted' });
    await waitFor(() => expect(pushService.isRegistered).toBe(true));

    await act(async () => endSession());

    expect(pushService.isRegistered).toBe(false);
  });

  test('has reminders for timed matches and attended sessions only', async () => {
    const session = { title: 'Club night', startAt: '2099-01-12T19:00:00Z', status: 'open', myAttendance: 'attending' };
    const sessions = [
      { ...session, id: 'attended' },
      { ...session, id: 'waitlisted', myAttendance: 'waitlisted' },
      { ...session, id: 'cancelled', status: 'cancelled' },
    ];
    const matches = [buildMatch({ scheduledAt: '2099-01-09T10:20:00Z' }), buildMatch({ id: 'untimed' })];
    serveRoute('get', '/me/sessions', buildPage(...sessions));
    serveRoute('get', '/me/matches', buildPage(...matches));

    const pushService = await renderWithPush('/', { permission: 'granted' });

    await waitFor(() =>
      expect(pushService.reminders).toMatchObject([
        { title: 'Your match is at 10:20', path: '/matches/match-1', deliverAtMs: Date.parse('2099-01-09T09:50:00Z') },
        {
          title: 'Club night starts at 19:00',
          path: '/sessions/attended',
          deliverAtMs: Date.parse('2099-01-12T17:00:00Z'),
        },
      ]),
    );
  });
});
