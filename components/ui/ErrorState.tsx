import { ConnectionNeeded } from '@/components/ui/ConnectionNeeded';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { isConnectionError } from '@/lib/api/errors';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry(): void;
  isCompact?: boolean;
}

export function ErrorState({
  error,
  title = 'This could not be loaded',
  onRetry,
  isCompact,
}: ErrorStateProps) {
  const isUnreachable = isConnectionError(error);
  useAnnouncement(isUnreachable ? null : title);

  if (isUnreachable) return <ConnectionNeeded onRetry={onRetry} isCompact={isCompact} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
