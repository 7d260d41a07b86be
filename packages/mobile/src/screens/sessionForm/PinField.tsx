import { useState } from 'react';

import { VenueMap } from '@/components/sessions/VenueMap';
import { ListRow, RowGroup } from '@/components/ui';
import { getServices } from '@/services/registry';
import type { Coordinates } from '@/services/types';

import { PinPicker } from './PinPicker';

interface PinFieldProps {
  venue: string;
  value: Coordinates | null;
  onChange: (value: Coordinates | null) => void;
}

export function PinField({ venue, value, onChange }: PinFieldProps) {
  const [isPicking, setIsPicking] = useState(false);
  const pinTitle = venue.trim() || 'Venue';
  if (!getServices().PinMap) return null;

  function savePin(coordinates: Coordinates | null): void {
    onChange(coordinates);
    setIsPicking(false);
  }

  return (
    <>
      <RowGroup>
        {value && <VenueMap venue={pinTitle} coordinates={value} />}
        <ListRow
          icon="map"
          title={value ? 'Change the map pin' : 'Add a map pin (optional)'}
          titleColor="primary"
          subtitle={value ? null : 'Helps players nearby find you'}
          onPress={() => setIsPicking(true)}
        />
      </RowGroup>
      {isPicking && (
        <PinPicker title={pinTitle} initialPin={value} onSave={savePin} onClose={() => setIsPicking(false)} />
      )}
    </>
  );
}
