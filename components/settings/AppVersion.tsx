import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';

export function AppVersion() {
  const { device } = useAdapters();
  return (
    <Text variant="small" color={colors.secondary} align="center">
      FieldTeller {device.appVersion}
    </Text>
  );
}
