import Constants from 'expo-constants';
import { Platform, StyleSheet, useColorScheme, View } from 'react-native';
import MapView, { type LatLng, Marker } from 'react-native-maps';

import { useColors } from '@/constants/theme';
import { computeMapRegion } from '@/utils/mapRegion';

import type { PinMapProps } from '../types';

/** Google Maps, which Android uses, crashes when the build has no API key. Apple Maps needs none. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
}

export function NativePinMap({ pins, fallbackCenter, isInteractive = true, onPinPress, onMapPress }: PinMapProps) {
  const colors = useColors();
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const anchor = pins[0] ?? fallbackCenter;

  function handleMapPress({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void {
    onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View style={[styles.map, !isInteractive && styles.inert]}>
      <MapView
        // Google Maps reads the colour scheme only when the view is created.
        key={colorScheme}
        userInterfaceStyle={colorScheme}
        initialRegion={anchor ? computeMapRegion(anchor, pins) : undefined}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        onPress={handleMapPress}
        onPoiClick={handleMapPress}
        style={styles.map}
      >
        {pins.map((pin) => (
          <Marker
            key={pin.id}
            title={pin.title}
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            pinColor={colors.brand}
            stopPropagation
            onPress={() => onPinPress?.(pin.id)}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
