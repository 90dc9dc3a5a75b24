import type { FilesAdapter, Photo } from '@/lib/adapters';

export type CompressedPhoto = Photo & { byteCount: number };

export const TARGET_BYTE_COUNT = 150_000;
const MAX_BYTE_COUNT = TARGET_BYTE_COUNT * 1.2;

/** From sharpest to smallest. Below the last one, the small print of an ID card is no longer legible. */
const ENCODINGS = [
  { maxEdgePixels: 1600, quality: 0.6 },
  { maxEdgePixels: 1400, quality: 0.5 },
  { maxEdgePixels: 1280, quality: 0.4 },
] as const;
const MIN_ENCODING = { maxEdgePixels: 1100, quality: 0.35 };

/** Returns the sharpest copy of about `TARGET_BYTE_COUNT` bytes, or else the smallest legible one. */
export async function compressPhoto(files: FilesAdapter, photo: Photo): Promise<CompressedPhoto> {
  for (const { maxEdgePixels, quality } of ENCODINGS) {
    const copy = await files.resizePhoto(photo, maxEdgePixels, quality);
    if (copy.byteCount <= MAX_BYTE_COUNT) return copy;
  }
  return files.resizePhoto(photo, MIN_ENCODING.maxEdgePixels, MIN_ENCODING.quality);
}
