import { Button } from '@/components/ui/Button';
import { useAdapters } from '@/context/AdaptersContext';
import { ignoreError } from '@/lib/errors';

export function OpenSettingsButton() {
  const { linking } = useAdapters();
  return (
    <Button label="Open Settings" size="small" onPress={() => linking.openSettings().catch(ignoreError)} />
  );
}
