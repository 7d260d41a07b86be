import { View } from 'react-native';

import { getServices } from '@/services/registry';
import type { Coordinates } from '@/services/types';

const MAP_HEIGHT = 140;

/** A still map with one pin, for a row of a card. */
export function VenueMap({ venue, coordinates }: { venue: string; coordinates: Coordinates }) {
  const { PinMap } = getServices();
  if (!PinMap) return null;

  const id = `${coordinates.lat},${coordinates.lng}`;
  return (
    <View style={{ height: MAP_HEIGHT }}>
      <PinMap key={id} pins={[{ id, title: venue, ...coordinates }]} isInteractive={false} />
    </View>
  );
}
