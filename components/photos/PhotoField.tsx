import { useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CameraModal } from '@/components/photos/CameraModal';
import { EmptyPhotoTile } from '@/components/photos/EmptyPhotoTile';
import type { PhotoSubject } from '@/components/photos/subjects';
import { UploadFailure } from '@/components/photos/UploadFailure';
import { UploadImage } from '@/components/photos/UploadImage';
import { UploadStatus } from '@/components/photos/UploadStatus';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { FormPhotos } from '@/hooks/forms/useFormPhotos';
import type { Photo } from '@/lib/adapters';

interface PhotoFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  /** Holds the id of the photo's upload, or an empty string. */
  name: FieldPathByValue<Values, string>;
  label: string;
  subject: PhotoSubject;
  photos: FormPhotos;
}

const FRAME_ASPECT_RATIO = 7 / 4;

/** One required camera photo. While the camera is denied, an empty field gives way to the step's notice. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  subject,
  photos: { queue, camera, findUpload },
}: PhotoFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const upload = findUpload(field.value);

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    setIsCameraOpen(await camera.requestPermission());
  }

  function replacePhoto(photo: Photo): void {
    setIsCameraOpen(false);
    if (upload) queue.removePhoto(upload.id);
    field.onChange(queue.addPhoto(photo));
  }

  if (!upload && camera.isDenied) return null;
  return (
    <Field label={label} error={fieldState.error?.message}>
      {upload ? (
        <>
          <View style={styles.frame}>
            <UploadImage upload={upload} label={subject.name} />
            <UploadStatus status={upload.status} photoName={subject.name} />
            <Touchable
              aria-label={`Retake: ${subject.name}`}
              onPress={openCamera}
              style={styles.retakeButton}
            >
              <Icon name="camera-outline" size={18} />
              <Text variant="label">Retake</Text>
            </Touchable>
          </View>
          <UploadFailure upload={upload} photoName={subject.name} queue={queue} />
        </>
      ) : (
        <EmptyPhotoTile
          icon="camera"
          title="Take a photo"
          hint={subject.hint}
          aria-label={`Take a photo: ${subject.name}`}
          onPress={openCamera}
          style={styles.emptyTile}
        />
      )}
      {isCameraOpen ? (
        <CameraModal
          subject={subject}
          onPhotoAccepted={replacePhoto}
          onClose={() => setIsCameraOpen(false)}
        />
      ) : null}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    aspectRatio: FRAME_ASPECT_RATIO,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.inset,
  },
  emptyTile: { minHeight: 150 },
  retakeButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
});
