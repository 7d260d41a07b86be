import {
  API_URL,
  buildPage,
  buildPlayer,
  buildUser,
  failRoute,
  renderApp,
  serveRoute,
  setNetworkConnected,
} from '@testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

const JON = buildPlayer('Jon Keller');

async function openPlayerPage(fields = {}, options = { user: buildUser() }) {
  const player = { ...JON, userId: 'user-jon', source: 'platform', anonymised: false, bioText: null, clubId: null };
  serveRoute('get', '/players/{playerId}', { ...player, ...fields });
  await renderApp('/players/player-jon', options);
  await screen.findByRole('heading', { name: 'Jon Keller' });
}

async function pressButtons(...names: string[]) {
  for (const name of names) fireEvent.press(await screen.findByRole('button', { name }));
}

async function fillReport() {
  await pressButtons('Profile options', 'Report profile');
  fireEvent.press(screen.getByRole('radio', { name: 'Impersonation' }));
  fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'That is my photo');
}

test('a report sends its subject, reason and note', async () => {
  const requests = serveRoute('post', '/flags');
  await openPlayerPage();

  await fillReport();
  await pressButtons('Send report');

  await screen.findByText('Thanks. A moderator will review it.');
  expect(requests.map(({ body }) => body)).toEqual([
    { subjectType: 'player', subjectId: JON.id, reason: 'impersonation', note: 'That is my photo' },
  ]);
});

test('a report needs a reason', async () => {
  await openPlayerPage();

  await pressButtons('Profile options', 'Report profile', 'Send report');

  expect(await screen.findByText('Choose a reason')).toBeOnTheScreen();
});

test('the note survives a refused report and closing the sheet', async () => {
  failRoute('post', '/flags', 429, { message: 'Too many reports sent.' });
  await openPlayerPage();
  await fillReport();

  await pressButtons('Send report');
  await screen.findByText('Too many reports sent.');
  await pressButtons('Close Report profile', 'Profile options', 'Report profile');

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('That is my photo');
});

test('a guest who reports is asked to sign in', async () => {
  await openPlayerPage({}, {});

  await pressButtons('Profile options', 'Report profile');

  expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
});

test('blocking is refused offline', async () => {
  await openPlayerPage();
  await setNetworkConnected(false);

  await pressButtons('Profile options', 'Block Jon Keller');

  expect(await screen.findByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
});

test('a player is blocked after confirming', async () => {
  const requests = serveRoute('put', '/me/blocks/{playerId}');
  await openPlayerPage();

  await pressButtons('Profile options', 'Block Jon Keller', 'Block');

  await screen.findByText('Jon Keller is blocked');
  expect(requests).toMatchObject([{ path: '/me/blocks/player-jon' }]);
});

test('a blocked player has Unblock in the sheet', async () => {
  serveRoute('get', '/me/blocks', buildPage(JON));
  await openPlayerPage();

  await pressButtons('Profile options');

  expect(await screen.findByText('Unblock Jon Keller')).toBeOnTheScreen();
});

test('a player without an account cannot be blocked', async () => {
  await openPlayerPage({ userId: null });

  await pressButtons('Profile options');

  expect(screen.queryByText('Block Jon Keller')).toBeNull();
});

test.each([
  ['a BWF player', { source: 'bwf' }],
  ['an anonymised player', { anonymised: true }],
  ['the own player', { id: 'player-mina' }],
])('%s has no options button', async (_description, fields) => {
  await openPlayerPage(fields);

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Profile options' })).toBeNull());
});

test('Settings lists blocked people and unblocks one', async () => {
  serveRoute('get', '/me/blocks', buildPage(JON));
  const requests = serveRoute('delete', '/me/blocks/{playerId}');
  await renderApp('/settings', { user: buildUser() });
  await pressButtons('Blocked people');
  await screen.findByText('Jon Keller');

  serveRoute('get', '/me/blocks', buildPage());
  await pressButtons('Unblock Jon Keller');

  await screen.findByText('You haven’t blocked anyone');
  expect(requests).toMatchObject([{ path: '/me/blocks/player-jon' }]);
});

test('Settings opens the privacy page for a guest', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderApp('/settings');

  fireEvent.press(screen.getByRole('link', { name: 'Privacy' }));

  expect(openUrl).toHaveBeenCalledWith(`${API_URL}/privacy`);
});
