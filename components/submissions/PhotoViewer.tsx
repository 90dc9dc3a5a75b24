import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AuthenticatedPhoto } from '@/components/submissions/AuthenticatedPhoto';
import { AppModal } from '@/components/ui/AppModal';
import type { IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { colors, radii, spacing } from '@/constants/theme';
import { useZoomGesture } from '@/hooks/submissions/useZoomGesture';

export interface LabelledPhoto {
  url: string;
  label: string;
}

interface PhotoViewerProps {
  photos: LabelledPhoto[];
  initialIndex: number;
  onClose(): void;
}

const ZOOM_STEP = 2;

function ViewerButton(props: { icon: IconName; label: string; onPress(): void }) {
  return (
    <View style={styles.button}>
      <IconButton variant="plain" color={colors.white} {...props} />
    </View>
  );
}

/** A full-screen, zoomable view of `photos`. Every gesture also has a button. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const movePhoto = (step: number) => setIndex((index + step + photos.length) % photos.length);
  const { gesture, contentStyle, onFrameLayout, zoomBy } = useZoomGesture(movePhoto);
  const { url, label } = photos[index]!;
  const hasSeveralPhotos = photos.length > 1;

  function showAdjacentPhoto(step: number): void {
    zoomBy(0);
    movePhoto(step);
  }

  return (
    <AppModal label="Photo viewer" onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.backdrop}>
        <View
          onAccessibilityEscape={onClose}
          style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
        >
          <View style={styles.bar}>
            <View style={styles.fill}>
              <Text role="heading" variant="heading" color={colors.white}>
                {label}
              </Text>
              {hasSeveralPhotos ? (
                <Text variant="small" color={colors.onDarkSecondary}>
                  {`${index + 1} of ${photos.length}`}
                </Text>
              ) : null}
            </View>
            <ViewerButton icon="close" label="Close" onPress={onClose} />
          </View>
          <GestureDetector gesture={gesture}>
            <View collapsable={false} onLayout={onFrameLayout} style={styles.frame}>
              <Animated.View style={[styles.fill, contentStyle]}>
                <AuthenticatedPhoto
                  key={url}
                  isFullScreen
                  url={url}
                  label={label}
                  contentFit="contain"
                  style={styles.fill}
                />
              </Animated.View>
            </View>
          </GestureDetector>
          <View style={styles.bar}>
            {hasSeveralPhotos ? (
              <ViewerButton
                icon="chevron-back"
                label="Previous photo"
                onPress={() => showAdjacentPhoto(-1)}
              />
            ) : null}
            <View style={styles.zoomButtons}>
              <ViewerButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
              <ViewerButton icon="add" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
            </View>
            {hasSeveralPhotos ? (
              <ViewerButton icon="chevron-forward" label="Next photo" onPress={() => showAdjacentPhoto(1)} />
            ) : null}
          </View>
        </View>
      </GestureHandlerRootView>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.black },
  fill: { flex: 1 },
  frame: { flex: 1, overflow: 'hidden' },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  zoomButtons: { flex: 1, flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  button: { borderRadius: radii.control, backgroundColor: colors.onDarkFill },
});
