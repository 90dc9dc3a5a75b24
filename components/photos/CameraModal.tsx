import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CameraLayout } from '@/components/photos/CameraLayout';
import type { PhotoSubject } from '@/components/photos/subjects';
import { Viewfinder } from '@/components/photos/Viewfinder';
import { AppModal } from '@/components/ui/AppModal';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { Photo } from '@/lib/adapters';

interface CameraModalProps {
  subject: PhotoSubject;
  onPhotoAccepted(photo: Photo): void;
  onClose(): void;
}

interface PreviewButtonProps {
  label: string;
  isPrimary?: boolean;
  onPress(): void;
}

/** `Button`'s ink fill would vanish on the camera's dark background. */
function PreviewButton({ label, isPrimary = false, onPress }: PreviewButtonProps) {
  return (
    <Touchable onPress={() => onPress()} style={[styles.button, isPrimary && styles.primaryButton]}>
      <Text variant="heading" align="center" color={isPrimary ? colors.text : colors.white}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The full-screen camera: take a photo, check it, then use or retake it. Mount it to open it. */
export function CameraModal({ subject, onPhotoAccepted, onClose }: CameraModalProps) {
  const insets = useSafeAreaInsets();
  const [photo, setPhoto] = useState<Photo | null>(null);
  const retakePhoto = () => setPhoto(null);

  return (
    <AppModal
      label={subject.name}
      onRequestClose={photo ? retakePhoto : onClose}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton
          variant="plain"
          icon="close"
          label="Close camera"
          color={colors.white}
          onPress={onClose}
        />
        <Text role="heading" variant="heading" color={colors.white} style={styles.title}>
          {subject.name}
        </Text>
      </View>
      {photo ? (
        <CameraLayout
          caption="Is it sharp, with no glare?"
          controls={
            <ButtonRow weights={[2, 3]}>
              <PreviewButton label="Retake" onPress={retakePhoto} />
              <PreviewButton isPrimary label="Use photo" onPress={() => onPhotoAccepted(photo)} />
            </ButtonRow>
          }
        >
          <Image
            source={photo.uri}
            cachePolicy="none"
            contentFit="contain"
            accessibilityLabel={`Preview: ${subject.name}`}
            style={StyleSheet.absoluteFill}
          />
        </CameraLayout>
      ) : (
        <Viewfinder subject={subject} onPhotoTaken={setPhoto} />
      )}
    </AppModal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.text },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.sm },
  title: { flex: 1 },
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.onDarkFill,
  },
  primaryButton: { backgroundColor: colors.white },
});
