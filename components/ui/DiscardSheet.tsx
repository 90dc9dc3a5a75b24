import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { DiscardSheetState } from '@/hooks/useStepBack';

export function DiscardSheet({
  title = 'Discard this form?',
  message = 'Nothing has been sent to the bank. What you entered will be lost.',
  ...state
}: DiscardSheetState & { title?: string; message?: string }) {
  return (
    <ConfirmSheet
      {...state}
      isDestructive
      title={title}
      message={message}
      confirmLabel="Discard"
      cancelLabel="Keep editing"
    />
  );
}
