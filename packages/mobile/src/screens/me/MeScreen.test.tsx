import {
  buildEntry,
  buildEntryPage,
  buildEvent,
  buildInvite,
  buildPage,
  buildTodoPage,
  buildUser,
  emitSocketEvent,
  failRoute,
  renderApp,
  serveRoute,
} from '@testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const RECEIVED_INVITE = { kind: 'invite_received', invite: buildInvite() };

async function renderMe(...todos) {
  serveRoute('get', '/me/todos', buildTodoPage(...todos));
  serveRoute('get', '/me/entries', buildEntryPage());
  await renderApp('/me', { user: buildUser() });
}

async function renderEntry(fields) {
  serveRoute('get', '/entries/{entryId}', buildEntry(fields));
  await renderApp('/entries/entry-1', { user: buildUser() });
}

describe('Me', () => {
  test('the tab counts only the to-dos that need the user', async () => {
    await renderMe(RECEIVED_INVITE, { kind: 'awaiting_review', needsAction: false });

    expect(await screen.findByRole('tab', { name: 'Me, 1 to do' })).toBeOnTheScreen();
  });

  test('the sent invites of one entry share a row', async () => {
    const entry = buildEntry({ invites: [buildInvite(), buildInvite({ id: 'invite-2' })] });

    await renderMe(...entry.invites.map((invite) => ({ kind: 'invite_sent', entry, invite })));

    expect(await screen.findAllByText('Waiting for 2 players to accept')).toHaveLength(1);
  });

  test('invite:update refetches the to-dos', async () => {
    await renderMe();
    await screen.findByText('You’re all caught up');
    await screen.findByText('Mina Park');

    serveRoute('get', '/me/todos', buildTodoPage(RECEIVED_INVITE));
    await emitSocketEvent('user:user-mina', 'invite:update', {
      inviteId: 'invite-1',
      entryId: 'entry-1',
      status: 'sent',
    });

    expect(await screen.findByText('Lena Vogt invited you')).toBeOnTheScreen();
  });

  test('an invite that has expired on the server leaves the list when accepted', async () => {
    failRoute('post', '/invites/{inviteId}/accept', 409, { message: 'This invite has expired' });
    await renderMe(RECEIVED_INVITE);
    const acceptButton = await screen.findByRole('button', { name: 'Accept' });

    serveRoute('get', '/me/todos', buildTodoPage());
    fireEvent.press(acceptButton);
    await screen.findByText('You’re all caught up');

    expect(screen.getByText('This invite has expired')).toBeOnTheScreen();
  });

  test.each([
    ['approved', 1],
    ['withdrawn', 0],
  ])('a %s entry gives its event %d "Entered" tags', async (status, expectedCount) => {
    serveRoute('get', '/me/entries', buildEntryPage(buildEntry({ status })));
    serveRoute('get', '/events', buildPage(buildEvent()));
    await renderApp('/me', { user: buildUser() });
    await screen.findByText('XD A');

    fireEvent.press(screen.getByRole('tab', { name: 'Events' }));
    await screen.findByText('1 category');

    expect(screen.queryAllByText('Entered')).toHaveLength(expectedCount);
  });
});

describe('entry detail', () => {
  test.each([
    ['canWithdraw', 'Withdraw entry', 'Withdraw', 'post', '/entries/{entryId}/withdraw'],
    ['canLeave', 'Leave entry', 'Leave', 'post', '/entries/{entryId}/leave'],
    ['canDropInvites', /^Continue with/, 'Drop invites', 'delete', '/entries/{entryId}/invites'],
    ['canCancelInvites', /^Remove the invite/, 'Remove invite', 'delete', '/entries/{entryId}/invites/{inviteId}'],
  ])('%s offers its action behind a confirmation', async (flag, buttonName, confirmLabel, method, path) => {
    const requests = serveRoute(method, path, buildEntry());
    await renderEntry({ [flag]: true, invites: [buildInvite()] });

    fireEvent.press(await screen.findByRole('button', { name: buttonName }));
    fireEvent.press(screen.getByRole('button', { name: confirmLabel }));

    await waitFor(() => expect(requests).toHaveLength(1));
  });

  test('an invitee can decline', async () => {
    const requests = serveRoute('post', '/invites/{inviteId}/decline', buildEntry({ formData: null }));
    await renderEntry({ formData: null, openInviteId: 'invite-1', invites: [buildInvite()] });

    fireEvent.press(await screen.findByRole('button', { name: 'Decline' }));
    fireEvent.press(screen.getByRole('button', { name: 'Decline invite' }));

    await waitFor(() => expect(requests).toMatchObject([{ path: '/invites/invite-1/decline' }]));
  });

  test('after the draw is published, changes go through the organiser', async () => {
    await renderEntry({ status: 'approved', isDrawPublished: true });

    expect(await screen.findByText(/Ask the organiser/)).toBeOnTheScreen();
  });

  test('a cancelled invite explains the 404', async () => {
    failRoute('get', '/entries/{entryId}', 404);

    await renderApp('/entries/entry-1', { user: buildUser() });

    expect(await screen.findByText('This entry isn’t available')).toBeOnTheScreen();
  });
});
