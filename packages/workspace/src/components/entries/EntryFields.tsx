import type { Discipline } from '@featherline/shared';
import { Button, Card, Checkbox, Group, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { mdiClose, mdiPlus } from '@mdi/js';
import { useController, useFieldArray, type UseFormReturn } from 'react-hook-form';

import { PlayerPicker } from '@/components/entries/PlayerPicker';
import { Banner, Icon, IconButton } from '@/components/ui';
import { bindField } from '@/utils/forms';

import { DetailFields } from './DetailFields';
import { buildPlayerValues, type EntryFormValues, MIN_PLAYER_COUNTS } from './entryForm';

interface EntryFieldsProps {
  form: UseFormReturn<EntryFormValues>;
  discipline: Discipline;
  /** The server has taken a typed name for a player who is already in the category. */
  hasNamesake: boolean;
}

export function TeamNameField({ form, discipline }: Omit<EntryFieldsProps, 'hasNamesake'>) {
  if (discipline !== 'team' && discipline !== '3v3') return null;
  return (
    <TextInput
      {...bindField(form, 'teamName')}
      label={discipline === 'team' ? 'Team name' : 'Team name (optional)'}
      data-autofocus
    />
  );
}

export function EntryFields({ form, discipline, hasNamesake }: EntryFieldsProps) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'players' });

  return (
    <>
      <TeamNameField form={form} discipline={discipline} />
      {fields.map(({ id }, index) => (
        <PlayerFields
          key={id}
          form={form}
          index={index}
          hasNamesake={hasNamesake}
          onRemove={fields.length > MIN_PLAYER_COUNTS[discipline] ? () => remove(index) : undefined}
        />
      ))}
      {discipline === 'team' && (
        <Button variant="light" leftSection={<Icon path={mdiPlus} />} onClick={() => append(buildPlayerValues())}>
          Add a player
        </Button>
      )}
      <Banner tone="danger" message={form.formState.errors.players?.message} />
      <SimpleGrid cols={2}>
        <TextInput {...bindField(form, 'seed')} label="Seed (optional)" type="number" inputMode="numeric" />
        <Checkbox {...bindField(form, 'isPaid')} label="Entry fee paid" mt={34} />
      </SimpleGrid>
    </>
  );
}

interface PlayerFieldsProps extends Omit<EntryFieldsProps, 'discipline'> {
  index: number;
  onRemove?: () => void;
}

function PlayerFields({ form, index, hasNamesake, onRemove }: PlayerFieldsProps) {
  const { control } = form;
  const { field: nameField } = useController({ control, name: `players.${index}.name` });
  const { field: idField } = useController({ control, name: `players.${index}.playerId` });
  const errors = form.formState.errors.players?.[index];
  const label = `Player ${index + 1}`;

  return (
    <Card role="group" aria-label={`Entrant ${index + 1}`} padding="sm">
      <Stack gap="xs">
        <Group gap={4} wrap="nowrap" align="flex-end">
          <PlayerPicker
            {...nameField}
            label={label}
            placeholder="Full name"
            flex={1}
            data-autofocus
            value={{ name: nameField.value, playerId: idField.value }}
            error={(errors?.name ?? errors?.playerId ?? errors)?.message}
            onChange={({ name, playerId }) => {
              nameField.onChange(name);
              idField.onChange(playerId);
            }}
          />
          {onRemove && <IconButton label={`Remove player ${index + 1}`} icon={mdiClose} onClick={onRemove} />}
        </Group>
        {!idField.value && (
          <>
            <SimpleGrid cols={{ base: 2, xs: 4 }} spacing="xs">
              <DetailFields bindDetail={(name) => bindField(form, `players.${index}.${name}`)} />
            </SimpleGrid>
            {hasNamesake && (
              <Checkbox
                {...bindField(form, `players.${index}.isNewPlayer`)}
                label="A different person with the same name"
              />
            )}
          </>
        )}
      </Stack>
    </Card>
  );
}
