import { Button, Skeleton, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { mdiAccountClockOutline } from '@mdi/js';
import { Link } from 'react-router';

import { EmptyState, QueryState } from '@/components/ui';
import { useRouteParameter } from '@/hooks/useRouteParameter';
import { useWakeLock } from '@/hooks/useWakeLock';
import { getCurrentService, getScoredMatch, type PadState } from '@/rules/padState';

import { ConflictView } from './ConflictView';
import { FinishedView } from './FinishedView';
import { PadHeader } from './PadHeader';
import { PadMenu } from './PadMenu';
import { SaveErrorBanner } from './SaveErrorBanner';
import { ScoringView } from './ScoringView';
import { ServiceView } from './ServiceView';
import classes from './UmpirePad.module.css';
import { usePadQuery } from './usePadQuery';

export function UmpirePadPage() {
  const padQuery = usePadQuery(useRouteParameter('matchId'));
  useWakeLock();

  const skeleton = (
    <Stack p="md" h="100dvh">
      <Skeleton height={56} radius="lg" />
      <Skeleton flex={1} radius="lg" />
      <Skeleton flex={2} radius="lg" />
    </Stack>
  );

  return (
    <main className={classes.page}>
      <title>Umpire pad · Featherline</title>
      <QueryState query={padQuery} skeleton={skeleton} errorTitle="Couldn’t open the umpire pad">
        {(pad) => <UmpirePad key={pad.match.id} pad={pad} />}
      </QueryState>
      {padQuery.error && !padQuery.data && (
        <Button component={Link} to="/" variant="subtle" mx="auto">
          Go to your tournaments
        </Button>
      )}
    </main>
  );
}

function UmpirePad({ pad }: { pad: PadState }) {
  const [isCorrectingService, serviceCorrection] = useDisclosure();
  const service = getCurrentService(pad);
  const { winner, sideA, sideB } = getScoredMatch(pad);
  const hasPlayers = sideA.length > 0 && sideB.length > 0;

  function renderView() {
    if (pad.conflict) return <ConflictView pad={pad} snapshot={pad.conflict} />;
    if (!hasPlayers) {
      return (
        <EmptyState
          icon={mdiAccountClockOutline}
          title="Waiting for the players"
          message="You can score this match once the players on both sides are known."
        />
      );
    }
    if (winner) return <FinishedView pad={pad} winner={winner} />;
    if (service && !isCorrectingService) return <ScoringView pad={pad} service={service} />;
    return <ServiceView pad={pad} currentService={service} onClose={serviceCorrection.close} />;
  }

  return (
    <>
      <PadHeader pad={pad}>
        {!pad.conflict && hasPlayers && !winner && <PadMenu pad={pad} onCorrectService={serviceCorrection.open} />}
      </PadHeader>
      <SaveErrorBanner pad={pad} />
      {renderView()}
    </>
  );
}
