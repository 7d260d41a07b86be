import { applyServerErrors, type SessionResponse } from '@featherline/shared';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, FormTextField, Sheet, WriteButton } from '@/components/ui';
import { buildSessionRequest, useAddGuestMutation } from '@/queries/sessions';
import { showToast } from '@/store/toast';

export function AddGuestButton({ session }: { session: SessionResponse }) {
  const [isOpen, setIsOpen] = useState(false);
  const form = useForm({ defaultValues: { name: '' } });
  const { errors, isSubmitting } = form.formState;
  const addGuest = useAddGuestMutation();

  const submitForm = form.handleSubmit(async (body) => {
    try {
      await addGuest.mutateAsync({ ...buildSessionRequest(session.id), body });
      showToast(`${body.name.trim()} added`);
      form.reset();
      setIsOpen(false);
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  return (
    <>
      <WriteButton variant="secondary" icon="addPerson" label="Add a guest" onPress={() => setIsOpen(true)} />
      <Sheet title="Add a guest" isOpen={isOpen} onClose={() => setIsOpen(false)}>
        {session.status === 'full' && (
          <Banner tone="warning" message="The session is full. Raise its capacity or remove someone first." />
        )}
        <FormTextField
          control={form.control}
          name="name"
          label="Guest’s name"
          hint="For drop-ins and latecomers. They don’t need the app."
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <Banner tone="danger" message={errors.root?.message} />
        <WriteButton label="Add to session" isBusy={isSubmitting} onPress={submitForm} />
      </Sheet>
    </>
  );
}
