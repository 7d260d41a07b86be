import { buildMatch, emitSocketEvent, failRoute, renderApp, serveRoute } from '@testing';
import { fireEvent, screen } from '@testing-library/react-native';

function serveRallyLog(version, rallyWinners) {
  const games = [{ startScore: { a: 0, b: 0 }, rallyWinners: [...rallyWinners] }];
  serveRoute('get', '/matches/{matchId}/rally-log', { version, games, servingSide: 'B', serverId: 'player-rafi' });
}

async function renderLiveMatch() {
  serveRoute('get', '/matches/{matchId}', buildMatch({ status: 'live', games: [{ a: 2, b: 3 }] }));
  serveRallyLog(1, 'AABBB');
  await renderApp('/matches/match-1');
}

test('the serving player is marked', async () => {
  await renderLiveMatch();

  expect(await screen.findByRole('link', { name: 'Rafi Hadi, serving' })).toBeOnTheScreen();
});

test('the lead chart follows a new rally', async () => {
  await renderLiveMatch();
  await screen.findByLabelText('Game 1. Biggest lead: Jon Keller 2, Rafi Hadi 1');

  serveRallyLog(2, 'AABBBB');
  await emitSocketEvent('match:match-1', 'match:update', {
    matchId: 'match-1',
    version: 2,
    games: [{ a: 2, b: 4 }],
    status: 'live',
    winner: null,
  });

  expect(await screen.findByLabelText('Game 1. Biggest lead: Jon Keller 2, Rafi Hadi 2')).toBeOnTheScreen();
});

test('a retirement counts only finished games in the headline', async () => {
  const games = [
    { a: 21, b: 15 },
    { a: 7, b: 4 },
  ];
  serveRoute('get', '/matches/{matchId}', buildMatch({ status: 'retired', winner: 'B', games }));

  await renderApp('/matches/match-1');

  expect(await screen.findByText('1–0')).toBeOnTheScreen();
});

test('an upcoming match shows its estimated start', async () => {
  const estimate = {
    matchId: 'match-1',
    estimatedStartAt: '2030-01-09T10:21:00Z',
    delayMinutes: 11,
    matchesAheadCount: 2,
  };
  serveRoute('get', '/matches/{matchId}', buildMatch({ scheduledAt: '2030-01-09T10:10:00Z' }));
  serveRoute('get', '/events/{eventId}/estimates', { estimates: [estimate] });

  await renderApp('/matches/match-1');

  expect(await screen.findByText('About 10:20')).toBeOnTheScreen();
});

test('Retry loads the lead chart after a failure', async () => {
  serveRoute('get', '/matches/{matchId}', buildMatch({ status: 'live', games: [{ a: 2, b: 3 }] }));
  failRoute('get', '/matches/{matchId}/rally-log');
  await renderApp('/matches/match-1');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  serveRallyLog(1, 'AABBB');
  fireEvent.press(retryButton);

  expect(await screen.findByText('Lead, rally by rally')).toBeOnTheScreen();
});
