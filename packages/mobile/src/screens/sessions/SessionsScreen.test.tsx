import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  buildPage,
  buildSessionDetail,
  buildSessionTimes,
  buildUser,
  failRoute,
  renderApp,
  serveRoute,
  serveSession,
  setNetworkConnected,
} from '@testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deviceTimeZone } from '@/utils/deviceTimeZone';

const POSITION = { lat: 51.454_321, lng: -2.587_654 };
const LOCATION_ON_REQUEST = { getCoordinates: async ({ shouldPrompt }) => (shouldPrompt ? POSITION : null) };

function serveSessions(...sessions) {
  return serveRoute('get', '/sessions', buildPage(...sessions));
}

async function sortByDistance() {
  await renderApp('/sessions', { services: { location: LOCATION_ON_REQUEST } });
  fireEvent.press(await screen.findByText('Show closest first'));
  await screen.findByText('Closest first');
}

describe('location', () => {
  test('opening the tab does not prompt for permission', async () => {
    serveSessions(buildSessionDetail());

    const { location } = await renderApp('/sessions');
    await screen.findByText('After-work doubles');

    expect(location.getCoordinates.mock.calls).toEqual([[{ shouldPrompt: false }]]);
  });

  test('the position is rounded before it is sent', async () => {
    const requests = serveSessions(buildSessionDetail());

    await sortByDistance();

    expect(requests.at(-1).query).toEqual({ lat: '51.454', lng: '-2.588' });
  });

  test('the sessions are persisted, but the position is not', async () => {
    serveSessions(buildSessionDetail());

    await sortByDistance();
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    const storedText = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(storedText).toContain('After-work doubles');
    expect(storedText).not.toContain('-2.588');
  });

  test('a refusal explains that the list stays by date', async () => {
    serveSessions(buildSessionDetail());
    await renderApp('/sessions');

    fireEvent.press(await screen.findByText('Show closest first'));

    expect(await screen.findByText(/^Showing sessions by date/)).toBeOnTheScreen();
  });
});

describe('map', () => {
  async function pressPin() {
    await renderApp('/sessions');
    fireEvent.press(screen.getByRole('radio', { name: 'Map' }));
    fireEvent.press(await screen.findByLabelText('North Hall'));
  }

  test('a pin opens its session', async () => {
    serveSessions(serveSession(POSITION));

    await pressPin();

    expect(await screen.findByText('1 of 8 going')).toBeOnTheScreen();
  });

  test('a pin that two sessions share lists both', async () => {
    serveSessions(buildSessionDetail(POSITION), buildSessionDetail({ ...POSITION, id: 'session-2' }));

    await pressPin();

    expect(screen.getAllByText('After-work doubles')).toHaveLength(2);
  });

  test('a build without maps has no Map view', async () => {
    await renderApp('/sessions', { services: { PinMap: null } });

    expect(screen.queryByRole('radio', { name: 'Map' })).toBeNull();
  });
});

test('Mine lists a session that has ended as past', async () => {
  serveRoute('get', '/me/sessions', buildPage(buildSessionDetail(buildSessionTimes(-48))));
  await renderApp('/sessions', { user: buildUser() });

  fireEvent.press(screen.getByRole('radio', { name: 'Mine' }));

  expect(await screen.findByText('Past and cancelled')).toBeOnTheScreen();
});

test('offline, Create session explains instead of opening the form', async () => {
  await renderApp('/sessions', { user: buildUser() });
  await setNetworkConnected(false);

  fireEvent.press(screen.getByLabelText('Create session'));

  expect(screen.getByText('You’re offline. Reconnect to do this.')).toBeOnTheScreen();
});

describe('form', () => {
  async function fillForm() {
    await renderApp('/sessions/new', { user: buildUser() });
    fireEvent.changeText(screen.getByLabelText('Title'), 'Late doubles');
    fireEvent.changeText(screen.getByLabelText('Venue'), 'North Hall');
  }

  async function submitForm() {
    const requests = serveRoute('post', '/sessions', serveSession());
    fireEvent.press(screen.getByLabelText('Create session'));
    await waitFor(() => expect(requests).toHaveLength(1));
    return requests[0].body;
  }

  test('a new session has the device’s time zone and one game to 21', async () => {
    await fillForm();

    expect(await submitForm()).toMatchObject({ timeZone: deviceTimeZone, scoring: { gameTarget: 21, bestOf: 1 } });
  });

  test('an end time before the start time falls on the next day', async () => {
    await fillForm();

    fireEvent(screen.getByLabelText('Starts'), 'change', new Date(2040, 0, 9, 23, 0));
    fireEvent(screen.getByLabelText('Ends'), 'change', new Date(2040, 0, 9, 0, 30));

    expect((await submitForm()).endAt).toBe(new Date(2040, 0, 10, 0, 30).toISOString());
  });

  test('a blank court count is sent as null', async () => {
    await fillForm();

    fireEvent.changeText(screen.getByLabelText('Courts'), '');

    expect((await submitForm()).courtCount).toBeNull();
  });

  test('a refused custom format can be corrected and sent again', async () => {
    failRoute('post', '/sessions', 422, { fields: { 'scoring.pointCap': 'The cap is too low' } });
    await fillForm();
    fireEvent.press(screen.getByLabelText('Custom'));
    fireEvent.changeText(screen.getByLabelText('Play to'), '31');
    fireEvent.press(screen.getByLabelText('Create session'));
    await screen.findByText('The cap is too low');

    fireEvent.changeText(screen.getByLabelText('Cap'), '35');

    expect((await submitForm()).scoring).toEqual({ gameTarget: 31, pointCap: 35, bestOf: 1 });
  });
});
