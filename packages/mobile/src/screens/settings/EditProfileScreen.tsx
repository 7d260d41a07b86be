import { applyServerErrors, type UserResponse } from '@featherline/shared';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { z } from 'zod';

import { PHOTO_FIELD_SIZE, PhotoField } from '@/components/media/PhotoField';
import { PersonalDetailFields } from '@/components/profile/PersonalDetailFields';
import {
  MAX_NAME_LENGTH,
  nameSchema,
  parsePersonalDetails,
  personalDetailsSchema,
  toPersonalDetailValues,
} from '@/components/profile/personalDetails';
import {
  Avatar,
  FormFooter,
  FormLoader,
  FormTextField,
  NavigationBar,
  Screen,
  ScrollContent,
  Text,
  WriteButton,
} from '@/components/ui';
import { useDiscardWarning } from '@/hooks/useDiscardWarning';
import { useProfileQuery, useUpdateProfileMutation } from '@/queries/account';
import { useIsUploadingPhoto } from '@/queries/media';
import { showToast } from '@/store/toast';
import { navigateBack } from '@/utils/navigation';

const TITLE = 'Edit profile';

const profileSchema = personalDetailsSchema.extend({ displayName: nameSchema, avatarUrl: z.string().nullable() });

export function EditProfileScreen() {
  return (
    <FormLoader
      title={TITLE}
      query={useProfileQuery()}
      errorTitle="Couldn’t load your profile"
      signInPrompt={{
        icon: 'person',
        title: 'Your profile',
        message: 'Sign in to change your name, photo and details.',
      }}
    >
      {(user) => <ProfileForm key={user.id} user={user} />}
    </FormLoader>
  );
}

function ProfileForm({ user }: { user: UserResponse }) {
  const form = useForm({
    defaultValues: { ...toPersonalDetailValues(user), displayName: user.displayName ?? '', avatarUrl: user.avatarUrl },
    resolver: zodResolver(profileSchema),
  });
  const updateProfile = useUpdateProfileMutation();
  const isUploading = useIsUploadingPhoto();
  const { allowNavigation } = useDiscardWarning(form.formState.isDirty || isUploading);

  function handleSaved(): void {
    showToast('Profile saved');
    allowNavigation();
    navigateBack();
  }

  const submitForm = form.handleSubmit((values) =>
    updateProfile.mutate(
      { body: { ...values, ...parsePersonalDetails(values) } },
      { onSuccess: handleSaved, onError: (error) => applyServerErrors(form, error) },
    ),
  );

  return (
    <Screen
      header={<NavigationBar title={TITLE} backIcon="close" />}
      footer={
        <FormFooter errorMessage={form.formState.errors.root?.message}>
          <WriteButton
            fill
            label="Save"
            isBusy={updateProfile.isPending}
            isDisabled={isUploading}
            onPress={submitForm}
          />
        </FormFooter>
      }
    >
      <ScrollContent>
        <Controller
          control={form.control}
          name="avatarUrl"
          render={({ field, fieldState }) => (
            <PhotoField
              label="Photo"
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              placeholder={<Avatar subject={{ name: user.displayName ?? user.email }} size={PHOTO_FIELD_SIZE} />}
            />
          )}
        />
        <FormTextField
          control={form.control}
          name="displayName"
          label="Your name"
          hint="Other players see it in draws, results and sessions."
          autoComplete="name"
          autoCapitalize="words"
          maxLength={MAX_NAME_LENGTH}
        />
        <FormProvider {...form}>
          <PersonalDetailFields />
        </FormProvider>
        <Text variant="caption" color="textMuted">
          These details are optional and fill in your entry forms. Only the organisers of tournaments you enter see your
          phone number and birth year.
        </Text>
      </ScrollContent>
    </Screen>
  );
}
