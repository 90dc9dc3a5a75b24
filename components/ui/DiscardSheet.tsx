import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import type { DiscardSheetState } from '@/hooks/useStepBack';

export function DiscardSheet({
  title = 'Discard this form?',
  ...state
}: DiscardSheetState & { title?: string }) {
  return (
    <ConfirmSheet
      {...state}
      isDestructive
      title={title}
      message="Nothing has been sent to the bank. What you entered will be lost."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
    />
  );
}
