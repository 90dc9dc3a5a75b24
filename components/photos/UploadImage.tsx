import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { AuthenticatedPhoto } from '@/components/submissions/AuthenticatedPhoto';
import type { Upload } from '@/lib/photos/uploadQueue';

/** Fills its parent with the photo, from the phone if it was taken there. */
export function UploadImage({ upload, label }: { upload: Upload; label: string }) {
  if (upload.localUri === null) {
    return <AuthenticatedPhoto url={upload.id} label={label} style={StyleSheet.absoluteFill} />;
  }
  return (
    <Image
      source={upload.localUri}
      cachePolicy="none"
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}
