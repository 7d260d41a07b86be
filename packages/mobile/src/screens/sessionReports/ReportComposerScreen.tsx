import { ApiError, applyServerErrors, formatCount } from '@featherline/shared';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';

import { FormFooter, FormTextField, NavigationBar, Screen, ScrollContent, WriteButton } from '@/components/ui';
import { useDiscardWarning } from '@/hooks/useDiscardWarning';
import { useCreateSessionReportMutation } from '@/queries/sessionReports';
import { buildSessionRequest } from '@/queries/sessions';
import { playSuccessHaptic } from '@/utils/haptics';
import { navigateBack } from '@/utils/navigation';

import { PhotoUploadsField } from './PhotoUploadsField';
import { type PhotoUpload, usePhotoUploads } from './usePhotoUploads';

export function ReportComposerScreen() {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const form = useForm({ defaultValues: { text: '' } });
  const { errors, isDirty, isSubmitting } = form.formState;
  const photoUploads = usePhotoUploads();
  const createReport = useCreateSessionReportMutation();

  const { uploads } = photoUploads;
  const photoUrls = uploads.flatMap((upload) => (upload.status === 'uploaded' ? [upload.path] : []));
  const hasContent = isDirty || uploads.length > 0;
  const { allowNavigation } = useDiscardWarning(hasContent);

  /** The server deletes an upload that stays unused for a day, so a refused photo is offered for another upload. */
  function markRejectedPhotos({ fields }: ApiError): void {
    uploads.forEach(({ photo }, index) => {
      const message = fields[`photoUrls.${index}`];
      if (message) photoUploads.failUpload(photo, message);
    });
  }

  const submitForm = form.handleSubmit(async ({ text }) => {
    try {
      await createReport.mutateAsync({ ...buildSessionRequest(sessionId), body: { text, photoUrls } });
      playSuccessHaptic();
      allowNavigation();
      navigateBack();
    } catch (error) {
      if (error instanceof ApiError) markRejectedPhotos(error);
      applyServerErrors(form, error);
    }
  });

  const footer = (
    <FormFooter errorMessage={formatUploadError(uploads) ?? errors.root?.message}>
      <WriteButton
        fill
        label={uploads.some(({ status }) => status === 'pending') ? 'Uploading photos…' : 'Post report'}
        isDisabled={!hasContent || photoUrls.length < uploads.length}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </FormFooter>
  );

  return (
    <Screen header={<NavigationBar title="New report" backIcon="close" />} footer={footer}>
      <ScrollContent>
        <FormTextField
          control={form.control}
          name="text"
          label="How did it go?"
          hint="Anyone who opens the session can see your report."
          placeholder="Close games, new faces, notes for next week"
          multiline
        />
        <PhotoUploadsField {...photoUploads} />
      </ScrollContent>
    </Screen>
  );
}

function formatUploadError(uploads: PhotoUpload[]): string | undefined {
  const failedUploads = uploads.filter((upload) => upload.status === 'failed');
  const [firstFailure] = failedUploads;
  return firstFailure && `${formatCount(failedUploads.length, 'photo')} didn’t upload. ${firstFailure.message}`;
}
