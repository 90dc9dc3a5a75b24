import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { getErrorMessage } from '@/lib/api/errorMessages';
import { hasErrorCode, isConnectionError } from '@/lib/api/errors';

interface ErrorStateProps {
  error: unknown;
  title?: string;
  onRetry(): void;
  isCompact?: boolean;
}

const CONNECTION_NEEDED = {
  icon: 'cloud-offline-outline',
  tone: 'warning',
  title: 'Connection needed',
  message: 'The bank cannot be reached. Check your signal and try again.',
} as const;

export function ErrorState({
  error,
  title = 'This could not be loaded',
  onRetry,
  isCompact,
}: ErrorStateProps) {
  const description = isConnectionError(error)
    ? CONNECTION_NEEDED
    : ({ icon: 'alert-circle-outline', tone: 'danger', title, message: getErrorMessage(error) } as const);
  useAnnouncement(description.title);

  const isPermanent = hasErrorCode(error, 'forbidden') || hasErrorCode(error, 'not_found');
  const action = isPermanent ? undefined : { label: 'Retry', onPress: onRetry };
  return <EmptyState {...description} action={action} isCompact={isCompact} />;
}
