import {
  buildFeedItem,
  buildMatch,
  buildPage,
  buildPlayerProfile,
  buildUser,
  emitSocketEvent,
  failRoute,
  renderApp,
  serveFollows,
  serveRoute,
} from '@testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/queries/queryClient';

const LIVE_MATCH = buildMatch({ status: 'live', games: [{ a: 14, b: 16 }] });
const NO_LIVE_MATCHES = 'Nobody is on court right now.';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const renderSignedIn = () => renderApp('/', { user: buildUser() });

function serveLiveMatches(...matches) {
  return serveRoute('get', '/matches/live', { ...buildPage(...matches), totalCount: matches.length });
}

function emitMatchUpdate(fields) {
  const update = { matchId: 'match-1', version: 2, status: 'live', games: [{ a: 15, b: 16 }], winner: null, ...fields };
  return emitSocketEvent('live', 'match:update', update);
}

describe('Live now', () => {
  test('follows the score', async () => {
    serveLiveMatches(LIVE_MATCH);
    await renderApp('/');
    await screen.findByText('14');

    await emitMatchUpdate();

    expect(await screen.findByText('15')).toBeOnTheScreen();
  });

  test('adds a match that starts', async () => {
    serveLiveMatches();
    await renderApp('/');
    await screen.findByText(NO_LIVE_MATCHES);

    serveLiveMatches(LIVE_MATCH);
    await emitMatchUpdate();

    expect(await screen.findByText('Jon Keller')).toBeOnTheScreen();
  });

  test('removes a match that ends', async () => {
    serveLiveMatches(LIVE_MATCH);
    await renderApp('/');
    await screen.findByText('Jon Keller');

    await emitMatchUpdate({ status: 'retired', winner: 'B' });

    expect(await screen.findByText(NO_LIVE_MATCHES)).toBeOnTheScreen();
  });

  test('refetches once for the rallies of a match on a page that is not loaded', async () => {
    serveLiveMatches(LIVE_MATCH);
    await renderApp('/');
    await screen.findByText('Jon Keller');
    const requests = serveLiveMatches(LIVE_MATCH);

    for (const version of [2, 3, 4]) {
      await emitMatchUpdate({ matchId: 'match-2', version });
      await act(() => jest.advanceTimersByTimeAsync(5000));
    }

    expect(requests).toHaveLength(1);
  });

  test('has its own Retry while the feed is shown', async () => {
    failRoute('get', '/matches/live');
    serveRoute('get', '/me/next-match', { nextMatch: null });
    serveRoute('get', '/feed', buildPage(buildFeedItem(buildMatch())));
    await renderSignedIn();
    await screen.findByText('Jon Keller');
    await screen.findByText('Couldn’t load live matches');

    serveLiveMatches();
    await pressButton('Retry');

    expect(await screen.findByText(NO_LIVE_MATCHES)).toBeOnTheScreen();
  });
});

describe('the feed', () => {
  test('is replaced by recent results for a guest', async () => {
    serveRoute('get', '/matches/recent', buildPage(buildMatch({ status: 'finished', winner: 'A' })));

    await renderApp('/');

    expect(await screen.findByRole('button', { name: /Jon Keller beat Rafi Hadi/ })).toBeOnTheScreen();
  });

  test('lists a match once when it arrives in two sections', async () => {
    const items = ['live', 'upcoming'].map((section) => buildFeedItem(LIVE_MATCH, { section }));
    serveRoute('get', '/feed', buildPage(...items));

    await renderSignedIn();

    expect(await screen.findAllByText('Jon Keller')).toHaveLength(1);
  });

  test('shows the age of a recent result', async () => {
    const finishedAt = new Date(Date.now() - 4 * 60_000).toISOString();
    const match = buildMatch({ status: 'finished', winner: 'A', finishedAt });
    serveRoute('get', '/feed', buildPage(buildFeedItem(match, { createdAt: finishedAt })));

    await renderSignedIn();

    expect(await screen.findByText('4 min ago')).toBeOnTheScreen();
  });

  test('refetches on feed:item', async () => {
    serveRoute('get', '/feed', buildPage());
    await renderSignedIn();
    await screen.findByRole('button', { name: 'Follow players' });

    serveRoute('get', '/feed', buildPage(buildFeedItem(LIVE_MATCH)));
    await emitSocketEvent('user:user-mina', 'feed:item', { matchId: 'match-1', status: 'live' });

    expect(await screen.findByText('Jon Keller')).toBeOnTheScreen();
  });
});

describe('suggestions', () => {
  async function followSuggestedPlayer() {
    serveFollows();
    serveRoute('get', '/feed', buildPage());
    serveRoute('get', '/players/suggestions', buildPage(buildPlayerProfile('Lena Vogt')));
    await renderSignedIn();
    await screen.findByText('Lena Vogt');

    serveRoute('get', '/feed', buildPage(buildFeedItem(LIVE_MATCH)));
    serveRoute('get', '/players/suggestions', buildPage());
    await pressButton('Follow Lena Vogt');
    await screen.findByText('Jon Keller');
  }

  test('stay in place while the feed fills and the queries refetch', async () => {
    await followSuggestedPlayer();

    await act(() => Promise.all([queryClient.invalidateQueries(), jest.advanceTimersByTimeAsync(1000)]));

    expect(screen.getByRole('button', { name: 'Following Lena Vogt' })).toBeOnTheScreen();
  });

  test('are hidden by "Show my feed"', async () => {
    await followSuggestedPlayer();

    await pressButton('Show my feed');

    expect(screen.queryByText('Popular')).toBeNull();
  });
});
