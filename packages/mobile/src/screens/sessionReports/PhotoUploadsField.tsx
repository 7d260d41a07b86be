import { Image } from 'expo-image';
import { ActivityIndicator, View } from 'react-native';

import { Field, Icon, ScalePressable, Text } from '@/components/ui';
import { createStyles, radii, spacing, useColors } from '@/constants/theme';
import { useIsTablet } from '@/hooks/useIsTablet';
import { useWriteGuard } from '@/hooks/useWriteGuard';

import { PhotoGrid } from './PhotoGrid';
import { MAX_PHOTO_COUNT, type PhotoUpload, type PhotoUploads } from './usePhotoUploads';

const STATUS_LABELS = { pending: 'uploading', uploaded: 'uploaded', failed: 'upload failed' };

export function PhotoUploadsField({ uploads, addPhotos, uploadPhoto, removePhoto }: PhotoUploads) {
  const styles = useStyles();
  const { guardWrite } = useWriteGuard();
  const columnCount = useIsTablet() ? 5 : 3;

  return (
    <Field
      label="Photos"
      hint={uploads.length > 0 ? `${uploads.length} of ${MAX_PHOTO_COUNT}` : `Up to ${MAX_PHOTO_COUNT}`}
    >
      <PhotoGrid columnCount={columnCount}>
        {uploads.map((upload, index) => (
          <UploadTile
            key={upload.photo.uri}
            upload={upload}
            photoNumber={index + 1}
            onRetry={() => uploadPhoto(upload.photo)}
            onRemove={() => removePhoto(upload.photo)}
          />
        ))}
        {uploads.length < MAX_PHOTO_COUNT && (
          <ScalePressable aria-label="Add photos" onPress={() => guardWrite(addPhotos)} style={styles.layer}>
            <Icon name="addPhoto" size={28} color="primary" />
            <Text aria-hidden variant="label" color="primary" align="center" maxFontSizeMultiplier={1.2}>
              Add photos
            </Text>
          </ScalePressable>
        )}
      </PhotoGrid>
    </Field>
  );
}

interface UploadTileProps {
  upload: PhotoUpload;
  photoNumber: number;
  onRetry: () => void;
  onRemove: () => void;
}

function UploadTile({ upload: { photo, status }, photoNumber, onRetry, onRemove }: UploadTileProps) {
  const styles = useStyles();
  const colors = useColors();
  const { guardWrite } = useWriteGuard();

  return (
    <>
      <Image
        accessible
        accessibilityLabel={`Photo ${photoNumber}, ${STATUS_LABELS[status]}`}
        source={photo.uri}
        style={styles.layer}
      />
      {status === 'pending' && (
        <ActivityIndicator aria-hidden color={colors.onBrand} style={[styles.layer, styles.scrim]} />
      )}
      {status === 'failed' && (
        <ScalePressable
          aria-label={`Retry photo ${photoNumber}`}
          onPress={() => guardWrite(onRetry)}
          style={[styles.layer, styles.scrim]}
        >
          <Icon name="retry" size={26} color="onBrand" />
          <Text aria-hidden variant="label" color="onBrand" maxFontSizeMultiplier={1.2}>
            Retry
          </Text>
        </ScalePressable>
      )}
      {status === 'uploaded' && (
        <View style={[styles.badge, styles.uploadedBadge]}>
          <Icon name="check" size={12} color="onPrimary" />
        </View>
      )}
      <ScalePressable aria-label={`Remove photo ${photoNumber}`} onPress={() => onRemove()} style={styles.removeButton}>
        <View style={[styles.badge, styles.scrim]}>
          <Icon name="close" size={16} color="onBrand" />
        </View>
      </ScalePressable>
    </>
  );
}

const useStyles = createStyles((colors) => ({
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  scrim: { backgroundColor: colors.scrim },
  badge: { padding: spacing.xs, borderRadius: radii.pill },
  uploadedBadge: { position: 'absolute', bottom: 6, left: 6, backgroundColor: colors.primary },
  removeButton: { position: 'absolute', top: 0, right: 0, padding: 6, paddingLeft: 14, paddingBottom: 14 },
}));
