import { useEffect, useState } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { useApi } from '@/context/ServicesContext';
import { useStore } from '@/context/useStore';
import { useIsOnline } from '@/hooks/useIsOnline';
import { type Permission, usePermission } from '@/hooks/usePermission';
import { createUploadQueue, type Upload, type UploadQueue } from '@/lib/photos/uploadQueue';

export interface FormPhotos {
  queue: UploadQueue;
  uploads: readonly Upload[];
  camera: Permission;
  findUpload(id: string): Upload | undefined;
}

/** The photos of one form. `storedUrls` are those of the submission that it corrects. */
export function useFormPhotos(storedUrls: readonly (string | null | undefined)[]): FormPhotos {
  const api = useApi();
  const adapters = useAdapters();
  const isOnline = useIsOnline();
  const [queue] = useState(() =>
    createUploadQueue(
      api,
      adapters,
      storedUrls.filter((url) => typeof url === 'string'),
    ),
  );
  const uploads = useStore(queue.store);

  useEffect(() => queue.abortUploads, [queue]);
  useEffect(() => {
    if (isOnline) queue.retryAfterReconnect();
  }, [isOnline, queue]);

  return {
    queue,
    uploads,
    camera: usePermission(adapters.camera),
    findUpload: (id) => uploads.find((upload) => upload.id === id),
  };
}
