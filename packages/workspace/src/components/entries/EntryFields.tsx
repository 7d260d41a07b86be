import type { Discipline } from '@featherline/shared';
import { Button, Checkbox, Group, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { mdiClose, mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useController, useFieldArray, type UseFormReturn } from 'react-hook-form';

import { Banner, Icon, IconButton } from '@/components/ui';
import { bindField } from '@/utils/forms';

import { DetailFields } from './DetailFields';
import { buildPlayerValues, type EntryFormValues, MIN_PLAYER_COUNTS } from './entryForm';
import { PlayerPicker } from './PlayerPicker';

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
  // Without the details, Tab goes straight from one name to the next.
  const [showsDetails, setShowsDetails] = useState(false);

  return (
    <>
      <TeamNameField form={form} discipline={discipline} />
      {fields.map(({ id }, index) => (
        <PlayerFields
          key={id}
          form={form}
          index={index}
          showsDetails={showsDetails || hasNamesake}
          hasNamesake={hasNamesake}
          onRemove={fields.length > MIN_PLAYER_COUNTS[discipline] ? () => remove(index) : undefined}
        />
      ))}
      <Group gap={8}>
        {discipline === 'team' && <AddButton label="Add a player" onClick={() => append(buildPlayerValues())} />}
        {!showsDetails && <AddButton label="Add club and details" onClick={() => setShowsDetails(true)} />}
      </Group>
      <Banner tone="danger" message={form.formState.errors.players?.message} />
      <SimpleGrid cols={2}>
        <TextInput {...bindField(form, 'seed')} label="Seed (optional)" type="number" inputMode="numeric" />
        <Checkbox {...bindField(form, 'isPaid')} label="Entry fee paid" mt={34} />
      </SimpleGrid>
    </>
  );
}

function AddButton({ label, onClick }: { label: string; onClick: () => void }) {
  return (
    <Button variant="light" size="xs" leftSection={<Icon path={mdiPlus} size={16} />} onClick={onClick}>
      {label}
    </Button>
  );
}

interface PlayerFieldsProps extends Omit<EntryFieldsProps, 'discipline'> {
  index: number;
  showsDetails: boolean;
  onRemove?: () => void;
}

function PlayerFields({ form, index, showsDetails, hasNamesake, onRemove }: PlayerFieldsProps) {
  const { control } = form;
  const { field: nameField } = useController({ control, name: `players.${index}.name` });
  const { field: idField } = useController({ control, name: `players.${index}.playerId` });
  const errors = form.formState.errors.players?.[index];
  const label = `Player ${index + 1}`;

  return (
    <Stack role="group" aria-label={`Entrant ${index + 1}`} gap={6}>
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
      {showsDetails && !idField.value && (
        <>
          <SimpleGrid cols={{ base: 2, xs: 4 }} spacing="xs" mb="xs">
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
  );
}
