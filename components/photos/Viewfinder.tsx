import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { CameraLayout } from '@/components/photos/CameraLayout';
import { FramingGuide } from '@/components/photos/FramingGuide';
import type { PhotoSubject } from '@/components/photos/subjects';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import { useAdapters } from '@/context/AdaptersContext';
import type { CameraHandle, Photo } from '@/lib/adapters';

interface ViewfinderProps {
  subject: PhotoSubject;
  onPhotoTaken(photo: Photo): void;
}

export function Viewfinder({ subject, onPhotoTaken }: ViewfinderProps) {
  const { camera, haptics } = useAdapters();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<'starting' | 'ready' | 'unavailable'>('starting');
  const capture = useMutation({ mutationFn: (handle: CameraHandle) => handle.takePhoto() });
  const isBusy = status === 'starting' || capture.isPending;

  function takePhoto(): void {
    if (!cameraRef.current) return;
    haptics.playFeedback('keyPress');
    capture.mutate(cameraRef.current, { onSuccess: onPhotoTaken });
  }

  if (status === 'unavailable') {
    return (
      <CameraLayout
        caption="The camera didn’t start. Close other apps that use it, then try again."
        controls={<Button label="Try again" variant="secondary" onPress={() => setStatus('starting')} />}
      >
        <Icon name="videocam-off-outline" size={56} color={colors.onDarkSecondary} />
      </CameraLayout>
    );
  }
  return (
    <CameraLayout
      caption={capture.isError ? 'The photo wasn’t taken. Try again.' : subject.hint}
      controls={
        <Touchable aria-label="Take photo" disabled={isBusy} onPress={takePhoto} style={styles.shutter}>
          <View style={styles.shutterCentre}>
            {isBusy ? <ActivityIndicator aria-hidden color={colors.text} /> : null}
          </View>
        </Touchable>
      }
    >
      <camera.Preview
        ref={cameraRef}
        style={StyleSheet.absoluteFill}
        onReady={() => setStatus('ready')}
        onError={() => setStatus('unavailable')}
      />
      <FramingGuide subject={subject} />
    </CameraLayout>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: 76,
    height: 76,
    alignSelf: 'center',
    padding: 4,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.white,
  },
  shutterCentre: {
    flex: 1,
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
});
