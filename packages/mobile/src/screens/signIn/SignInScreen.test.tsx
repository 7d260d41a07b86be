import { buildUser, failRoute, renderApp, serveRoute } from '@testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

function submitEmail() {
  fireEvent.changeText(screen.getByLabelText('Email address'), 'mina@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function submitEmailAndCode() {
  serveRoute('post', '/auth/code', { expiresInSeconds: 600 });
  submitEmail();
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '482913');
}

test('a verified code stores the token', async () => {
  serveRoute('post', '/auth/verify', { token: 'new-token', user: buildUser() });
  const { tokenStorage } = await renderApp('/sign-in');

  await submitEmailAndCode();

  await waitFor(async () => expect(await tokenStorage.getToken()).toBe('new-token'));
});

test('a new user is asked for a name', async () => {
  serveRoute('post', '/auth/verify', { token: 'new-token', user: buildUser({ displayName: null }) });
  await renderApp('/sign-in');

  await submitEmailAndCode();

  expect(await screen.findByLabelText('Your name')).toBeOnTheScreen();
});

test('a wrong code shows the message of the server', async () => {
  failRoute('post', '/auth/verify', 400, { message: 'That code isn’t right' });
  await renderApp('/sign-in');

  await submitEmailAndCode();

  expect(await screen.findByText('That code isn’t right')).toBeOnTheScreen();
});

test('an unreachable server offers Retry', async () => {
  failRoute('post', '/auth/code', 0);
  await renderApp('/sign-in');

  submitEmail();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a 401 clears the token and opens sign-in', async () => {
  failRoute('post', '/auth/handoff', 401);

  const { tokenStorage } = await renderApp('/organise', { user: buildUser() });
  await screen.findByLabelText('Email address');

  expect(await tokenStorage.getToken()).toBeNull();
});

test('a server error keeps the token', async () => {
  failRoute('post', '/auth/handoff', 503);

  const { tokenStorage } = await renderApp('/organise', { user: buildUser() });
  await screen.findByText('Couldn’t open the workspace');

  expect(await tokenStorage.getToken()).toBe('stored-token');
});

test('an account without a name is asked for one before it creates a club', async () => {
  serveRoute('patch', '/me', buildUser());
  await renderApp('/me', { user: buildUser({ displayName: null }) });
  await screen.findByText('Add your name');
  fireEvent.press(screen.getByRole('tab', { name: 'Clubs' }));

  fireEvent.press(await screen.findByRole('button', { name: 'Create club' }));
  fireEvent.changeText(await screen.findByLabelText('Your name'), 'Mina Park');
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByLabelText('Club name')).toBeOnTheScreen();
});
