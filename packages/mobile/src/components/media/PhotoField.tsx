import { getErrorMessage } from '@featherline/shared';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button, Field, type FieldProps, Row, WriteButton } from '@/components/ui';
import { createStyles, radii, useColors } from '@/constants/theme';
import { useUploadPhotoMutation } from '@/queries/media';
import type { PickedPhoto } from '@/services/types';
import { getThumbnailUrl, pickPhotos } from '@/utils/photos';

export const PHOTO_FIELD_SIZE = 80;

interface PhotoFieldProps extends FieldProps {
  /** The server path of the uploaded photo. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** Shown at `PHOTO_FIELD_SIZE` while there is no photo. */
  placeholder: ReactNode;
  shape?: 'circle' | 'square';
}

/** Picks one square picture and uploads it at once. Disable the form's submit button with `useIsUploadingPhoto`. */
export function PhotoField({ value, onChange, placeholder, shape = 'circle', error, ...fieldProps }: PhotoFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const upload = useUploadPhotoMutation();
  const localUri = upload.isError ? undefined : upload.variables?.uri;
  const source = localUri ?? (value && getThumbnailUrl(value));

  function uploadPhoto(photo: PickedPhoto): void {
    upload.mutate(photo, { onSuccess: (path) => onChange(path) });
  }

  async function choosePhoto(): Promise<void> {
    const [photo] = await pickPhotos({ maxCount: 1, isSquare: true });
    if (photo) uploadPhoto(photo);
  }

  function removePhoto(): void {
    upload.reset();
    onChange(null);
  }

  return (
    <Field {...fieldProps} error={upload.isError ? `Upload failed. ${getErrorMessage(upload.error)}` : error}>
      <Row gap="lg">
        <View style={[styles.frame, styles[shape]]}>
          {source ? <Image accessibilityLabel={fieldProps.label} source={source} style={styles.frame} /> : placeholder}
          {upload.isPending && <ActivityIndicator aria-label="Uploading" color={colors.onBrand} style={styles.scrim} />}
        </View>

        <Row wrap fill>
          {upload.isError && (
            <WriteButton isCompact icon="retry" label="Retry" onPress={() => uploadPhoto(upload.variables)} />
          )}
          <WriteButton
            isCompact
            variant="secondary"
            icon="addPhoto"
            label={value ? 'Change photo' : 'Choose photo'}
            isDisabled={upload.isPending}
            onPress={choosePhoto}
          />
          {!!value && (
            <Button isCompact variant="secondary" label="Remove" isDisabled={upload.isPending} onPress={removePhoto} />
          )}
        </Row>
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { overflow: 'hidden', width: PHOTO_FIELD_SIZE, height: PHOTO_FIELD_SIZE },
  circle: { borderRadius: radii.pill },
  square: { borderRadius: radii.card },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
}));
