import { getErrorMessage } from '@featherline/shared';
import { Box, Button, Group } from '@mantine/core';

import { Banner } from '@/components/ui';
import { clearSaveError, type PadState } from '@/rules/padState';
import { discardUnsentChanges, dispatchPadAction } from '@/store/padSync';
import { showToast } from '@/utils/feedback';

import { confirmRallyDiscard } from './unsentChanges';

export function SaveErrorBanner({ pad }: { pad: PadState }) {
  if (!pad.saveError || pad.saveError.isRetryable) return null;

  async function handleDiscard() {
    if (!(await confirmRallyDiscard(pad))) return;
    await discardUnsentChanges(pad.match.id).catch((error: unknown) => showToast(getErrorMessage(error), 'danger'));
  }

  const actions = (
    <Group gap="xs">
      <Button variant="default" onClick={() => dispatchPadAction(pad.match.id, clearSaveError)}>
        Try again
      </Button>
      <Button variant="default" onClick={handleDiscard}>
        Use the saved score
      </Button>
    </Group>
  );
  return (
    <Box px="sm" pt="sm">
      <Banner tone="danger" message={`Not saved. ${pad.saveError.message}`} action={actions} />
    </Box>
  );
}
