import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';

import { files } from '@/adapters/files';
import { viewCapture } from '@/adapters/viewCapture';

jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

function createCacheFile(directoryName, content = 'photo') {
  new Directory(Paths.cache, directoryName).create({ idempotent: true });
  const file = new File(Paths.cache, directoryName, 'photo.jpg');
  file.create({ overwrite: true });
  file.write(content);
  return file;
}

function mockManipulator() {
  const { uri } = createCacheFile('ImageManipulator', '12345');
  const image = { saveAsync: jest.fn(async () => ({ uri, width: 1600, height: 1200 })), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { uri, image, context };
}

describe('resizePhoto', () => {
  const PHOTO = { uri: 'file:///original.heic', width: 4000, height: 3000 };

  it.each([
    [4000, 3000, [[{ width: 1600 }]]],
    [3000, 4000, [[{ height: 1600 }]]],
    [800, 600, []],
  ])('limits only the longer edge of a %ix%i photo', async (width, height, expectedCalls) => {
    const { context } = mockManipulator();

    await files.resizePhoto({ ...PHOTO, width, height }, 1600, 0.7);

    expect(context.resize.mock.calls).toEqual(expectedCalls);
  });

  it('saves a JPEG at the given quality', async () => {
    const { image } = mockManipulator();

    await files.resizePhoto(PHOTO, 1600, 0.7);

    expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  });

  it('returns the saved file with its size', async () => {
    const { uri } = mockManipulator();

    await expect(files.resizePhoto(PHOTO, 1600, 0.7)).resolves.toEqual({
      uri,
      width: 1600,
      height: 1200,
      byteCount: 5,
    });
  });

  it('releases the native images when saving fails', async () => {
    const { image, context } = mockManipulator();
    image.saveAsync.mockRejectedValue(new Error('disk is full'));

    await expect(files.resizePhoto(PHOTO, 1600, 0.7)).rejects.toThrow('disk is full');

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});

it('returns an upload part with the name and bytes that expo/fetch reads', async () => {
  const part = await files.getUploadPart(createCacheFile('Camera', 'abc').uri);

  expect([part.name, [...(await part.bytes())]]).toEqual(['photo.jpg', [97, 98, 99]]);
});

it('writes a captured view to a PNG file', async () => {
  captureRef.mockResolvedValue(btoa('image'));

  const file = new File(await viewCapture.capturePng({}));

  expect([file.extension, await file.text()]).toEqual(['.png', 'image']);
});

describe('clearTemporaryFiles', () => {
  it.each(['Camera', 'ImagePicker', 'ImageManipulator'])(
    'deletes the photos in %s',
    async (directoryName) => {
      const file = createCacheFile(directoryName);

      await files.clearTemporaryFiles();

      expect(file.exists).toBe(false);
    },
  );

  it('deletes captured receipts', async () => {
    captureRef.mockResolvedValue(btoa('image'));
    const uri = await viewCapture.capturePng({});

    await files.clearTemporaryFiles();

    expect(new File(uri).exists).toBe(false);
  });

  it("keeps other libraries' cache files", async () => {
    const file = createCacheFile('Fonts');

    await files.clearTemporaryFiles();

    expect(file.exists).toBe(true);
  });

  it('clears both image caches', async () => {
    jest.clearAllMocks();

    await files.clearTemporaryFiles();

    expect(Image.clearMemoryCache).toHaveBeenCalled();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });
});
