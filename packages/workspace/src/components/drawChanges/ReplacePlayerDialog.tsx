import type { PlayerSummary } from '@featherline/shared';
import { Radio, Stack } from '@mantine/core';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { type PlayerChoice, PlayerPicker } from '@/components/entries/PlayerPicker';
import { FormDialog } from '@/components/ui';
import { useReplacementPreviewQuery, useReplacePlayerMutation } from '@/queries/drawChanges';
import { showToast } from '@/utils/feedback';

import { ConfirmChangeDialog } from './ConfirmChangeDialog';

interface ReplacementValues {
  playerId: string;
  replacement: PlayerChoice;
}

interface ReplacePlayerDialogProps {
  entryId: string;
  players: PlayerSummary[];
  onClose: () => void;
}

export function ReplacePlayerDialog(props: ReplacePlayerDialogProps) {
  const [submittedValues, setSubmittedValues] = useState<ReplacementValues>();
  const form = useForm<ReplacementValues>({
    defaultValues: { playerId: '', replacement: { name: '', playerId: null } },
  });
  const { control, formState } = form;
  const playerField = useController({ control, name: 'playerId', rules: { required: 'Choose a player' } }).field;
  const replacementField = useController({
    control,
    name: 'replacement',
    rules: { validate: ({ name }) => name.trim() !== '' || 'Enter a name' },
  }).field;

  if (submittedValues) {
    return <ConfirmReplacementDialog {...props} {...submittedValues} onBack={() => setSubmittedValues(undefined)} />;
  }

  return (
    <FormDialog
      title="Replace a player"
      form={form}
      submitLabel="Preview change"
      isPending={false}
      onSubmit={(values) => setSubmittedValues(values)}
      onClose={props.onClose}
    >
      <Radio.Group {...playerField} label="Who drops out?" error={formState.errors.playerId?.message}>
        <Stack my={8}>
          {props.players.map(({ id, name }) => (
            <Radio key={id} value={id} label={name} />
          ))}
        </Stack>
      </Radio.Group>
      <PlayerPicker
        {...replacementField}
        label="New player"
        placeholder="Full name"
        error={formState.errors.replacement?.message}
      />
    </FormDialog>
  );
}

type ConfirmReplacementDialogProps = ReplacePlayerDialogProps & ReplacementValues & { onBack: () => void };

function ConfirmReplacementDialog({
  entryId,
  players,
  playerId,
  replacement,
  onBack,
  onClose,
}: ConfirmReplacementDialogProps) {
  const body = {
    playerId,
    replacement: replacement.playerId ? { playerId: replacement.playerId } : { name: replacement.name },
  };
  const previewQuery = useReplacementPreviewQuery(entryId, body);
  const replacePlayer = useReplacePlayerMutation();

  function handleSuccess() {
    showToast(previewQuery.data?.requiresAcceptance ? `Invite sent to ${replacement.name}` : 'Player replaced');
    onClose();
  }

  return (
    <ConfirmChangeDialog
      title={`Replace ${players.find(({ id }) => id === playerId)?.name ?? 'this player'}?`}
      description={`${replacement.name} plays the remaining matches. Those already played keep their players.`}
      confirmLabel="Replace"
      cancelLabel="Back"
      previewQuery={previewQuery}
      mutation={replacePlayer}
      onConfirm={() => replacePlayer.mutate({ params: { path: { entryId } }, body }, { onSuccess: handleSuccess })}
      onClose={onBack}
    />
  );
}
