import { acceptUpload } from '@/__tests__/support/forms';
import { neverRespond, respondWithError, type Stub } from '@/__tests__/support/httpStub';
import { advanceTime, startDevice } from '@/__tests__/support/testDevice';
import { createSamplePhoto } from '@/dev/fakes/samplePhoto';
import { TARGET_BYTE_COUNT } from '@/lib/photos/compressPhoto';
import { createUploadQueue } from '@/lib/photos/uploadQueue';

async function startQueue(uploadStub: Stub, storedUrls: string[] = []) {
  const { services, adapters, http } = await startDevice({ stubs: { 'POST /uploads': uploadStub } });
  const resizePhoto = jest.fn(async (photo) => ({ ...photo, byteCount: TARGET_BYTE_COUNT }));
  adapters.files.resizePhoto = resizePhoto;
  const queue = createUploadQueue(services.api, adapters, storedUrls);

  async function addPhoto() {
    const id = queue.addPhoto(createSamplePhoto());
    await advanceTime();
    return id;
  }
  const listStatuses = () => queue.store.getState().map(({ status }) => status);
  return { queue, http, resizePhoto, addPhoto, listStatuses };
}

it('uploads one photo at a time', async () => {
  const { http, addPhoto, listStatuses } = await startQueue(neverRespond);

  await addPhoto();
  await addPhoto();

  expect(listStatuses()).toEqual(['uploading', 'waiting']);
  expect(http.getRequests('POST /uploads')).toHaveLength(1);
});

it('allows 150 KB the 40 seconds that it takes at 30 kbit/s', async () => {
  const { addPhoto, listStatuses } = await startQueue(async () => {
    await new Promise((resolve) => setTimeout(resolve, 45_000));
    return acceptUpload();
  });
  await addPhoto();

  await advanceTime(45_000);

  expect(listStatuses()).toEqual(['uploaded']);
});

it('starts the next upload after a timeout', async () => {
  const { addPhoto, listStatuses } = await startQueue(neverRespond);
  await addPhoto();
  await addPhoto();

  await advanceTime(55_001);

  expect(listStatuses()).toEqual(['failed', 'uploading']);
});

it('does not compress a photo again for a retry', async () => {
  const { queue, http, resizePhoto, addPhoto } = await startQueue(
    respondWithError(503, 'service_unavailable'),
  );
  const id = await addPhoto();
  http.stub('POST /uploads', acceptUpload);

  queue.retryUpload(id);
  await advanceTime();

  expect(queue.getUrl(id)).toMatch(/^\/uploads\//);
  expect(resizePhoto).toHaveBeenCalledTimes(1);
});

it('does not retry a refused photo after a reconnect', async () => {
  const { queue, addPhoto, listStatuses } = await startQueue(respondWithError(415, 'invalid_image'));
  await addPhoto();

  queue.retryAfterReconnect();

  expect(listStatuses()).toEqual(['failed']);
});

it('never sends a photo that was removed while it waited', async () => {
  const { queue, http, addPhoto } = await startQueue(neverRespond);
  await addPhoto();
  queue.removePhoto(await addPhoto());

  await advanceTime(55_001);

  expect(http.getRequests('POST /uploads')).toHaveLength(1);
});

it('starts with the stored photos of a correction as uploaded', async () => {
  const { queue } = await startQueue(neverRespond, ['/uploads/front']);

  expect(queue.getUrl('/uploads/front')).toBe('/uploads/front');
});
