import { fetchClient } from '@featherline/shared';
import { useIsMutating, useMutation } from '@tanstack/react-query';

import type { PickedPhoto } from '@/services/types';

const UPLOAD_MUTATION_KEY = ['post', '/media'];

async function uploadPhoto(photo: PickedPhoto): Promise<string> {
  const formData = new FormData();
  formData.append('file', photo.file);

  // The generated type declares a binary part as a string, so the serializer supplies the real body.
  const { data } = await fetchClient.POST('/media', { body: { file: photo.uri }, bodySerializer: () => formData });
  if (!data) throw new Error('POST /media returned no body');
  return data.url;
}

/** Resolves with the photo's server path, which is what other requests take. */
export function useUploadPhotoMutation() {
  return useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: uploadPhoto,
    meta: { hasInlineError: true, skipInvalidation: true },
  });
}

export function useIsUploadingPhoto(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}
