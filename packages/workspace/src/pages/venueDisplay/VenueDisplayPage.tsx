import {
  formatForeignTimeZone,
  formatTime,
  joinDetails,
  LOGO_PATH,
  useRoom,
  type VenueDisplayResponse,
} from '@featherline/shared';
import { Box, SimpleGrid, Skeleton } from '@mantine/core';
import { useElementSize, useFullscreenDocument, useNetwork } from '@mantine/hooks';
import { mdiFullscreen } from '@mdi/js';

import { Banner, Icon, IconButton, QueryState } from '@/components/ui';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useRouteParameter } from '@/hooks/useRouteParameter';
import { useWakeLock } from '@/hooks/useWakeLock';
import { useVenueDisplayQuery } from '@/queries/venueDisplay';
import { buildOverflowCourt } from '@/rules/activeCourts';
import { getColor } from '@/theme/theme';

import { CourtPanel } from './CourtPanel';
import { computeDisplayLayout } from './displayLayout';
import classes from './VenueDisplay.module.css';

const CLOCK_INTERVAL_MS = 1000;
const SKELETON_COURT_COUNT = 6;

export function VenueDisplayPage() {
  const eventId = useRouteParameter('eventId');
  const displayQuery = useVenueDisplayQuery(eventId);
  const isStale = !useNetwork().online || displayQuery.isRefetchError;
  useRoom(`event:${eventId}`);
  useWakeLock();

  const skeleton = (
    <SimpleGrid cols={{ base: 1, sm: 3 }} p="md">
      {Array.from({ length: SKELETON_COURT_COUNT }, (_, index) => (
        <Skeleton key={index} height="calc(50dvh - 24px)" radius="lg" />
      ))}
    </SimpleGrid>
  );

  return (
    <QueryState query={displayQuery} skeleton={skeleton} errorTitle="Couldn’t load the venue display">
      {(display) => (
        <div className={classes.page}>
          <title>{`${display.eventName} · Featherline`}</title>
          <DisplayHeader display={display} staleSinceMs={isStale ? displayQuery.dataUpdatedAt : null} />
          <CourtPanels display={display} />
        </div>
      )}
    </QueryState>
  );
}

function DisplayHeader({ display, staleSinceMs }: { display: VenueDisplayResponse; staleSinceMs: number | null }) {
  const { eventName, venue, timeZone } = display;
  const nowMs = useCurrentTime(CLOCK_INTERVAL_MS);
  const { fullscreen: isFullScreen, toggle: toggleFullScreen } = useFullscreenDocument();

  return (
    <header className={classes.header}>
      <Icon path={LOGO_PATH} />
      <div className={classes.heading}>
        <h1>{eventName}</h1>
        {joinDetails(venue, formatForeignTimeZone(timeZone))}
      </div>
      <time className={classes.clock}>{formatTime(nowMs, timeZone)}</time>
      {document.fullscreenEnabled && !isFullScreen && (
        <IconButton
          label="Full screen"
          icon={mdiFullscreen}
          visibleFrom="md"
          c={getColor('onBrand')}
          onClick={toggleFullScreen}
        />
      )}
      {staleSinceMs !== null && (
        <Banner tone="warning" message={`No connection. Last updated at ${formatTime(staleSinceMs, timeZone)}.`} />
      )}
    </header>
  );
}

function CourtPanels({ display }: { display: VenueDisplayResponse }) {
  const { ref, width, height } = useElementSize();
  const otherCourts = display.otherActiveMatches.map((match) => ({ ...buildOverflowCourt(match), nextMatches: [] }));
  const courts = [...display.courts, ...otherCourts];
  const maxNextMatchCount = Math.max(...courts.map((court) => court.nextMatches.length));
  const layout = computeDisplayLayout(courts.length, { width, height }, maxNextMatchCount);

  return (
    <main ref={ref} className={classes.body}>
      <Box
        className={classes.grid}
        mod={{ fitted: layout !== null }}
        style={layout ? { fontSize: layout.fontSizePx, '--column-count': layout.columnCount } : undefined}
      >
        {courts.map((court) => (
          <CourtPanel key={court.match?.id ?? court.name} court={court} nextMatchCount={layout?.nextMatchCount} />
        ))}
      </Box>
    </main>
  );
}
