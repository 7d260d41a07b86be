import { formatDistance, formatSessionTimes } from './sessionLabels';

test.each([
  [0, '0.1'],
  [1240, '1.2'],
  [9990, '10'],
  [27_400, '27'],
])('%i metres is shown as %s km', (distanceMetres, expectedNumber) => {
  expect(formatDistance(distanceMetres)).toBe(`${expectedNumber}\u00A0km`);
});

test('a session in another time zone shows its local times and names the zone', () => {
  const session = { startAt: '2030-01-09T13:15:00Z', endAt: '2030-01-09T15:15:00Z', timeZone: 'Asia/Kathmandu' };

  expect(formatSessionTimes(session)).toBe('19:00–21:00 Kathmandu time');
});
