import {
  buildCategory,
  buildEvent,
  buildMatch,
  buildPage,
  buildUser,
  emitSocketEvent,
  failRoute,
  renderApp,
  serveRoute,
  setNetworkConnected,
} from '@testing';
import { act, fireEvent, screen } from '@testing-library/react-native';

import * as ownMatchHook from '@/components/matches/useIsOwnMatch';

function serveEvent(eventFields, ...matches) {
  serveRoute('get', '/events/{eventId}', buildEvent(eventFields));
  serveRoute('get', '/events/{eventId}/matches', buildPage(...matches));
}

test.each([
  [{ status: 'registration_open' }, 1],
  [{ status: 'registration_closed' }, 0],
  [{ status: 'registration_open', registrationClosesAt: '2020-01-01T00:00:00Z' }, 0],
  [{ status: 'registration_open', source: 'bwf' }, 0],
])('an event with %j has %d Register buttons', async (eventFields, expectedCount) => {
  serveEvent(eventFields);

  await renderApp('/events/event-1');
  await screen.findByText('Riverside Open');

  expect(screen.queryAllByRole('button', { name: 'Register' })).toHaveLength(expectedCount);
});

test('offline, Register shows a message', async () => {
  serveEvent({});
  await renderApp('/events/event-1', { user: buildUser() });
  const registerButton = await screen.findByRole('button', { name: 'Register' });

  await setNetworkConnected(false);
  fireEvent.press(registerButton);

  expect(screen.getByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
});

test('match:update changes the score on the schedule', async () => {
  serveEvent({ status: 'in_progress' }, buildMatch({ status: 'live', games: [{ a: 10, b: 8 }] }));
  await renderApp('/events/event-1');
  await screen.findByText('On court');

  await emitSocketEvent('event:event-1', 'match:update', {
    matchId: 'match-1',
    version: 2,
    games: [{ a: 11, b: 8 }],
    status: 'live',
    winner: null,
  });

  expect(await screen.findByLabelText('MS A Final: Jon Keller against Rafi Hadi, live, 11–8')).toBeOnTheScreen();
});

test('the schedule shows times in the zone of the event', async () => {
  const timeZone = 'Australia/Sydney';
  serveEvent({ timeZone }, buildMatch({ timeZone, scheduledAt: '2030-01-08T23:10:00Z' }));

  await renderApp('/events/event-1');

  expect(await screen.findByRole('heading', { name: '10:10' })).toBeOnTheScreen();
});

test('a failed request is reported without ids', async () => {
  serveEvent({});
  failRoute('get', '/events/{eventId}/matches');

  const { crashReporter } = await renderApp('/events/event-1');
  await screen.findByText('Couldn’t load the schedule');

  expect(crashReporter.reportError).toHaveBeenCalledWith(
    new Error('GET /events/{eventId}/matches failed with status 500'),
  );
});

test('a draw of 256 entries mounts only the cards near the screen', async () => {
  const matches = Array.from({ length: 128 }, (_, index) => buildMatch({ id: `match-${index}`, position: index + 1 }));
  serveEvent({ categories: [buildCategory({ hasPublishedDraw: true })] });
  serveRoute(
    'get',
    '/categories/{categoryId}/draws',
    buildPage({ id: 'draw-1', drawType: 'knockout', roundCount: 8, slots: [], matches }),
  );

  await renderApp('/events/event-1?tab=draws');

  expect((await screen.findAllByLabelText(/^MS A Final/)).length).toBeLessThan(32);
});

test.each(['schedule', 'draws'])('on the %s tab, one score update renders one row', async (tab) => {
  const matches = [1, 2, 3, 4].map((position) =>
    buildMatch({ id: `match-${position}`, position, status: 'live', games: [{ a: 1, b: 0 }] }),
  );
  serveEvent({ status: 'finished', categories: [buildCategory({ hasPublishedDraw: true })] }, ...matches);
  serveRoute(
    'get',
    '/categories/{categoryId}/draws',
    buildPage({ id: 'draw-1', drawType: 'knockout', roundCount: 3, slots: [], matches }),
  );
  await renderApp(`/events/event-1?tab=${tab}`);
  await screen.findAllByLabelText(/live, 1–0$/);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  // Every row and bracket card calls this hook once per render.
  const renderSpy = jest.spyOn(ownMatchHook, 'useIsOwnMatch').mockClear();

  await emitSocketEvent('event:event-1', 'match:update', {
    matchId: 'match-2',
    version: 2,
    games: [{ a: 2, b: 0 }],
    status: 'live',
    winner: null,
  });
  await screen.findByLabelText(/live, 2–0$/);

  expect(renderSpy.mock.calls.map(([match]) => match.id)).toEqual(['match-2']);
});
