import {
  buildEvent,
  buildMatch,
  buildPage,
  buildPlayerProfile,
  buildUser,
  failRoute,
  FakePushService,
  renderApp,
  serveFollows,
  serveRoute,
  setNetworkConnected,
} from '@testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/queries/queryClient';

const FOLLOW = 'Follow Jon Keller';
const FOLLOWING = 'Following Jon Keller';

const findButton = (name) => screen.findByRole('button', { name });
const pressButton = async (name) => fireEvent.press(await findButton(name));
const selectTab = async (name) => fireEvent.press(await screen.findByRole('tab', { name }));
const waitUntilIdle = () => waitFor(() => expect(queryClient.isMutating() + queryClient.isFetching()).toBe(0));

async function renderPlayer({ player = {}, ...appOptions } = {}) {
  serveRoute('get', '/players/{playerId}', buildPlayerProfile('Jon Keller', player));
  const matchRequests = serveRoute('get', '/players/{playerId}/matches', buildPage(buildMatch()));
  const services = await renderApp('/players/player-jon', { user: buildUser(), ...appOptions });
  await screen.findByText('Rafi Hadi');
  await waitUntilIdle();
  return { ...services, matchRequests };
}

function serveCareerStats(totals) {
  serveRoute('get', '/players/{playerId}/career-stats', { ...buildPage(), totals, recentResults: [] });
}

describe('Follow', () => {
  test('updates the button before the server responds', async () => {
    serveFollows().pauseWrites();
    await renderPlayer();

    await pressButton(FOLLOW);

    expect(await findButton(FOLLOWING)).toBeOnTheScreen();
  });

  test('does not refetch the match list', async () => {
    serveFollows();
    const { matchRequests } = await renderPlayer();
    const initialRequestCount = matchRequests.length;

    await pressButton(FOLLOW);
    await waitUntilIdle();

    expect(matchRequests).toHaveLength(initialRequestCount);
  });

  test('sends rapid taps one at a time, so that the last tap wins', async () => {
    const follows = serveFollows();
    follows.pauseWrites();
    await renderPlayer();

    for (const name of [FOLLOW, FOLLOWING, FOLLOW]) await pressButton(name);
    await waitFor(() => expect(follows.writeMethods).toEqual(['PUT']));
    follows.resumeWrites();
    await waitUntilIdle();

    expect(follows.writeMethods).toEqual(['PUT', 'DELETE', 'PUT']);
    expect(await findButton(FOLLOWING)).toBeOnTheScreen();
  });

  test('rolls back with a message on failure', async () => {
    serveFollows();
    failRoute('put', '/me/follows/{targetType}/{targetId}', 409, { message: 'You can follow up to 1,000 players' });
    await renderPlayer();

    await pressButton(FOLLOW);
    await screen.findByText('You can follow up to 1,000 players');

    expect(await findButton(FOLLOW)).toBeOnTheScreen();
  });

  test('rolls back to the last change that succeeded', async () => {
    const follows = serveFollows();
    follows.pauseWrites();
    await renderPlayer();
    failRoute('delete', '/me/follows/{targetType}/{targetId}');
    failRoute('get', '/me/follows');

    for (const name of [FOLLOW, FOLLOWING]) await pressButton(name);
    await findButton(FOLLOW);
    follows.resumeWrites();

    expect(await findButton(FOLLOWING)).toBeOnTheScreen();
  });

  test('resumes after sign-in as a follow, even if the account already follows the player', async () => {
    const follows = serveFollows({ playerIds: ['player-jon'] });
    serveRoute('post', '/auth/code', { expiresInSeconds: 600 });
    serveRoute('post', '/auth/verify', { token: 'new-token', user: buildUser() });
    await renderPlayer({ user: undefined });

    await pressButton(FOLLOW);
    fireEvent.changeText(await screen.findByLabelText('Email address'), 'mina@example.com');
    fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
    fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '482913');

    await waitFor(() => expect(follows.writeMethods).toEqual(['PUT']));
  });

  test('is refused offline', async () => {
    const follows = serveFollows();
    await renderPlayer();
    await setNetworkConnected(false);

    await pressButton(FOLLOW);
    await screen.findByText('You’re offline. Reconnect to do this.');

    expect(follows.writeMethods).toEqual([]);
  });

  test('asks for the notification permission, and works when it is denied', async () => {
    serveFollows();
    const pushService = new FakePushService({ promptAnswer: 'denied' });
    await renderPlayer({ services: { pushService } });

    await pressButton(FOLLOW);
    await waitUntilIdle();

    expect(pushService).toMatchObject({ promptCount: 1, isRegistered: false });
    expect(await findButton(FOLLOWING)).toBeOnTheScreen();
  });

  test.each([{ anonymised: true }, { id: 'player-mina' }])('is hidden for a player with %j', async (player) => {
    await renderPlayer({ player });

    expect(screen.queryByRole('button', { name: FOLLOW })).toBeNull();
  });

  test.each(['schedule', 'draws'])('follows a tournament from its %s tab', async (tab) => {
    const follows = serveFollows();
    serveRoute('get', '/events/{eventId}', buildEvent());
    await renderApp(`/events/event-1?tab=${tab}`, { user: buildUser() });

    await pressButton('Follow Riverside Open');

    await waitFor(() => expect([...follows.followedIds.event]).toEqual(['event-1']));
  });
});

