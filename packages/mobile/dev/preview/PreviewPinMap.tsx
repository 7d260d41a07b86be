import { type MouseEvent, useState } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { createStyles, radii, spacing } from '@/constants/theme';
import type { MapPin, PinMapProps } from '@/services/types';
import { computeMapRegion, type MapRegion } from '@/utils/mapRegion';

import { PREVIEW_COORDINATES } from './location';
import { PreviewMapBackground } from './PreviewMapBackground';

const MARKER_WIDTH = 132;
const MARKER_HEAD_SIZE = 32;
const MARKER_TIP_OFFSET = 38;

/** Positions pins by their coordinates on a drawn map, which neither pans nor zooms. */
export function PreviewPinMap({ pins, fallbackCenter, onPinPress, onMapPress }: PinMapProps) {
  const [region] = useState(() => computeMapRegion(pins[0] ?? fallbackCenter ?? PREVIEW_COORDINATES, pins));

  function handleClick({ currentTarget, clientX, clientY }: MouseEvent): void {
    const { left, top, width, height } = currentTarget.getBoundingClientRect();
    onMapPress?.({
      lat: region.latitude + (0.5 - (clientY - top) / height) * region.latitudeDelta,
      lng: region.longitude + ((clientX - left) / width - 0.5) * region.longitudeDelta,
    });
  }

  return (
    <div
      role="group"
      aria-label="Map"
      onClick={handleClick}
      style={{ position: 'relative', flex: 1, overflow: 'hidden' }}
    >
      <PreviewMapBackground />
      {pins.map((pin) => (
        <PreviewMarker key={pin.id} pin={pin} region={region} onPinPress={onPinPress} />
      ))}
    </div>
  );
}

interface PreviewMarkerProps extends Pick<PinMapProps, 'onPinPress'> {
  pin: MapPin;
  region: MapRegion;
}

function PreviewMarker({ pin, region, onPinPress }: PreviewMarkerProps) {
  const styles = useStyles();
  const leftPercent = 50 + (100 * (pin.lng - region.longitude)) / region.longitudeDelta;
  const topPercent = 50 - (100 * (pin.lat - region.latitude)) / region.latitudeDelta;

  return (
    <Pressable
      role={onPinPress ? 'button' : 'img'}
      aria-label={pin.title}
      onPress={() => onPinPress?.(pin.id)}
      style={[styles.marker, { left: `${leftPercent}%`, top: `${topPercent}%` }]}
    >
      <View style={styles.head}>
        <View style={styles.drop} />
        <Icon name="shuttle" size={18} color="onPrimary" />
      </View>
      <Text variant="tag" align="center" style={styles.label}>
        {pin.title}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles((colors) => ({
  marker: {
    position: 'absolute',
    alignItems: 'center',
    gap: spacing.sm,
    width: MARKER_WIDTH,
    marginLeft: -MARKER_WIDTH / 2,
    marginTop: -MARKER_TIP_OFFSET,
  },
  head: { alignItems: 'center', justifyContent: 'center', width: MARKER_HEAD_SIZE, height: MARKER_HEAD_SIZE },
  drop: {
    position: 'absolute',
    inset: 0,
    borderRadius: MARKER_HEAD_SIZE / 2,
    borderBottomRightRadius: 2,
    backgroundColor: colors.primary,
    transform: [{ rotate: '45deg' }],
  },
  label: {
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radii.tag,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 3px -1px ${colors.scrim}`,
  },
}));
