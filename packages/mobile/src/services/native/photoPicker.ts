import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '../types';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

/** The system's picker grants access to the chosen photos alone, so no library permission is requested. */
export const nativePhotoPicker: PhotoPicker = {
  async pickPhotos({ maxCount, isSquare }) {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      ...(maxCount > 1
        ? { allowsMultipleSelection: true, selectionLimit: maxCount, orderedSelection: true }
        : { allowsEditing: isSquare, aspect: [1, 1] }),
    });

    // Sequential, because each decoded bitmap takes tens of megabytes. Older Android pickers ignore `selectionLimit`.
    const photos: PickedPhoto[] = [];
    for (const asset of assets?.slice(0, maxCount) ?? []) photos.push(await resizePhoto(asset));
    return photos;
  },
};

async function resizePhoto({ uri, width, height }: ImagePickerAsset): Promise<PickedPhoto> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }

  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();

  // `expo/fetch` rejects a `{ uri }` form part; it reads a `File` through `bytes()`.
  return { uri: result.uri, file: new File(result.uri) };
}
