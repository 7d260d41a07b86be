import type { AddStaffRequest, StaffResponse } from '@featherline/shared';
import { Button, Card, Group, Radio, Stack, TextInput } from '@mantine/core';
import { mdiAccountRemoveOutline, mdiAccountSwitchOutline } from '@mdi/js';
import { useController, useForm } from 'react-hook-form';

import { STAFF_ROLES } from '@/components/events/staffRoles';
import { ActionMenu, Banner, PagedList, RowText, Section, SplitLayout, Tag } from '@/components/ui';
import { useManagedEvent } from '@/hooks/useManagedEvent';
import {
  useAddStaffMutation,
  useChangeStaffRoleMutation,
  useRemoveStaffMutation,
  useStaffQuery,
} from '@/queries/staff';
import { requestConfirmation } from '@/utils/feedback';
import { bindField, buildSubmitCallbacks } from '@/utils/forms';

export function StaffTab() {
  const staffQuery = useStaffQuery(useManagedEvent().id);

  return (
    <SplitLayout aside={<AddStaffForm />}>
      <Section title="Who has access">
        <PagedList
          query={staffQuery}
          errorTitle="Couldn’t load the staff"
          renderItem={(member) => <StaffRow key={member.userId} member={member} />}
        />
      </Section>
    </SplitLayout>
  );
}

function StaffRow({ member: { userId, name, email, role } }: { member: StaffResponse }) {
  const eventId = useManagedEvent().id;
  const changeRole = useChangeStaffRoleMutation();
  const removeStaff = useRemoveStaffMutation();
  const title = name ?? email ?? 'Deleted account';
  const otherRole = role === 'scorer' ? 'organiser' : 'scorer';

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${title}?`,
      message: 'They lose access at once. What they have entered is kept.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeStaff.mutate({ params: { path: { eventId, userId } } });
  }

  const actions = [
    email !== null && {
      label: `Make ${STAFF_ROLES[otherRole].label.toLowerCase()}`,
      icon: mdiAccountSwitchOutline,
      onClick: () => changeRole.mutate({ params: { path: { eventId } }, body: { email, role: otherRole } }),
    },
    { label: 'Remove', icon: mdiAccountRemoveOutline, isDestructive: true, onClick: confirmRemoval },
  ];

  return (
    <Group wrap="nowrap" gap="xs">
      <RowText title={title} detail={name && email} />
      <Tag label={STAFF_ROLES[role].label} tone={role === 'owner' ? 'primary' : 'neutral'} />
      {role !== 'owner' && <ActionMenu label={`Actions for ${title}`} actions={actions} />}
    </Group>
  );
}

function AddStaffForm() {
  const eventId = useManagedEvent().id;
  const form = useForm<AddStaffRequest>({ defaultValues: { email: '', role: 'scorer' } });
  const { field: roleField } = useController({ control: form.control, name: 'role' });
  const addStaff = useAddStaffMutation();

  function submitForm(body: AddStaffRequest) {
    addStaff.mutate(
      { params: { path: { eventId } }, body },
      buildSubmitCallbacks(form, () => form.reset()),
    );
  }

  return (
    <Section title="Add someone">
      <Card component="form" noValidate onSubmit={form.handleSubmit(submitForm)}>
        <Stack>
          <TextInput
            {...bindField(form, 'email')}
            type="email"
            autoComplete="off"
            label="Email address"
            description="They see the tournament when they sign in with this address."
          />
          <Radio.Group {...roleField} label="Role">
            <Stack gap="sm" mt={6}>
              <Radio value="scorer" {...STAFF_ROLES.scorer} />
              <Radio value="organiser" {...STAFF_ROLES.organiser} />
            </Stack>
          </Radio.Group>
          <Banner tone="danger" message={form.formState.errors.root?.message} />
          <Button type="submit" loading={addStaff.isPending}>
            Add to staff
          </Button>
        </Stack>
      </Card>
    </Section>
  );
}
