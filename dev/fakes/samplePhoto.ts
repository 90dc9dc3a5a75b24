import type { Photo } from '@/lib/adapters';

const JPEG_BASE64 =
  '/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAFA3PEY8MlBGQUZaVVBfeMiCeG5uePWvuZHI////////////////////////////////////////////////////2wBDAVVaWnhpeOuCguv/////////////////////////////////////////////////////////////////////////wAARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAP/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAAH/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwCwCKAAAAAAAAAAAAAAAAAAAAAA/9k=';

let photoCount = 0;

/** Returns a valid 64x48 JPEG. The media type parameter makes each URI distinct, as file URIs are. */
export function createSamplePhoto(): Photo {
  photoCount += 1;
  return { uri: `data:image/jpeg;index=${photoCount};base64,${JPEG_BASE64}`, width: 64, height: 48 };
}
