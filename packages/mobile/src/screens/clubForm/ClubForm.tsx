import { applyServerErrors, type ClubResponse } from '@featherline/shared';
import { Controller, useForm, useWatch } from 'react-hook-form';

import { ClubLogo } from '@/components/clubs/ClubLogo';
import { PHOTO_FIELD_SIZE, PhotoField } from '@/components/media/PhotoField';
import { Banner, FormFooter, FormTextField, NavigationBar, Screen, ScrollContent, WriteButton } from '@/components/ui';
import { useDiscardWarning } from '@/hooks/useDiscardWarning';
import { useIsUploadingPhoto } from '@/queries/media';

type ClubFormValues = Pick<ClubResponse, 'name' | 'city' | 'logoUrl'>;

interface ClubFormProps {
  title: string;
  submitLabel: string;
  notice?: string;
  defaultValues: ClubFormValues;
  saveClub: (values: ClubFormValues) => Promise<ClubResponse>;
  onSaved: (club: ClubResponse) => void;
}

export function ClubForm({ title, submitLabel, notice, defaultValues, saveClub, onSaved }: ClubFormProps) {
  const form = useForm({ defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;
  const name = useWatch({ control: form.control, name: 'name' });
  const isUploading = useIsUploadingPhoto();
  const { allowNavigation } = useDiscardWarning(isDirty);

  const submitForm = form.handleSubmit(async (values) => {
    try {
      const club = await saveClub(values);
      allowNavigation();
      onSaved(club);
    } catch (error) {
      applyServerErrors(form, error);
    }
  });

  return (
    <Screen
      header={<NavigationBar title={title} backIcon="close" />}
      footer={
        <FormFooter errorMessage={errors.root?.message}>
          <WriteButton fill label={submitLabel} isBusy={isSubmitting} isDisabled={isUploading} onPress={submitForm} />
        </FormFooter>
      }
    >
      <ScrollContent>
        <Controller
          control={form.control}
          name="logoUrl"
          render={({ field }) => (
            <PhotoField
              label="Logo"
              shape="square"
              value={field.value}
              onChange={field.onChange}
              error={errors.logoUrl?.message}
              placeholder={<ClubLogo club={{ name, logoUrl: null }} size={PHOTO_FIELD_SIZE} />}
            />
          )}
        />
        <FormTextField
          control={form.control}
          name="name"
          label="Club name"
          autoCapitalize="words"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('city')}
        />
        <FormTextField
          control={form.control}
          name="city"
          label="City"
          autoCapitalize="words"
          textContentType="addressCity"
        />
        <Banner message={notice} />
      </ScrollContent>
    </Screen>
  );
}
