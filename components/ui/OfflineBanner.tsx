import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/hooks/useIsOnline';

/** Says "Connection needed" above a form that keeps its input. Renders nothing while online. */
export function OfflineBanner({ message }: { message: string }) {
  if (useIsOnline()) return null;
  return <Banner tone="warning" icon="cloud-offline-outline" title="Connection needed." message={message} />;
}
