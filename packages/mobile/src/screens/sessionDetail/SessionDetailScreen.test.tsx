import {
  buildAttendee,
  buildPage,
  buildPlayer,
  buildSessionTimes,
  buildUser,
  emitSocketEvent,
  failRoute,
  renderApp,
  serveRoute,
  serveSession,
} from '@testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

const HOSTED_SESSION = {
  myAttendance: 'hosting',
  attendees: [buildAttendee('Mina Park'), buildAttendee('Rafi Hadi')],
};

async function openTab(name) {
  await renderApp('/sessions/session-1', { user: buildUser() });
  fireEvent.press(await screen.findByRole('tab', { name }));
}

test('attendance follows session:update', async () => {
  serveSession();
  await openTab('Players');

  serveSession({ attendees: [buildAttendee('Jon Keller'), buildAttendee('Rafi Hadi')] });
  await emitSocketEvent('session:session-1', 'session:update', { sessionId: 'session-1' });

  expect(await screen.findByText('2 of 8 going')).toBeOnTheScreen();
});

test('Join becomes disabled when the session starts', async () => {
  const { startAt } = serveSession(buildSessionTimes(1));
  await openTab('About');

  jest.setSystemTime(new Date(startAt));
  await act(() => jest.advanceTimersByTimeAsync(15_000));

  expect(screen.getByLabelText('Join')).toBeDisabled();
});

test('a join that loses the last place shows the reason', async () => {
  serveSession();
  failRoute('put', '/sessions/{sessionId}/attendance', 409, { message: 'Session full' });
  await openTab('About');

  fireEvent.press(screen.getByLabelText('Join'));

  expect(await screen.findByText('Session full')).toBeOnTheScreen();
});

test('leaving a full session warns that the place may be lost', async () => {
  serveSession({ status: 'full', myAttendance: 'attending' });
  await openTab('About');

  fireEvent.press(screen.getByLabelText('Leave'));

  expect(screen.getByText(/your place may go to someone else/)).toBeOnTheScreen();
});

test('Share sends the session’s link', async () => {
  serveSession();
  const { shareLink } = await renderApp('/sessions/session-1');

  fireEvent.press(await screen.findByLabelText('Share'));

  expect(shareLink).toHaveBeenCalledWith({
    title: 'After-work doubles',
    url: 'http://localhost/share/sessions/session-1',
  });
});

test('the host adds a guest by name', async () => {
  const requests = serveRoute('post', '/sessions/{sessionId}/guests', serveSession(HOSTED_SESSION));
  await openTab('Players');

  fireEvent.press(screen.getByLabelText('Add a guest'));
  fireEvent.changeText(screen.getByLabelText('Guest’s name'), 'Kit Harlow');
  fireEvent.press(screen.getByLabelText('Add to session'));
  await screen.findByText('Kit Harlow added');

  expect(requests).toMatchObject([{ body: { name: 'Kit Harlow' } }]);
});

test('the host removes an attendee after confirming', async () => {
  const requests = serveRoute('delete', '/sessions/{sessionId}/attendees/{playerId}', serveSession(HOSTED_SESSION));
  await openTab('Players');

  fireEvent.press(await screen.findByText('Rafi Hadi'));
  fireEvent.press(screen.getByText('Remove from session'));
  fireEvent.press(screen.getByLabelText('Remove'));

  await waitFor(() => expect(requests).toMatchObject([{ path: '/sessions/session-1/attendees/player-rafi' }]));
});

describe('reports', () => {
  async function attachPhotos(services = {}) {
    serveRoute('post', '/media', { url: '/media/photo.jpg' });
    await renderApp('/sessions/session-1/reports/new', { user: buildUser(), services });
    fireEvent.press(screen.getByLabelText('Add photos'));
    await screen.findByLabelText('Photo 1, uploaded');
  }

  test('a photo that the server no longer has blocks posting until it is uploaded again', async () => {
    failRoute('post', '/sessions/{sessionId}/reports', 422, { fields: { 'photoUrls.0': 'Upload it again' } });
    await attachPhotos();

    fireEvent.press(screen.getByLabelText('Post report'));
    await screen.findByLabelText('Retry photo 1');

    expect(screen.getByLabelText('Post report')).toBeDisabled();
  });

  test('a tenth photo cannot be added', async () => {
    const pickPhotos = async ({ maxCount }) =>
      Array.from({ length: maxCount }, (_, index) => ({ uri: `file:///${index}.jpg`, file: new Blob(['photo']) }));

    await attachPhotos({ photoPicker: { pickPhotos } });
    await screen.findByLabelText('Photo 9, uploaded');

    expect(screen.queryByLabelText('Add photos')).toBeNull();
  });

  test('the host deletes a report after confirming', async () => {
    const { startAt } = serveSession(HOSTED_SESSION);
    const report = { id: 'report-1', author: buildPlayer('Mina Park'), text: 'Fun', photoUrls: [], createdAt: startAt };
    serveRoute('get', '/sessions/{sessionId}/reports', buildPage(report));
    const requests = serveRoute('delete', '/session-reports/{reportId}');
    await openTab('Reports');

    fireEvent.press(await screen.findByLabelText('Delete report'));
    fireEvent.press(screen.getByLabelText('Delete'));

    await waitFor(() => expect(requests).toMatchObject([{ path: '/session-reports/report-1' }]));
  });
});
