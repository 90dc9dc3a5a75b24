import type { ApiClient } from '@/lib/api/client';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/transport';

const MIN_BITS_PER_SECOND = 30_000;

interface PhotoUpload {
  id: string;
  file: Blob;
  byteCount: number;
}

/** The time that `byteCount` bytes take on the slowest supported link, plus the usual wait for an answer. */
function getUploadTimeoutMs(byteCount: number): number {
  return Math.ceil((byteCount * 8 * 1000) / MIN_BITS_PER_SECOND) + REQUEST_TIMEOUT_MS;
}

export function uploadPhoto(api: ApiClient, { id, file, byteCount }: PhotoUpload, signal: AbortSignal) {
  const formData = new FormData();
  formData.append('id', id);
  formData.append('file', file);
  // The generated type describes the file as a string; `bodySerializer` supplies the real body.
  const options = { body: { id, file: '' }, bodySerializer: () => formData };
  return api.request((http) => http.POST('/uploads', options), {
    timeoutMs: getUploadTimeoutMs(byteCount),
    signal,
  });
}
