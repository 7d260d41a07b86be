import { Button, type ModalProps, Stack } from '@mantine/core';
import type { ReactNode, SyntheticEvent } from 'react';
import { type FieldValues, type SubmitHandler, type UseFormReturn, useFormState } from 'react-hook-form';

import { confirmDiscard, useUnloadWarning } from '@/hooks/useDiscardWarning';

import { Dialog } from './Dialog';
import { DialogFooter } from './DialogFooter';

interface FormDialogProps<Values extends FieldValues> extends Pick<ModalProps, 'size' | 'onClose'> {
  title: string;
  form: UseFormReturn<Values>;
  submitLabel: string;
  cancelLabel?: string;
  isPending: boolean;
  isDestructive?: boolean;
  onSubmit: SubmitHandler<Values>;
  children: ReactNode;
}

/** Shows the form's `root` error, and asks before closing over unsaved edits. */
export function FormDialog<Values extends FieldValues>({
  title,
  size,
  form,
  submitLabel,
  cancelLabel = 'Cancel',
  isPending,
  isDestructive,
  onSubmit,
  onClose,
  children,
}: FormDialogProps<Values>) {
  const { isDirty, errors } = useFormState({ control: form.control });
  useUnloadWarning(isDirty);

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  function submitForm(event: SyntheticEvent) {
    // Validation clears only the errors of registered inputs, and a server error on a list would block every submit.
    form.clearErrors();
    return form.handleSubmit(onSubmit)(event);
  }

  return (
    <Dialog title={title} size={size} onClose={requestClose}>
      <form noValidate onSubmit={submitForm}>
        <Stack>
          {children}
          <DialogFooter error={errors.root?.message}>
            <Button variant="light" onClick={requestClose}>
              {cancelLabel}
            </Button>
            <Button type="submit" variant={isDestructive ? 'danger' : 'filled'} loading={isPending}>
              {submitLabel}
            </Button>
          </DialogFooter>
        </Stack>
      </form>
    </Dialog>
  );
}