describe('Career stats', () => {
  test('load on Retry after a failure', async () => {
    failRoute('get', '/players/{playerId}/career-stats');
    await renderPlayer();
    await selectTab('Career stats');
    await screen.findByText('Couldn’t load career stats');

    serveCareerStats({ played: 5, won: 3, lost: 2, winPct: 60 });
    await pressButton('Retry');

    expect(await screen.findByText('60.0%')).toBeOnTheScreen();
  });

  test('show a dash as the win rate of no matches', async () => {
    serveCareerStats({ played: 0, won: 0, lost: 0, winPct: null });
    await renderPlayer();

    await selectTab('Career stats');

    expect(await screen.findByText('–')).toBeOnTheScreen();
  });
});

describe('Biography', () => {
  test('turns the label of a paragraph into a heading', async () => {
    await renderPlayer({ player: { bioText: 'Height: 180 cm\nPlays: Left-handed\n\nHow it began: At school.' } });

    await selectTab('Biography');

    expect(screen.getByRole('heading', { name: 'How it began' })).toBeOnTheScreen();
  });

  test('has no tab without a text', async () => {
    await renderPlayer();

    expect(screen.queryByRole('tab', { name: 'Biography' })).toBeNull();
  });
});

describe('Head-to-head', () => {
  async function openHeadToHead() {
    const totals = { winsA: 2, winsB: 1, gamesA: 5, gamesB: 3, pointsA: 158, pointsB: 152 };
    const requests = serveRoute('get', '/head-to-head', { ...totals, matches: [], nextCursor: null });
    await renderPlayer();
    await pressButton('Head-to-head');
    await screen.findByText('2–1');
    return requests;
  }

  test('opens with the user against the player', async () => {
    const requests = await openHeadToHead();

    expect(requests.at(-1).query).toMatchObject({ sideA: 'player-mina', sideB: 'player-jon' });
  });

  test('explains a link with a malformed id', async () => {
    failRoute('get', '/head-to-head', 422, { message: 'Input should be a valid UUID' });

    await renderApp('/head-to-head?sideA=malformed&sideB=player-jon');

    expect(await screen.findByText('Player not found')).toBeOnTheScreen();
  });

  test('swaps the sides', async () => {
    const requests = await openHeadToHead();

    await pressButton('Swap sides');

    await waitFor(() => expect(requests.at(-1).query).toMatchObject({ sideA: 'player-jon', sideB: 'player-mina' }));
  });
});
