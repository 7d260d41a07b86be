import type { Coordinates } from '@/services/types';

// About 50 km. Fitting more distant pins would zoom out until the close ones overlap.
const MAX_FITTED_OFFSET_DEGREES = 0.5;
const MIN_SPAN_DEGREES = 0.02;
const PADDING_FACTOR = 1.6;

export interface MapRegion {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

/** Returns the region that shows `anchor` and those `points` that are close to it. */
export function computeMapRegion(anchor: Coordinates, points: Coordinates[]): MapRegion {
  const fittedPoints = [anchor, ...points].filter(
    ({ lat, lng }) => Math.hypot(lat - anchor.lat, lng - anchor.lng) <= MAX_FITTED_OFFSET_DEGREES,
  );
  const [latitude, latitudeDelta] = computeCenterAndSpan(fittedPoints.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = computeCenterAndSpan(fittedPoints.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

function computeCenterAndSpan(degrees: number[]): [center: number, span: number] {
  const minimum = Math.min(...degrees);
  const maximum = Math.max(...degrees);
  return [(minimum + maximum) / 2, Math.max((maximum - minimum) * PADDING_FACTOR, MIN_SPAN_DEGREES)];
}
