import { API_URL, buildUser, renderApp, serveRoute } from '@testing';
import { screen } from '@testing-library/react-native';

test('the web view opens with the handoff code in the fragment', async () => {
  serveRoute('post', '/auth/handoff', { code: 'single-use' });

  await renderApp('/organise', { user: buildUser() });

  expect(await screen.findByLabelText('Organiser workspace')).toHaveProp(
    'url',
    `${API_URL}/workspace/#handoff=single-use`,
  );
});
