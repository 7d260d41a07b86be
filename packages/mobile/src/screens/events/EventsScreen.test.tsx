import { buildEvent, buildPage, failRoute, renderApp, serveRoute, setNetworkConnected } from '@testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

test('events are grouped by status', async () => {
  serveRoute(
    'get',
    '/events',
    buildPage(buildEvent({ status: 'in_progress' }), buildEvent({ id: 'event-2', status: 'finished' })),
  );

  await renderApp('/events');

  expect(await screen.findAllByRole('heading', { name: /On now|Finished/ })).toHaveLength(2);
});

test.each([
  ['BWF', { source: 'bwf' }],
  ['Open for entries', { status: 'registration_open' }],
])('the %s chip requests %j', async (label, expectedQuery) => {
  const requests = serveRoute('get', '/events', buildPage());
  await renderApp('/events');

  fireEvent.press(screen.getAllByRole('checkbox', { name: label })[0]);

  await waitFor(() => expect(requests.at(-1).query).toEqual(expectedQuery));
});

test('search text is sent as the query', async () => {
  const requests = serveRoute('get', '/events', buildPage());
  await renderApp('/events');

  fireEvent.changeText(screen.getByLabelText('Search tournaments'), ' winter ');

  await waitFor(() => expect(requests.at(-1).query).toEqual({ query: 'winter' }));
});

test('Retry loads the list after a failure', async () => {
  failRoute('get', '/events');
  await renderApp('/events');
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  serveRoute('get', '/events', buildPage(buildEvent()));
  fireEvent.press(retryButton);

  expect(await screen.findByText('Riverside Open')).toBeOnTheScreen();
});

test('offline, the loaded list stays under the banner', async () => {
  serveRoute('get', '/events', buildPage(buildEvent()));
  await renderApp('/events');
  await screen.findByText('Riverside Open');

  await setNetworkConnected(false);

  expect(screen.getAllByText(/^Offline|Riverside Open/)).toHaveLength(2);
});

test('a failed refetch keeps the list, and its banner retries', async () => {
  serveRoute('get', '/events', buildPage(buildEvent()));
  await renderApp('/events');
  await screen.findByText('Riverside Open');
  failRoute('get', '/events', 503);
  await setNetworkConnected(false);
  await setNetworkConnected(true);
  const banner = await screen.findByRole('button', { name: /^Couldn’t update/ });
  expect(screen.getByText('Riverside Open')).toBeOnTheScreen();

  serveRoute('get', '/events', buildPage(buildEvent({ name: 'Harbour Cup' })));
  fireEvent.press(banner);

  expect(await screen.findByText('Harbour Cup')).toBeOnTheScreen();
});

test('without a filter, only three upcoming events are listed', async () => {
  const events = ['a', 'b', 'c', 'd'].map((id) => buildEvent({ id, status: 'registration_closed' }));
  serveRoute('get', '/events', buildPage(...events));

  await renderApp('/events');

  expect(await screen.findAllByText('Riverside Open')).toHaveLength(3);
});
