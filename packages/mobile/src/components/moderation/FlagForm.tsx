import { applyServerErrors, type CreateFlagRequest, FLAG_REASON_LABELS } from '@featherline/shared';
import { useController, type UseFormReturn, useFormState } from 'react-hook-form';

import { Banner, Field, FormTextField, OptionRow, RowGroup, WriteButton } from '@/components/ui';
import { useCreateFlagMutation } from '@/queries/moderation';
import { showToast } from '@/store/toast';
import { playSuccessHaptic } from '@/utils/haptics';

export type FlagSubject = Pick<CreateFlagRequest, 'subjectType' | 'subjectId'>;
export type FlagFormValues = Required<Pick<CreateFlagRequest, 'reason' | 'note'>>;

interface FlagFormProps {
  subject: FlagSubject;
  form: UseFormReturn<FlagFormValues>;
  onSent: () => void;
}

export function FlagForm({ subject, form, onSent }: FlagFormProps) {
  const { control } = form;
  const { errors } = useFormState({ control });
  const { field: reasonField } = useController({ control, name: 'reason', rules: { required: 'Choose a reason' } });
  const createFlag = useCreateFlagMutation();

  function handleSent(): void {
    playSuccessHaptic();
    showToast('Thanks. A moderator will review it.');
    form.reset();
    onSent();
  }

  const submitForm = form.handleSubmit((values) =>
    createFlag.mutate(
      { body: { ...subject, ...values } },
      { onSuccess: handleSent, onError: (error) => applyServerErrors(form, error) },
    ),
  );

  return (
    <>
      <Field label="What’s wrong?" error={errors.reason?.message}>
        <RowGroup>
          {Object.entries(FLAG_REASON_LABELS).map(([reason, label]) => (
            <OptionRow
              key={reason}
              title={label}
              isSelected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </RowGroup>
      </Field>
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        hint="Only Featherline’s moderators see who sent this."
        multiline
      />
      <Banner tone="danger" message={errors.root?.message} />
      <WriteButton label="Send report" isBusy={createFlag.isPending} onPress={submitForm} />
    </>
  );
}
