import {
  buildCategory,
  buildEntry,
  buildEntryPage,
  buildEvent,
  buildPage,
  buildPlayer,
  buildUser,
  failRoute,
  renderApp,
  serveRoute,
  setNetworkConnected,
} from '@testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useRegistrationDrafts } from '@/store/registrationDrafts';

const REGISTRATION_PATH = '/events/event-1/register';
const SUBMIT_ROUTE = '/categories/{categoryId}/entries';
const DOUBLES = buildCategory({ name: 'XD A', discipline: 'XD' });
const CANDIDATES = buildPage(
  { player: buildPlayer('Theo Marsh'), matchCount: 14, isEntered: false },
  { player: buildPlayer('Dan Osei'), matchCount: 0, isEntered: false },
  { player: buildPlayer('Omar Aziz'), matchCount: 0, isEntered: true },
);

async function renderRegistration(categories = [buildCategory()], entries = []) {
  serveRoute('get', '/events/{eventId}', buildEvent({ categories, eligibilityText: 'Aged 16 and over.' }));
  serveRoute('get', '/me/entries', buildEntryPage(...entries));
  serveRoute('get', '/entries/{entryId}', buildEntry());
  serveRoute('get', '/categories/{categoryId}/partner-candidates', CANDIDATES);
  await renderApp(REGISTRATION_PATH, { user: buildUser() });
}

async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
}

test('a singles entry is submitted with the profile’s details and no partner step', async () => {
  const requests = serveRoute('post', SUBMIT_ROUTE, buildEntry());
  await renderRegistration();

  await pressControl('Continue');
  await pressControl('Submit entry');
  await screen.findByText('Entry submitted');

  expect(requests[0].body).toMatchObject({ formData: buildEntry().formData, invitees: [], teamName: null });
});

test('the review shows the eligibility text when the category step was skipped', async () => {
  await renderRegistration();

  await pressControl('Continue');

  expect(await screen.findByText('Aged 16 and over.')).toBeOnTheScreen();
});

test.each([
  ['pending_review', 'You’re entered'],
  ['withdrawn', 'Your details'],
])('with a %s entry in the only category, the flow opens with "%s"', async (status, expectedText) => {
  await renderRegistration([DOUBLES], [buildEntry({ status })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('each invalid field has its own message', async () => {
  await renderRegistration([buildCategory({ discipline: 'team' })]);
  fireEvent.changeText(await screen.findByLabelText('Full name'), ' ');
  fireEvent.changeText(screen.getByLabelText('Birth year'), '95');
  fireEvent.changeText(screen.getByLabelText('Phone number'), '');

  await pressControl('Continue');

  expect((await screen.findAllByText(/^Enter /)).map((message) => message.props.children)).toEqual([
    'Enter your team’s name',
    'Enter your name',
    'Enter a year such as 1995',
    'Enter your phone number',
  ]);
});

test('a field that the server refuses reopens the form with its message', async () => {
  failRoute('post', SUBMIT_ROUTE, 422, { fields: { 'formData.phone': 'Enter a valid phone number' } });
  await renderRegistration();

  await pressControl('Continue');
  await pressControl('Submit entry');
  await screen.findByLabelText('Phone number');

  expect(screen.getByText('Enter a valid phone number')).toBeOnTheScreen();
});

test('a double tap sends one idempotency key', async () => {
  const requests = serveRoute('post', SUBMIT_ROUTE, buildEntry());
  await renderRegistration();
  await pressControl('Continue');
  const submitButton = await screen.findByRole('button', { name: 'Submit entry' });

  fireEvent.press(submitButton);
  fireEvent.press(submitButton);
  await screen.findByText('Entry submitted');

  expect([...new Set(requests.map(({ body }) => body.idempotencyKey))]).toEqual([expect.any(String)]);
});

test('a second partner replaces the first', async () => {
  const requests = serveRoute('post', SUBMIT_ROUTE, buildEntry());
  await renderRegistration([DOUBLES]);
  await pressControl('Continue');

  await pressControl(/Theo Marsh/, 'radio');
  await pressControl(/Dan Osei/, 'radio');
  await pressControl('Review entry');
  await pressControl('Submit entry');
  await screen.findByText('Entry submitted');

  expect(requests[0].body.invitees).toEqual([{ playerId: 'player-dan' }]);
});

test('a player who is already entered cannot be picked', async () => {
  await renderRegistration([DOUBLES]);

  await pressControl('Continue');
  await screen.findByText('Already entered');

  expect(screen.queryByRole('radio', { name: /Omar Aziz/ })).toBeNull();
});

test('a 3v3 entry needs two teammates', async () => {
  await renderRegistration([buildCategory({ discipline: '3v3' })]);
  await pressControl('Continue');

  await pressControl(/Theo Marsh/, 'checkbox');
  await pressControl('Review entry');

  expect(screen.getByText('Pick 1 more teammate')).toBeOnTheScreen();
});

test('offline, Submit shows a message instead of sending the entry', async () => {
  await renderRegistration();
  await pressControl('Continue');

  await setNetworkConnected(false);
  await pressControl('Submit entry');

  expect(screen.getByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
});

test('the draft survives closing the flow', async () => {
  await renderRegistration();
  fireEvent.changeText(await screen.findByLabelText('Club (optional)'), 'Lakeside BC');

  await pressControl('Close');
  act(() => router.push(REGISTRATION_PATH));

  expect(await screen.findByDisplayValue('Lakeside BC')).toBeOnTheScreen();
});

test('signing out discards the draft', async () => {
  serveRoute('post', '/auth/sign-out');
  await renderRegistration();
  fireEvent.changeText(await screen.findByLabelText('Club (optional)'), 'Lakeside BC');

  act(() => router.push('/settings'));
  await pressControl('Sign out');
  fireEvent.press(screen.getByLabelText('Sign out'));

  await waitFor(() => expect(useRegistrationDrafts.getState()).toEqual({}));
});
