import type { MatchDeskResponse, MatchResponse } from '@featherline/shared';
import { Button, Skeleton } from '@mantine/core';
import { mdiAccountRemoveOutline, mdiScoreboardOutline, mdiTelevision } from '@mdi/js';
import { useState } from 'react';

import { OpenDrawsButton } from '@/components/draws/OpenDrawsButton';
import { ResultDialog } from '@/components/results/ResultDialog';
import { TieDialog } from '@/components/ties/TieDialog';
import { ActionMenu, Banner, EmptyState, Icon, Page, QueryState } from '@/components/ui';
import { useLeaveStaff } from '@/hooks/useLeaveStaff';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import { useSearchParameter } from '@/hooks/useSearchParameter';
import { useMatchDeskQuery } from '@/queries/matchDesk';
import { getFreeCourtNames } from '@/rules/courtSuggestions';

import { CourtGrid } from './CourtGrid';
import type { DeskControls, DeskDialogKind } from './deskControls';
import { DisplayLinkDialog, PadLinkDialog } from './LinkDialogs';
import classes from './MatchDesk.module.css';
import { MatchQueue } from './MatchQueue';
import { UnsentPadBanners } from './UnsentPadBanners';

const SKELETON_COURT_COUNT = 6;

export function MatchDeskPage() {
  const event = useManagedEvent();
  const [categoryId] = useSearchParameter('category');
  const deskQuery = useMatchDeskQuery(event.id, event.categories.find(({ id }) => id === categoryId)?.id);
  const [isDisplayDialogOpen, setIsDisplayDialogOpen] = useState(false);

  const actions = (
    <>
      {event.status !== 'draft' && (
        <Button
          variant="light"
          leftSection={<Icon path={mdiTelevision} />}
          onClick={() => setIsDisplayDialogOpen(true)}
        >
          Venue display
        </Button>
      )}
      {event.role === 'scorer' && <ScorerMenu />}
    </>
  );

  return (
    <Page title="Match desk" caption={event.name} actions={actions}>
      <Banner tone="warning" message={deskQuery.isRefetchError && 'This page may be out of date. Reconnecting…'} />
      <UnsentPadBanners />
      {event.categories.some((category) => category.hasPublishedDraw) ? (
        <QueryState query={deskQuery} skeleton={<MatchDeskSkeleton />} errorTitle="Couldn’t load the match desk">
          {(desk) => <MatchDesk desk={desk} />}
        </QueryState>
      ) : (
        <EmptyState
          icon={mdiScoreboardOutline}
          title="No matches to call yet"
          message="Once a draw is published, you call its matches to court and enter their results here."
          action={<OpenDrawsButton />}
        />
      )}
      {isDisplayDialogOpen && <DisplayLinkDialog eventId={event.id} onClose={() => setIsDisplayDialogOpen(false)} />}
    </Page>
  );
}

/** Scorers have no Settings page. */
function ScorerMenu() {
  const { leaveStaff } = useLeaveStaff();
  return (
    <ActionMenu
      label="Staff options"
      actions={[{ label: 'Leave the staff', icon: mdiAccountRemoveOutline, isDestructive: true, onClick: leaveStaff }]}
    />
  );
}

function MatchDesk({ desk }: { desk: MatchDeskResponse }) {
  const [dialog, setDialog] = useState<{ kind: DeskDialogKind; match: MatchResponse } | null>(null);
  const { categoryId, tieId } = dialog?.match ?? {};
  const closeDialog = () => setDialog(null);
  const controls: DeskControls = {
    freeCourtNames: getFreeCourtNames(desk),
    activeMatches: [...desk.courts.flatMap((court) => court.match ?? []), ...desk.otherActiveMatches],
    openDialog: (kind, match) => setDialog({ kind, match }),
  };

  return (
    <div className={classes.desk}>
      <CourtGrid desk={desk} controls={controls} />
      <MatchQueue desk={desk} controls={controls} />
      {dialog?.kind === 'result' && <ResultDialog match={dialog.match} onClose={closeDialog} />}
      {dialog?.kind === 'tie' && categoryId && tieId && (
        <TieDialog categoryId={categoryId} tieId={tieId} onClose={closeDialog} />
      )}
      {dialog?.kind === 'padLink' && <PadLinkDialog match={dialog.match} onClose={closeDialog} />}
    </div>
  );
}

function MatchDeskSkeleton() {
  return (
    <div className={classes.desk}>
      <div className={classes.courts}>
        {Array.from({ length: SKELETON_COURT_COUNT }, (_, index) => (
          <Skeleton key={index} height={200} radius="lg" />
        ))}
      </div>
      <Skeleton height={412} radius="lg" />
    </div>
  );
}
