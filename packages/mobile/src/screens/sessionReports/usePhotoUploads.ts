import { getErrorMessage } from '@featherline/shared';
import { useState } from 'react';

import { useUploadPhotoMutation } from '@/queries/media';
import type { PickedPhoto } from '@/services/types';
import { pickPhotos } from '@/utils/photos';

export const MAX_PHOTO_COUNT = 9;

type UploadState = { status: 'pending' } | { status: 'uploaded'; path: string } | { status: 'failed'; message: string };

export type PhotoUpload = UploadState & { photo: PickedPhoto };
export type PhotoUploads = ReturnType<typeof usePhotoUploads>;

/** The photos of a draft. Each one is uploaded as soon as it is picked, and succeeds or fails by itself. */
export function usePhotoUploads() {
  const [uploads, setUploads] = useState<PhotoUpload[]>([]);
  const uploadMutation = useUploadPhotoMutation();

  function setUploadState(photo: PickedPhoto, state: UploadState): void {
    setUploads((current) => current.map((upload) => (upload.photo === photo ? { photo, ...state } : upload)));
  }

  function failUpload(photo: PickedPhoto, message: string): void {
    setUploadState(photo, { status: 'failed', message });
  }

  async function uploadPhoto(photo: PickedPhoto): Promise<void> {
    setUploadState(photo, { status: 'pending' });
    try {
      setUploadState(photo, { status: 'uploaded', path: await uploadMutation.mutateAsync(photo) });
    } catch (error) {
      failUpload(photo, getErrorMessage(error));
    }
  }

  async function addPhotos(): Promise<void> {
    const photos = await pickPhotos({ maxCount: MAX_PHOTO_COUNT - uploads.length });
    setUploads((current) => [...current, ...photos.map<PhotoUpload>((photo) => ({ photo, status: 'pending' }))]);
    await Promise.all(photos.map(uploadPhoto));
  }

  function removePhoto(photo: PickedPhoto): void {
    setUploads((current) => current.filter((upload) => upload.photo !== photo));
  }

  return { uploads, addPhotos, uploadPhoto, failUpload, removePhoto };
}
