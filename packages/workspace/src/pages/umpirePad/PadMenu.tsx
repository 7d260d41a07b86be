import { useDisclosure } from '@mantine/hooks';
import { mdiBadminton, mdiFlagOutline, mdiSwapHorizontal } from '@mdi/js';

import { ActionMenu } from '@/components/ui';
import { getCurrentService, type PadState, swapEnds } from '@/rules/padState';
import { dispatchPadAction } from '@/store/padSync';

import { RetirementDialog } from './RetirementDialog';

export function PadMenu({ pad, onCorrectService }: { pad: PadState; onCorrectService: () => void }) {
  const [isDialogOpen, dialog] = useDisclosure();
  const hasServer = getCurrentService(pad) !== null;

  return (
    <>
      <ActionMenu
        label="More actions"
        actions={[
          hasServer && { label: 'Correct the server', icon: mdiBadminton, onClick: onCorrectService },
          { label: 'Swap ends', icon: mdiSwapHorizontal, onClick: () => dispatchPadAction(pad.match.id, swapEnds) },
          { label: 'Retirement or walkover', icon: mdiFlagOutline, onClick: dialog.open },
        ]}
      />
      {isDialogOpen && <RetirementDialog pad={pad} onClose={dialog.close} />}
    </>
  );
}
