import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/theme';
import { useBranding } from '@/context/BrandingContext';
import { useBrandColors } from '@/hooks/useBrandColors';

/** The bank's logo, or a neutral mark when it has none or the image fails to load. */
export function BankLogo({ size = 44 }: { size?: number }) {
  const { bankName, logoUrl } = useBranding();
  const brandColors = useBrandColors();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const frame = { width: size, height: size, borderRadius: size * 0.27 };

  if (!logoUrl || logoUrl === failedUrl) {
    return (
      <View style={[styles.fallback, frame, { backgroundColor: brandColors.color }]}>
        <Icon name="business" size={size / 2} color={colors.white} />
      </View>
    );
  }
  return (
    <Image
      accessible
      accessibilityLabel={`${bankName} logo`}
      source={{ uri: logoUrl }}
      contentFit="contain"
      onError={() => setFailedUrl(logoUrl)}
      style={frame}
    />
  );
}

const styles = StyleSheet.create({
  fallback: { alignItems: 'center', justifyContent: 'center' },
});
