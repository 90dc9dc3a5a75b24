import { base64 } from '@scure/base';

import type { FilesAdapter, Photo } from '@/lib/adapters';

function decodeDataUri(uri: string): Uint8Array<ArrayBuffer> {
  const [, content] = uri.split(';base64,');
  if (content === undefined) throw new Error(`uri must be a base64 data URI, got ${uri}`);
  return new Uint8Array(base64.decode(content));
}

/** Treats data URIs as files. Resizing changes the reported dimensions and leaves the pixels. */
export class FakeFiles implements FilesAdapter {
  clearCount = 0;

  resizePhoto: FilesAdapter['resizePhoto'] = async (photo: Photo, maxEdgePixels: number) => {
    const scale = Math.min(1, maxEdgePixels / Math.max(photo.width, photo.height));
    return {
      uri: photo.uri,
      width: Math.round(photo.width * scale),
      height: Math.round(photo.height * scale),
      byteCount: decodeDataUri(photo.uri).length,
    };
  };

  getUploadPart = async (uri: string): Promise<Blob> =>
    new Blob([decodeDataUri(uri)], { type: 'image/jpeg' });

  clearTemporaryFiles = async (): Promise<void> => {
    this.clearCount += 1;
  };
}
