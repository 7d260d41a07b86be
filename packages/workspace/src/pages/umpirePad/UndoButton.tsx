import { Button, type ButtonProps } from '@mantine/core';
import { mdiUndo } from '@mdi/js';

import { Icon } from '@/components/ui';
import { type PadState, undoRally } from '@/rules/padState';
import { removeLastRally } from '@/rules/rallyLog';
import { dispatchPadAction } from '@/store/padSync';

export function UndoButton({ pad, ...buttonProps }: { pad: PadState } & ButtonProps) {
  return (
    <Button
      variant="light"
      leftSection={<Icon path={mdiUndo} size={20} />}
      disabled={!removeLastRally(pad.games)}
      onClick={() => dispatchPadAction(pad.match.id, undoRally)}
      {...buttonProps}
    >
      Undo rally
    </Button>
  );
}
