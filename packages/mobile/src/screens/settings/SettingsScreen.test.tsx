import { buildUser, failRoute, renderApp, serveRoute } from '@testing';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

const DELETION_PREVIEW = {
  events: [{ id: 'event-1', name: 'Riverside Open', description: 'This draft will be deleted.' }],
  sessions: [
    { id: 'session-1', name: 'Club night', description: 'It will be cancelled.', startAt: '2030-01-09T19:00:00Z' },
  ],
  entries: [],
};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

describe('the profile editor', () => {
  test('sends a cleared phone number as null', async () => {
    const requests = serveRoute('patch', '/me', buildUser());
    await renderApp('/settings/profile', { user: buildUser() });

    fireEvent.changeText(await screen.findByLabelText('Phone number'), ' ');
    await pressButton('Save');
    await screen.findByText('Profile saved');

    expect(requests[0].body).toEqual({
      displayName: 'Mina Park',
      avatarUrl: null,
      gender: 'f',
      birthYear: 1995,
      phone: null,
    });
  });

  test('keeps the typed name through a failed upload and its retry', async () => {
    const requests = serveRoute('patch', '/me', buildUser());
    failRoute('post', '/media', 0);
    await renderApp('/settings/profile', { user: buildUser() });
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Mina Kim');

    await pressButton('Choose photo');
    await screen.findByText(/^Upload failed/);
    serveRoute('post', '/media', { url: '/media/photo.jpg' });
    await pressButton('Retry');
    await screen.findByRole('button', { name: 'Change photo' });
    await pressButton('Save');
    await screen.findByText('Profile saved');

    expect(requests[0].body).toMatchObject({ displayName: 'Mina Kim', avatarUrl: '/media/photo.jpg' });
  });

  test('opens from Me for an account without a name', async () => {
    await renderApp('/me', { user: buildUser({ displayName: null }) });

    await pressButton(/Add your name/);

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('');
  });
});

describe('account deletion', () => {
  async function confirmFirstStep() {
    serveRoute('get', '/me/deletion-preview', DELETION_PREVIEW);
    const services = await renderApp('/settings/delete-account', { user: buildUser() });
    await pressButton('Yes, delete my account');
    return services;
  }

  test('names the affected events and sessions in both confirmations', async () => {
    await confirmFirstStep();

    expect(screen.getAllByText(/Riverside Open|Club night/).map((text) => text.props.children)).toEqual([
      'Riverside Open',
      'Club night',
      'This can’t be undone. It affects:\n• Riverside Open\n• Club night',
    ]);
  });

  test('removes the stored token', async () => {
    serveRoute('delete', '/me');
    const { tokenStorage } = await confirmFirstStep();

    await pressButton('Delete for good');

    await waitFor(async () => expect(await tokenStorage.getToken()).toBeNull());
  });

  test('keeps the user signed in when the request fails', async () => {
    failRoute('delete', '/me', 0);
    const { tokenStorage } = await confirmFirstStep();

    await pressButton('Delete for good');
    await screen.findByText('Check your connection and try again.');

    expect(await tokenStorage.getToken()).toBe('stored-token');
  });
});
