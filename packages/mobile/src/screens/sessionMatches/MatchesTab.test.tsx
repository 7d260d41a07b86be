import {
  buildAttendee,
  buildMatch,
  buildPage,
  buildSessionTimes,
  buildUser,
  failRoute,
  renderApp,
  serveRoute,
  serveSession,
} from '@testing';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

const ATTENDEES = ['Mina Park', 'Jon Keller', 'Rafi Hadi', 'Ada Lund', 'Zoë Hart'].map((name) => buildAttendee(name));
const [mina, jon, rafi, ada, zoe] = ATTENDEES.map(({ player }) => player);

function serveSuggestion(fields = {}) {
  const reasons = ['longest_wait', 'new_partners'];
  return serveRoute('get', '/sessions/{sessionId}/next-match', {
    court: 'Court 2',
    suggestion: { discipline: 'XD', sideA: [mina, jon], sideB: [rafi, ada], reasons, lineUpCount: 3 },
    queue: [mina, jon, rafi, ada, zoe],
    ...fields,
  });
}

const openPath = (path = '') => renderApp(`/sessions/session-1${path}`, { user: buildUser() });
const pressButton = async (label) => fireEvent.press(await screen.findByLabelText(label));

beforeEach(() => {
  serveSession({ ...buildSessionTimes(-1), myAttendance: 'hosting', attendees: ATTENDEES });
  serveSuggestion();
});

describe('Next up', () => {
  async function swapJonForZoe() {
    await openPath();
    await pressButton('Swap Jon Keller');
    fireEvent.press(screen.getByText('Zoë Hart'));
  }

  test('says why the line-up was chosen', async () => {
    await openPath();

    expect(await screen.findByText('Waited longest · new partners')).toBeOnTheScreen();
  });

  test('Shuffle asks for the next line-up', async () => {
    const requests = serveSuggestion();
    await openPath();

    fireEvent.press(await screen.findByText('Shuffle'));

    await waitFor(() => expect(requests.at(-1).query).toEqual({ sideSize: '2', shuffleSeed: '1' }));
  });

  test('choosing singles asks for one player a side', async () => {
    const requests = serveSuggestion();
    await openPath();

    await pressButton('Match type, Mixed doubles');
    fireEvent.press(screen.getByText('Women’s singles'));

    await waitFor(() => expect(requests.at(-1).query).toEqual({ sideSize: '1', shuffleSeed: '0' }));
  });

  test('starts the swapped line-up on the free court', async () => {
    const requests = serveRoute('post', '/sessions/{sessionId}/matches', buildMatch());
    await swapJonForZoe();

    await pressButton('Start match');

    const expectedBody = { sideA: [mina.id, zoe.id], sideB: [rafi.id, ada.id], court: 'Court 2', games: [] };
    await waitFor(() => expect(requests).toMatchObject([{ body: expectedBody }]));
  });

  test('drops a swap when the incoming player sits out', async () => {
    await swapJonForZoe();
    serveRoute(
      'patch',
      '/sessions/{sessionId}/attendees/{playerId}',
      serveSession({ myAttendance: 'hosting', attendees: ATTENDEES }),
    );
    serveSuggestion({ queue: [mina, jon, rafi, ada] });

    await pressButton('Swap Zoë Hart');
    fireEvent.press(screen.getByText('Sit out'));

    expect(await screen.findByLabelText('Swap Jon Keller')).toBeOnTheScreen();
  });

  test('cannot start while every court is busy', async () => {
    serveSuggestion({ court: null });

    await openPath();
    await screen.findByText('Next up · All courts busy');

    expect(screen.getByLabelText('Start match')).toBeDisabled();
  });

  test('is hidden, with Add match, from an attendee', async () => {
    serveSession({ ...buildSessionTimes(-1), myAttendance: 'attending' });

    await openPath();
    await screen.findByText('No matches');

    expect(screen.queryByText(/Next up|Add match/)).toBeNull();
  });
});

test('an open match reads "Not finished" once the session has ended', async () => {
  const { endAt } = serveSession({ ...buildSessionTimes(-3), myAttendance: 'attending' });
  serveRoute('get', '/sessions/{sessionId}/matches', buildPage(buildMatch({ status: 'live', sessionEndAt: endAt })));

  await openPath();

  expect(await screen.findByText('Not finished')).toBeOnTheScreen();
});

describe('match form', () => {
  const MATCH_ROUTE = '/sessions/{sessionId}/matches/{matchId}';

  async function enterGame(gameNumber) {
    serveRoute('get', '/matches/{matchId}', buildMatch({ status: 'live', version: 3 }));
    await openPath('/matches/match-1');
    fireEvent.changeText(await screen.findByLabelText(`Game ${gameNumber}, Jon Keller`), '22');
    fireEvent.changeText(screen.getByLabelText(`Game ${gameNumber}, Rafi Hadi`), '20');
  }

  test('the search ignores accents', async () => {
    await openPath('/matches/new');

    fireEvent.changeText(await screen.findByLabelText('Search players'), 'zoe');
    await waitFor(() => expect(screen.queryByText('Jon Keller')).not.toBeOnTheScreen());

    expect(screen.getByText('Zoë Hart')).toBeOnTheScreen();
  });

  test('a skipped game gets the error', async () => {
    await enterGame(2);

    await pressButton('Save match');

    expect(await within(screen.getByLabelText('Game 1')).findByText('Enter both scores')).toBeOnTheScreen();
  });

  test('"Finish as one game" saves the game in a best of 1', async () => {
    const requests = serveRoute('put', MATCH_ROUTE, buildMatch());
    await enterGame(1);

    await pressButton('Finish as one game');

    const expectedBody = { games: [{ a: 22, b: 20 }], scoring: { bestOf: 1 }, version: 3 };
    await waitFor(() => expect(requests).toMatchObject([{ body: expectedBody }]));
  });

  test('a change from another device is overwritten after a confirmation', async () => {
    failRoute('put', MATCH_ROUTE, 409, { code: 'stale_version', match: buildMatch({ version: 4 }) });
    await enterGame(1);
    await pressButton('Save match');
    await screen.findByText('This match was changed on another device');
    const requests = serveRoute('put', MATCH_ROUTE, buildMatch());

    await pressButton('Replace with mine');

    await waitFor(() => expect(requests).toMatchObject([{ body: { version: 4 } }]));
  });
});
