import {
  type CategoryResponse,
  type DrawResponse,
  type EntryResponse,
  formatPlayerNames,
  joinDetails,
} from '@featherline/shared';
import { Button, NativeSelect, Radio, Stack } from '@mantine/core';
import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { formatSlotName, getSlotKey, getSlotReference, listSlots, type LocatedSlot } from '@/components/draws/slots';
import { AddEntryDialog } from '@/components/entries/AddEntryDialog';
import { FormDialog, Icon, QueryState, RowListSkeleton } from '@/components/ui';
import { usePromoteReserveMutation, usePromotionPreviewQuery, useReservesQuery } from '@/queries/drawChanges';
import { useManagedDrawsQuery } from '@/queries/draws';

import { ConfirmChangeDialog } from './ConfirmChangeDialog';

interface PromoteReserveDialogProps {
  category: CategoryResponse;
  initialReserveId?: string;
  initialSlot?: LocatedSlot;
  onClose: () => void;
}

export function PromoteReserveDialog({
  category,
  initialReserveId = '',
  initialSlot,
  onClose,
}: PromoteReserveDialogProps) {
  const reservesQuery = useReservesQuery(category.id);
  const drawsQuery = useManagedDrawsQuery(category);
  const [step, setStep] = useState<'select' | 'add' | 'confirm'>('select');
  const form = useForm({
    defaultValues: { reserveId: initialReserveId, slotKey: initialSlot ? getSlotKey(initialSlot) : '' },
  });
  const { control, formState } = form;
  const reserveField = useController({ control, name: 'reserveId', rules: { required: 'Choose a reserve' } }).field;
  const slotField = useController({ control, name: 'slotKey', rules: { required: 'Choose a position' } }).field;

  const reserve = reservesQuery.data?.items.find(({ id }) => id === reserveField.value);
  const slot = drawsQuery.data?.items.flatMap(listSlots).find((candidate) => getSlotKey(candidate) === slotField.value);
  const returnToSelection = () => setStep('select');

  if (step === 'add') return <AddEntryDialog initialCategory={category} onClose={returnToSelection} />;
  if (step === 'confirm' && reserve && slot) {
    return <ConfirmPromotionDialog reserve={reserve} slot={slot} onBack={returnToSelection} onSuccess={onClose} />;
  }

  const skeleton = <RowListSkeleton rowCount={1} />;
  return (
    <FormDialog
      title="Bring in a reserve"
      form={form}
      submitLabel="Preview change"
      isPending={false}
      onSubmit={() => setStep('confirm')}
      onClose={onClose}
    >
      <QueryState query={reservesQuery} skeleton={skeleton} errorTitle="Couldn’t load the reserves">
        {({ items: reserves }) => (
          <Radio.Group
            {...reserveField}
            label="Reserve"
            description={reserves.length === 0 && `${category.name} has no reserves yet.`}
            error={formState.errors.reserveId?.message}
          >
            <Stack my={8}>
              {reserves.map((entry) => (
                <Radio
                  key={entry.id}
                  value={entry.id}
                  label={formatReserveName(entry)}
                  disabled={entry.status === 'pending_partner'}
                />
              ))}
            </Stack>
          </Radio.Group>
        )}
      </QueryState>
      <Button variant="light" leftSection={<Icon path={mdiPlus} />} onClick={() => setStep('add')}>
        Add a reserve
      </Button>
      <QueryState query={drawsQuery} skeleton={skeleton} errorTitle="Couldn’t load the draw">
        {({ items: draws }) => (
          <NativeSelect
            {...slotField}
            label="In place of"
            data={[{ value: '', label: 'Choose a position' }, ...draws.flatMap(buildSlotOptions)]}
            error={formState.errors.slotKey?.message}
          />
        )}
      </QueryState>
    </FormDialog>
  );
}

interface ConfirmPromotionDialogProps {
  reserve: EntryResponse;
  slot: LocatedSlot;
  onBack: () => void;
  onSuccess: () => void;
}

function ConfirmPromotionDialog({ reserve, slot, onBack, onSuccess }: ConfirmPromotionDialogProps) {
  const body = { slot: getSlotReference(slot) };
  const previewQuery = usePromotionPreviewQuery(reserve.id, body.slot);
  const promoteReserve = usePromoteReserveMutation();
  const target = slot.isBye ? 'a bye' : `${formatSlotName(slot)}, whose entry is withdrawn`;

  return (
    <ConfirmChangeDialog
      title={`Bring in ${formatReserveName(reserve)}?`}
      description={`They take the place of ${target}. This can’t be undone.`}
      confirmLabel="Bring in"
      cancelLabel="Back"
      previewQuery={previewQuery}
      mutation={promoteReserve}
      onConfirm={() => promoteReserve.mutate({ params: { path: { entryId: reserve.id } }, body }, { onSuccess })}
      onClose={onBack}
    />
  );
}

function formatReserveName({ teamName, members, status }: EntryResponse): string {
  const name = teamName ?? formatPlayerNames(members.map(({ player }) => player));
  return joinDetails(name, status === 'pending_partner' && 'Waiting for an invite to be accepted');
}

/** A reserve cannot take a qualifier's slot, which has a `placeholder`. */
function buildSlotOptions(draw: DrawResponse) {
  return listSlots(draw)
    .filter((slot) => slot.placeholder === null)
    .map((slot) => ({
      value: getSlotKey(slot),
      label: joinDetails(
        formatSlotName(slot),
        slot.isWithdrawn && 'withdrawn',
        `${draw.name}, position ${slot.position}`,
      ),
    }));
}
