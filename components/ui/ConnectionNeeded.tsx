import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface ConnectionNeededProps {
  message?: string;
  onRetry?(): void;
  isCompact?: boolean;
}

const TITLE = 'Connection needed';

export function ConnectionNeeded({
  message = 'The bank cannot be reached. Check your signal and try again.',
  onRetry,
  isCompact,
}: ConnectionNeededProps) {
  useAnnouncement(TITLE);
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={TITLE}
      message={message}
      action={onRetry && { label: 'Retry', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
