import { buildPage, buildPlayer, buildUser, failRoute, renderApp, serveRoute } from '@testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

function serveClub(fields = {}) {
  const club = {
    id: 'club-1',
    name: 'Harbour Shuttlers',
    city: 'Bristol',
    logoUrl: null,
    adminIds: ['user-mina'],
    memberCount: 2,
    rank: 2,
    clubCount: 18,
    winCount: 31,
    winCountYear: 2027,
    myMembership: 'none',
    pendingApplicationCount: null,
    ...fields,
  };
  const member = {
    userId: 'user-jon',
    player: buildPlayer('Jon Keller'),
    isAdmin: false,
    joinedAt: '2026-01-01T12:00:00Z',
  };
  serveRoute('get', '/clubs/{clubId}', club);
  serveRoute('get', '/clubs/{clubId}/ranking', buildPage({ rank: 1, player: member.player, played: 11, won: 9 }));
  serveRoute('get', '/clubs/{clubId}/members', buildPage(member));
  return club;
}

test('a ranking row reads as one sentence', async () => {
  serveClub();

  await renderApp('/clubs/club-1');

  expect(await screen.findByLabelText('1st, Jon Keller, 9 wins from 11 played')).toBeOnTheScreen();
});

test('a guest who applies is asked to sign in first', async () => {
  serveClub();
  await renderApp('/clubs/club-1');

  fireEvent.press(await screen.findByRole('button', { name: 'Apply to join' }));

  expect(await screen.findByText('Next: your application to Harbour Shuttlers')).toBeOnTheScreen();
});

test('a member of another club is told that approval moves them', async () => {
  serveClub();
  await renderApp('/clubs/club-1', { user: buildUser({ clubName: 'Riverside Smash' }) });

  fireEvent.press(await screen.findByRole('button', { name: 'Apply to join' }));

  expect(await screen.findByText(/you’ll leave Riverside Smash/)).toBeOnTheScreen();
});

test('an admin removes a member after confirming', async () => {
  const requests = serveRoute('delete', '/clubs/{clubId}/members/{userId}', serveClub({ myMembership: 'admin' }));
  await renderApp('/clubs/club-1', { user: buildUser() });
  fireEvent.press(screen.getByRole('tab', { name: 'Members' }));

  fireEvent.press(await screen.findByText('Jon Keller'));
  fireEvent.press(screen.getByText('Remove from club'));
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  await waitFor(() => expect(requests).toMatchObject([{ path: '/clubs/club-1/members/user-jon' }]));
});

test('a refused club keeps its typed name', async () => {
  failRoute('post', '/clubs', 422, { fields: { city: 'This is required' } });
  await renderApp('/clubs/new', { user: buildUser() });

  fireEvent.changeText(screen.getByLabelText('Club name'), 'Night Owls');
  fireEvent.press(screen.getByRole('button', { name: 'Create club' }));
  await screen.findByText('This is required');

  expect(screen.getByLabelText('Club name')).toHaveDisplayValue('Night Owls');
});
