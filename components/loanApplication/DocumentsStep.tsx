import { useState } from 'react';

import { StepScreen } from '@/components/forms/StepScreen';
import { CameraModal } from '@/components/photos/CameraModal';
import { EmptyPhotoTile } from '@/components/photos/EmptyPhotoTile';
import { PermissionNotice } from '@/components/photos/PermissionNotice';
import { PHOTO_SUBJECTS } from '@/components/photos/subjects';
import { listDocumentItems, UploadGrid } from '@/components/photos/UploadGrid';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import type { LoanApplication } from '@/hooks/forms/useLoanApplication';
import { useLoanDocuments } from '@/hooks/forms/useLoanDocuments';
import { MAX_DOCUMENT_COUNT } from '@/lib/forms/loanApplication';

export function DocumentsStep({ application }: { application: LoanApplication }) {
  const { stepper, photos } = application;
  const { camera } = photos;
  const documents = useLoanDocuments(application);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const documentCount = documents.ids.length;
  const openCamera = async () => setIsCameraOpen(await camera.requestPermission());

  return (
    <StepScreen stepper={stepper} blockedReason={documentCount === 0 ? 'Add a document to continue.' : null}>
      <Text color={colors.secondary}>
        Add proof of the revenue, such as the sales book, statements or invoices.
      </Text>
      {documentCount > 0 ? (
        <Field label={`Documents · ${documentCount} of ${MAX_DOCUMENT_COUNT}`}>
          <UploadGrid
            isNumbered
            photos={photos}
            items={listDocumentItems(documents.ids)}
            onRemove={documents.removeDocument}
          />
        </Field>
      ) : null}
      <Field
        error={documents.errorMessage}
        hint={documents.isFull ? 'Remove a document to add another.' : undefined}
      >
        {documents.isFull ? null : (
          <ButtonRow>
            {camera.isDenied ? null : (
              <EmptyPhotoTile icon="camera" title="Take a photo" onPress={openCamera} />
            )}
            {documents.library.isDenied ? null : (
              <EmptyPhotoTile icon="images" title="From library" onPress={documents.pickDocuments} />
            )}
          </ButtonRow>
        )}
      </Field>
      <PermissionNotice kind="camera" permission={camera} />
      <PermissionNotice kind="photoLibrary" permission={documents.library} />
      {isCameraOpen ? (
        <CameraModal
          subject={PHOTO_SUBJECTS.document}
          onPhotoAccepted={(photo) => {
            setIsCameraOpen(false);
            documents.addDocuments([photo]);
          }}
          onClose={() => setIsCameraOpen(false)}
        />
      ) : null}
    </StepScreen>
  );
}
