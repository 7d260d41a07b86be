import { useState } from 'react';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column, FormFooter, IconButton, NavigationBar, Screen } from '@/components/ui';
import { useColors } from '@/constants/theme';
import { getServices } from '@/services/registry';
import type { Coordinates } from '@/services/types';
import { updateLocation, useLocationStore } from '@/store/location';

interface PinPickerProps {
  title: string;
  initialPin: Coordinates | null;
  onSave: (pin: Coordinates | null) => void;
  onClose: () => void;
}

/** Fills the screen, because a map inside a scrolling form would compete with it for every drag. */
export function PinPicker({ title, initialPin, onSave, onClose }: PinPickerProps) {
  const { PinMap } = getServices();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const deviceCoordinates = useLocationStore((state) => state.coordinates);
  const [pin, setPin] = useState(initialPin);
  const [mapKey, setMapKey] = useState(0);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function showOwnArea(): Promise<void> {
    const isLocated = await updateLocation({ shouldPrompt: true });
    setErrorMessage(isLocated ? undefined : 'Couldn’t find your location. Move the map instead.');
    if (!isLocated) return;
    setPin(null);
    setMapKey(mapKey + 1);
  }

  const header = (
    <NavigationBar
      title="Tap to place the pin"
      backIcon="close"
      onBack={onClose}
      actions={<IconButton icon="locate" accessibilityLabel="Show my area" onPress={showOwnArea} />}
    />
  );

  const footer = (
    <FormFooter errorMessage={errorMessage}>
      {initialPin && <Button fill variant="secondary" label="Remove pin" onPress={() => onSave(null)} />}
      <Button fill label="Use this pin" isDisabled={!pin} onPress={() => onSave(pin)} />
    </FormFooter>
  );

  return (
    <Modal
      statusBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Column fill style={{ paddingLeft: insets.left, paddingRight: insets.right, backgroundColor: colors.surface }}>
        <Screen header={header} footer={footer}>
          {PinMap && (
            <PinMap
              key={mapKey}
              pins={pin ? [{ id: 'venue', title, ...pin }] : []}
              fallbackCenter={deviceCoordinates}
              onMapPress={setPin}
            />
          )}
        </Screen>
      </Column>
    </Modal>
  );
}
