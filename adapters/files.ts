import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { FilesAdapter } from '@/lib/adapters';

export const RECEIPT_DIRECTORY_NAME = 'Receipts';

// The first three are where expo-camera, expo-image-picker and expo-image-manipulator write.
const TEMPORARY_DIRECTORY_NAMES = ['Camera', 'ImagePicker', 'ImageManipulator', RECEIPT_DIRECTORY_NAME];

async function deleteCacheDirectory(name: string): Promise<void> {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

export const files: FilesAdapter = {
  async resizePhoto({ uri, width, height }, maxEdgePixels, quality) {
    const context = ImageManipulator.manipulate(uri);
    try {
      if (Math.max(width, height) > maxEdgePixels) {
        context.resize(width >= height ? { width: maxEdgePixels } : { height: maxEdgePixels });
      }
      const image = await context.renderAsync();
      const saved = await image
        .saveAsync({ format: SaveFormat.JPEG, compress: quality })
        .finally(() => image.release());
      return {
        uri: saved.uri,
        width: saved.width,
        height: saved.height,
        byteCount: new File(saved.uri).size,
      };
    } finally {
      context.release();
    }
  },
  getUploadPart: async (uri) => new File(uri),
  async clearTemporaryFiles() {
    await Promise.all([
      ...TEMPORARY_DIRECTORY_NAMES.map(deleteCacheDirectory),
      Image.clearMemoryCache(),
      Image.clearDiskCache(),
    ]);
  },
};
