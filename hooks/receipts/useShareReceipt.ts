import { useMutation } from '@tanstack/react-query';
import { type RefObject, useRef } from 'react';
import type { View } from 'react-native';

import { useAdapters } from '@/context/AdaptersContext';

export interface ReceiptShare {
  /** Attach it to the receipt card that is to be shared. */
  receiptRef: RefObject<View | null>;
  shareReceipt(): void;
  isSharing: boolean;
  error: Error | null;
}

/** Renders the receipt card to a PNG file and opens the system's share sheet with it. */
export function useShareReceipt(): ReceiptShare {
  const { viewCapture, sharing } = useAdapters();
  const receiptRef = useRef<View>(null);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      if (!receiptRef.current) throw new Error('receiptRef is not attached to a view');
      await sharing.sharePng(await viewCapture.capturePng(receiptRef.current), 'Share receipt');
    },
  });

  return { receiptRef, shareReceipt: () => mutate(), isSharing: isPending, error };
}
