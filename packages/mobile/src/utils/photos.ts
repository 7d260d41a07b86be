import { resolveApiUrl } from '@featherline/shared';

import { getServices, reportError } from '@/services/registry';
import type { PhotoPicker, PickedPhoto } from '@/services/types';
import { showToast } from '@/store/toast';

/** Returns the address of the 400 px version of an uploaded photo's `path`. */
export function getThumbnailUrl(path: string): string {
  return resolveApiUrl(path.replace(/\.jpg$/, '.thumb.jpg'));
}

/** Opens the photo library. Returns no photos when the user cancels, or, after a message, when one is unreadable. */
export async function pickPhotos(options: Parameters<PhotoPicker['pickPhotos']>[0]): Promise<PickedPhoto[]> {
  try {
    return await getServices().photoPicker.pickPhotos(options);
  } catch (error) {
    reportError(error);
    showToast('Couldn’t open that photo. Try another one.', 'danger');
    return [];
  }
}
