import {
  ApiError,
  type DrawSlotResponse,
  getErrorMessage,
  getMatchSide,
  type MatchResponse,
  SIDES,
} from '@featherline/shared';
import { Fieldset, Input, NativeSelect, SimpleGrid, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FormDialog } from '@/components/ui';
import { useSetLineupMutation } from '@/queries/matches';

import {
  buildLineupChanges,
  buildLineupValues,
  formatRubberName,
  LINEUP_KEYS,
  type LineupValues,
} from './lineupValues';

type LineupsByRubberId = Record<string, LineupValues>;

interface LineupsDialogProps {
  rubbers: MatchResponse[];
  /** The slots of the tie's draw, which hold each team's roster. */
  slots: DrawSlotResponse[];
  onClose: () => void;
}

export function LineupsDialog({ rubbers, slots, onClose }: LineupsDialogProps) {
  const [initialValues] = useState<LineupsByRubberId>(() =>
    Object.fromEntries(rubbers.map((rubber) => [rubber.id, buildLineupValues(rubber)])),
  );
  const form = useForm({ defaultValues: initialValues });
  const setLineup = useSetLineupMutation();

  function showError(rubberId: string, error: unknown) {
    const fields = error instanceof ApiError ? error.fields : {};
    const key = Object.values(LINEUP_KEYS).find((lineupKey) => lineupKey in fields);
    if (key) form.setError(`${rubberId}.${key}`, { message: fields[key] }, { shouldFocus: true });
    else form.setError('root', { message: getErrorMessage(error) });
  }

  async function saveLineups(values: LineupsByRubberId) {
    for (const { id: matchId, version } of rubbers) {
      const [initialLineup, lineup] = [initialValues[matchId], values[matchId]];
      const changes = initialLineup && lineup && buildLineupChanges(initialLineup, lineup);
      try {
        if (changes) await setLineup.mutateAsync({ params: { path: { matchId } }, body: { version, ...changes } });
      } catch (error) {
        return showError(matchId, error);
      }
    }
    onClose();
  }

  return (
    <FormDialog
      title="Line-ups"
      size="lg"
      form={form}
      submitLabel="Save line-ups"
      isPending={form.formState.isSubmitting}
      onSubmit={saveLineups}
      onClose={onClose}
    >
      {rubbers.map((rubber) => (
        <Fieldset key={rubber.id} variant="unstyled" legend={<strong>{formatRubberName(rubber)}</strong>}>
          <SimpleGrid cols={2} spacing={8}>
            {SIDES.map((side) => (
              <Controller
                key={side}
                control={form.control}
                name={`${rubber.id}.${LINEUP_KEYS[side]}`}
                defaultValue={buildLineupValues(rubber)[LINEUP_KEYS[side]]}
                render={({ field, fieldState }) => (
                  <RosterSelects
                    team={slots.find((slot) => slot.entryId === getMatchSide(rubber, side).entryId)}
                    playerIds={field.value}
                    error={fieldState.error?.message}
                    selectRef={field.ref}
                    onChange={field.onChange}
                  />
                )}
              />
            ))}
          </SimpleGrid>
        </Fieldset>
      ))}
    </FormDialog>
  );
}

interface RosterSelectsProps {
  team: DrawSlotResponse | undefined;
  playerIds: string[];
  error: string | undefined;
  selectRef: (element: HTMLSelectElement | null) => void;
  onChange: (playerIds: string[]) => void;
}

function RosterSelects({ team, playerIds, error, selectRef, onChange }: RosterSelectsProps) {
  const options = team?.players.map(({ id, name }) => ({ value: id, label: name })) ?? [];

  return (
    <Stack gap={4}>
      <Text size="xs" c="dimmed" truncate>
        {team?.teamName}
      </Text>
      {playerIds.map((playerId, index) => (
        <NativeSelect
          key={index}
          ref={index === 0 ? selectRef : undefined}
          aria-label={`${team?.teamName}, player ${index + 1}`}
          data={[{ value: '', label: 'Not chosen' }, ...options]}
          value={playerId}
          error={error !== undefined}
          onChange={(event) => onChange(playerIds.with(index, event.currentTarget.value))}
        />
      ))}
      {error && <Input.Error role="alert">{error}</Input.Error>}
    </Stack>
  );
}
