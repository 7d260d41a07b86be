import { Button } from '@mantine/core';
import { useEffect } from 'react';
import { Link } from 'react-router';

import { formatPairing } from '@/components/matches/matchLabels';
import { Banner } from '@/components/ui';
import { hasUnsentChanges } from '@/rules/padState';
import { startPadSync } from '@/store/padSync';
import { useUmpirePadStore } from '@/store/umpirePads';
import { getUmpirePadPath } from '@/utils/matchDayPaths';

/** Resends the rallies of pads that were closed on this device, and links to those that could not be sent. */
export function UnsentPadBanners() {
  const pads = useUmpirePadStore((state) => state.pads);
  useEffect(() => startPadSync(), []);

  return Object.values(pads)
    .filter((pad) => hasUnsentChanges(pad) && (pad.saveError ?? pad.conflict))
    .map(({ match }) => (
      <Banner
        key={match.id}
        tone="warning"
        message={`This device has an unsent score for ${formatPairing(match)}.`}
        action={
          <Button component={Link} to={getUmpirePadPath(match)} variant="default" size="xs">
            Open the pad
          </Button>
        }
      />
    ));
}
