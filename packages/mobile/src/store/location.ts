import { create } from 'zustand';

import { getServices, reportError } from '@/services/registry';
import type { Coordinates } from '@/services/types';

// About 100 m, which is enough to sort by.
const COORDINATE_DECIMALS = 3;

interface LocationState {
  coordinates: Coordinates | null;
  isLocating: boolean;
}

/** The device's position stays in memory: it is never written to storage. */
export const useLocationStore = create<LocationState>(() => ({ coordinates: null, isLocating: false }));

/** Resolves with whether there is a position. Set `shouldPrompt` only when the user has asked to be located. */
export async function updateLocation(options: { shouldPrompt: boolean }): Promise<boolean> {
  useLocationStore.setState({ isLocating: options.shouldPrompt });
  const position = await getServices().location.getCoordinates(options).catch(reportError);
  const coordinates = position ? { lat: roundDegrees(position.lat), lng: roundDegrees(position.lng) } : null;
  useLocationStore.setState({ coordinates, isLocating: false });
  return coordinates !== null;
}

function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(COORDINATE_DECIMALS));
}
