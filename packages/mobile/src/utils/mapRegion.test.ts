import { computeMapRegion } from './mapRegion';

const ANCHOR = { lat: 51, lng: -2 };

test('a region is centred on its points and padded', () => {
  expect(computeMapRegion(ANCHOR, [{ lat: 51.25, lng: -2.125 }])).toEqual({
    latitude: 51.125,
    longitude: -2.0625,
    latitudeDelta: 0.4,
    longitudeDelta: 0.2,
  });
});

test('a distant point does not widen the region', () => {
  expect(computeMapRegion(ANCHOR, [{ lat: 35, lng: 139 }])).toEqual(computeMapRegion(ANCHOR, []));
});
