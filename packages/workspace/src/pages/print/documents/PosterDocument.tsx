import { formatDateRange, joinDetails } from '@featherline/shared';
import { Text } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';

import { Banner, Logo } from '@/components/ui';
import { useAbsoluteUrl } from '@/hooks/useAbsoluteUrl';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { getVenueDisplayPath } from '@/utils/matchDayPaths';

import { PrintPreview } from '../PrintPreview';
import { Sheet } from '../Sheet';
import classes from './PosterDocument.module.css';

export function PosterDocument() {
  const event = useManagedEvent();
  const displayUrl = useAbsoluteUrl(getVenueDisplayPath(event.id));

  const note = (
    <Text size="sm" c="dimmed" flex={1} my="auto">
      For the hall’s door and the desk. The code opens the venue display.
    </Text>
  );
  const poster = (
    <Sheet key="poster">
      <div className={classes.poster}>
        <div>
          <h2>{event.name}</h2>
          <p>{joinDetails(formatDateRange(event.startDate, event.endDate), event.venue)}</p>
        </div>
        <strong className={classes.headline}>When am I on?</strong>
        <QRCodeSVG title="QR code of the venue display" value={displayUrl} level="M" className={classes.code} />
        <div>
          <h3>Scan for live scores and the next matches</h3>
          <p>No app or sign-in needed</p>
          <a href={displayUrl}>{displayUrl}</a>
        </div>
        <Logo />
      </div>
    </Sheet>
  );

  return (
    <>
      {event.status === 'draft' && (
        <Banner tone="warning" message="The code won’t work for players while the tournament is a draft." />
      )}
      <PrintPreview filters={note} sheets={[poster]} />
    </>
  );
}
