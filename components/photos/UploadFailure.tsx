import { Banner } from '@/components/ui/Banner';
import { getErrorMessage } from '@/lib/api/errorMessages';
import type { Upload, UploadQueue } from '@/lib/photos/uploadQueue';

interface UploadFailureProps {
  upload: Upload;
  photoName: string;
  queue: UploadQueue;
}

/** Why one photo was not sent, with its own retry. Renders nothing unless `upload` failed. */
export function UploadFailure({ upload, photoName, queue }: UploadFailureProps) {
  if (upload.status !== 'failed') return null;
  return (
    <Banner
      tone="danger"
      title={`${photoName} wasn’t sent.`}
      message={getErrorMessage(upload.error)}
      action={{ label: 'Retry', onPress: () => queue.retryUpload(upload.id) }}
    />
  );
}
