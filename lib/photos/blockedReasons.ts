import type { Upload } from '@/lib/photos/uploadQueue';

export const CAMERA_DENIED_REASON = 'Allow the camera to continue.';

/** Returns why a form with these photos cannot be submitted yet, or null when it can. */
export function getUploadBlockedReason(uploads: readonly Upload[]): string | null {
  if (uploads.some(({ status }) => status === 'failed')) return 'Retry the photo that wasn’t sent to submit.';
  const uploadedCount = uploads.filter(({ status }) => status === 'uploaded').length;
  return uploadedCount < uploads.length
    ? `Sending photos: ${uploadedCount} of ${uploads.length} done.`
    : null;
}
