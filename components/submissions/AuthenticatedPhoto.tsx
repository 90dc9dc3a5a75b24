import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';
import { usePhotoSource } from '@/hooks/submissions/usePhotoSource';

interface AuthenticatedPhotoProps {
  /** An upload's path, relative to the API. */
  url: string;
  label: string;
  contentFit?: 'cover' | 'contain';
  /** For the viewer: light indicators on black, and a retry button after a failure. */
  isFullScreen?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A photo from the server. It shows personal data, so it is never written to the disk cache. */
export function AuthenticatedPhoto({
  url,
  label,
  contentFit = 'cover',
  isFullScreen = false,
  style,
}: AuthenticatedPhotoProps) {
  const { source, hasFailed, reportFailure, retry } = usePhotoSource(url);
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const color = isFullScreen ? colors.white : colors.secondary;

  if (hasFailed) {
    return (
      <View style={[styles.frame, !isFullScreen && styles.filled, style]}>
        <Icon name="cloud-offline-outline" size={isFullScreen ? 40 : 22} color={color} />
        <Text variant={isFullScreen ? 'body' : 'caption'} color={color} align="center">
          Photo didn’t load
        </Text>
        {isFullScreen ? <Button label="Try again" variant="secondary" size="small" onPress={retry} /> : null}
      </View>
    );
  }
  return (
    <View style={[styles.frame, !isFullScreen && styles.filled, style]}>
      {loadedUrl === url ? null : <ActivityIndicator aria-hidden color={color} />}
      {source ? (
        <Image
          accessible
          accessibilityLabel={label}
          source={source}
          cachePolicy="memory"
          contentFit={contentFit}
          allowDownscaling={!isFullScreen}
          draggable={false}
          onLoad={() => setLoadedUrl(url)}
          onError={reportFailure}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, overflow: 'hidden' },
  filled: { backgroundColor: colors.disabled },
});
