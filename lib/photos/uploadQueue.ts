import { Mutex } from 'async-mutex';

import type { Adapters, Photo } from '@/lib/adapters';
import type { ApiClient } from '@/lib/api/client';
import { isConnectionError } from '@/lib/api/errors';
import { uploadPhoto } from '@/lib/api/uploads';
import { type CompressedPhoto, compressPhoto } from '@/lib/photos/compressPhoto';
import { createStore, type ReadonlyStore } from '@/lib/store';

export interface Upload {
  id: string;
  status: 'waiting' | 'uploading' | 'uploaded' | 'failed';
  /** Null for a photo of an earlier submission, which exists only on the server. */
  localUri: string | null;
  url: string | null;
  error: unknown;
}

export interface UploadQueue {
  store: ReadonlyStore<readonly Upload[]>;
  /** Returns the upload's id, which a form holds in place of the photo. */
  addPhoto(photo: Photo): string;
  removePhoto(id: string): void;
  retryUpload(id: string): void;
  retryAfterReconnect(): void;
  abortUploads(): void;
  /** Throws unless the upload is complete. */
  getUrl(id: string): string;
}

interface LocalPhoto {
  original: Photo;
  /** Kept so that a retry sends the same bytes under the same id. */
  compressed?: CompressedPhoto;
  controller: AbortController;
}

/**
 * Compresses and uploads the photos of one form, one at a time: on a slow link, parallel uploads
 * would all time out together. Each of `storedUrls` starts as uploaded, with its URL as its id.
 */
export function createUploadQueue(
  api: ApiClient,
  { files, crypto }: Pick<Adapters, 'files' | 'crypto'>,
  storedUrls: readonly string[] = [],
): UploadQueue {
  const store = createStore<readonly Upload[]>(
    storedUrls.map((url) => ({ id: url, status: 'uploaded', localUri: null, url, error: null })),
  );
  const localPhotos = new Map<string, LocalPhoto>();
  const mutex = new Mutex();

  const findUpload = (id: string) => store.getState().find((upload) => upload.id === id);

  function updateUpload(id: string, changes: Partial<Upload>): void {
    store.setState(store.getState().map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)));
  }

  async function sendPhoto(id: string): Promise<void> {
    const photo = localPhotos.get(id);
    if (!photo || photo.controller.signal.aborted) return;
    updateUpload(id, { status: 'uploading' });
    try {
      photo.compressed ??= await compressPhoto(files, photo.original);
      const { uri, byteCount } = photo.compressed;
      updateUpload(id, { localUri: uri });
      const file = await files.getUploadPart(uri);
      const { url } = await uploadPhoto(api, { id, file, byteCount }, photo.controller.signal);
      updateUpload(id, { status: 'uploaded', url });
    } catch (error) {
      updateUpload(id, { status: 'failed', error });
    }
  }

  function scheduleUpload(id: string): void {
    void mutex.runExclusive(() => sendPhoto(id));
  }

  function retryUpload(id: string): void {
    if (findUpload(id)?.status !== 'failed') return;
    updateUpload(id, { status: 'waiting', error: null });
    scheduleUpload(id);
  }

  return {
    store,
    retryUpload,

    addPhoto(photo) {
      const id = crypto.createUuid();
      localPhotos.set(id, { original: photo, controller: new AbortController() });
      store.setState([
        ...store.getState(),
        { id, status: 'waiting', localUri: photo.uri, url: null, error: null },
      ]);
      scheduleUpload(id);
      return id;
    },

    removePhoto(id) {
      localPhotos.get(id)?.controller.abort();
      localPhotos.delete(id);
      store.setState(store.getState().filter((upload) => upload.id !== id));
    },

    retryAfterReconnect() {
      const interrupted = store.getState().filter(({ error }) => isConnectionError(error));
      interrupted.forEach(({ id }) => retryUpload(id));
    },

    abortUploads() {
      localPhotos.forEach(({ controller }) => controller.abort());
    },

    getUrl(id) {
      const upload = findUpload(id);
      if (!upload?.url) throw new Error(`upload ${id} must be complete, got status=${upload?.status}`);
      return upload.url;
    },
  };
}
