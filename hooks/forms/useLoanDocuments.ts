import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';

import { useAdapters } from '@/context/AdaptersContext';
import type { LoanApplication } from '@/hooks/forms/useLoanApplication';
import { type Permission, usePermission } from '@/hooks/usePermission';
import type { Photo } from '@/lib/adapters';
import { MAX_DOCUMENT_COUNT } from '@/lib/forms/loanApplication';

interface LoanDocuments {
  ids: string[];
  isFull: boolean;
  errorMessage: string | undefined;
  library: Permission;
  addDocuments(photos: Photo[]): void;
  pickDocuments(): void;
  removeDocument(id: string): void;
}

export function useLoanDocuments({ form, photos: { queue } }: LoanApplication): LoanDocuments {
  const { photoLibrary } = useAdapters();
  const library = usePermission(photoLibrary);
  const { field, fieldState } = useController({ control: form.control, name: 'documents' });
  const freeSlotCount = MAX_DOCUMENT_COUNT - field.value.length;

  function addDocuments(photos: Photo[]): void {
    field.onChange([...form.getValues('documents'), ...photos.map(queue.addPhoto)]);
  }

  const picker = useMutation({
    mutationFn: async () =>
      (await library.requestPermission()) ? photoLibrary.pickPhotos(freeSlotCount) : [],
    onSuccess: addDocuments,
  });

  return {
    ids: field.value,
    isFull: freeSlotCount <= 0,
    errorMessage: picker.isError
      ? 'Those photos couldn’t be opened. Try again, or take a photo.'
      : fieldState.error?.message,
    library,
    addDocuments,
    pickDocuments() {
      if (!picker.isPending) picker.mutate();
    },
    removeDocument(id) {
      queue.removePhoto(id);
      field.onChange(field.value.filter((documentId) => documentId !== id));
    },
  };
}
