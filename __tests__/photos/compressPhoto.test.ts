import { FakeFiles } from '@/dev/fakes/FakeFiles';
import { compressPhoto } from '@/lib/photos/compressPhoto';

const PHOTO = { uri: 'file:///camera.jpg', width: 4000, height: 3000 };

/** `bytesPerPixel` is the scene's detail at full quality. */
function createFiles(bytesPerPixel: number) {
  const files = new FakeFiles();
  files.resizePhoto = async ({ uri }, width, quality) => {
    const height = width * 0.75;
    return { uri, width, height, byteCount: width * height * quality * bytesPerPixel };
  };
  return files;
}

it('keeps 1600 pixels when they fit the target size', async () => {
  expect(await compressPhoto(createFiles(0.1), PHOTO)).toMatchObject({ width: 1600 });
});

it('reduces a detailed photo to about 150 KB', async () => {
  const { byteCount } = await compressPhoto(createFiles(0.3), PHOTO);

  expect(byteCount).toBeGreaterThan(120_000);
  expect(byteCount).toBeLessThan(180_000);
});

it('exceeds the target size rather than the legibility floor', async () => {
  expect(await compressPhoto(createFiles(2), PHOTO)).toMatchObject({ width: 1100 });
});
