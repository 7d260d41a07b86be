import { getErrorMessage } from '@featherline/shared';
import { Button } from '@mantine/core';
import { mdiArrowRight, mdiBullhornOutline, mdiQrcode, mdiUndo } from '@mdi/js';

import { ActionMenu, Icon, IconButton } from '@/components/ui';
import { useClearResultMutation } from '@/queries/results';
import { hasPoints } from '@/rules/rallyLog';
import { showToast } from '@/utils/feedback';

import type { DeskMatchProps } from './deskControls';
import { useMatchActions } from './useMatchActions';

interface CourtActionsProps extends DeskMatchProps {
  courtName: string;
}

export function FreeCourtActions({ courtName, ...matchProps }: CourtActionsProps) {
  const { isPending, callToCourt } = useMatchActions(matchProps);

  return (
    <Button
      flex={1}
      leftSection={<Icon path={mdiBullhornOutline} />}
      loading={isPending}
      onClick={() => callToCourt(courtName)}
    >
      Call to {courtName}
    </Button>
  );
}

export function CalledCourtActions({ courtName, ...matchProps }: CourtActionsProps) {
  const { isPending, dialogActions, callToCourt, startMatch, undoCall } = useMatchActions(matchProps);
  const moveActions = matchProps.controls.freeCourtNames.map((name) => ({
    label: `Move to ${name}`,
    icon: mdiArrowRight,
    onClick: () => callToCourt(name),
  }));

  return (
    <>
      <Button flex={1} px="xs" loading={isPending} onClick={startMatch}>
        Start
      </Button>
      <PadButton {...matchProps} />
      <ActionMenu
        label="More actions"
        actions={[
          { label: 'Undo call', icon: mdiUndo, onClick: undoCall },
          { label: 'Call again', icon: mdiBullhornOutline, onClick: () => callToCourt(courtName) },
          ...dialogActions,
          ...moveActions,
        ]}
      />
    </>
  );
}

export function LiveCourtActions({ match, controls }: CourtActionsProps) {
  const clearResult = useClearResultMutation();

  function undoStart() {
    clearResult.mutate(
      { params: { path: { matchId: match.id }, query: { version: match.version } } },
      { onError: (error) => showToast(getErrorMessage(error), 'danger') },
    );
  }

  return (
    <>
      <Button flex={1} px="xs" variant="light" onClick={() => controls.openDialog('result', match)}>
        Result
      </Button>
      <PadButton match={match} controls={controls} />
      {!match.games.some(hasPoints) && (
        <IconButton label="Undo start" icon={mdiUndo} loading={clearResult.isPending} onClick={undoStart} />
      )}
    </>
  );
}

function PadButton({ match, controls }: DeskMatchProps) {
  return (
    <Button
      variant="light"
      px="xs"
      leftSection={<Icon path={mdiQrcode} />}
      onClick={() => controls.openDialog('padLink', match)}
    >
      Umpire pad
    </Button>
  );
}
