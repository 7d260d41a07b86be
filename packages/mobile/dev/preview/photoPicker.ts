import type { PhotoPicker } from '@/services/types';

/** A file input stands in for the photo library. The server resizes the files. */
export const previewPhotoPicker: PhotoPicker = {
  pickPhotos({ maxCount }) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.multiple = maxCount > 1;

    return new Promise((resolve) => {
      input.addEventListener('cancel', () => resolve([]));
      input.addEventListener('change', () => {
        const files = Array.from(input.files ?? []).slice(0, maxCount);
        resolve(files.map((file) => ({ uri: URL.createObjectURL(file), file })));
      });
      input.click();
    });
  },
};
