import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthenticatedPhoto } from '@/components/submissions/AuthenticatedPhoto';
import { type LabelledPhoto, PhotoViewer } from '@/components/submissions/PhotoViewer';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';

interface GalleryPhoto extends LabelledPhoto {
  /** Photos with a ratio share one row at equal height. Photos without one wrap in three columns. */
  aspectRatio?: number;
}

interface PhotoGalleryProps {
  title: string;
  photos: GalleryPhoto[];
  hasCaptions?: boolean;
}

const COLUMN_ASPECT_RATIO = 1.2;

/** Titled thumbnails, each of which opens the viewer. */
export function PhotoGallery({ title, photos, hasCaptions = false }: PhotoGalleryProps) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <>
      <SectionHeader title={title} />
      <View style={styles.grid}>
        {photos.map(({ url, label, aspectRatio }, index) => (
          <Touchable
            key={label}
            aria-label={`View ${label}`}
            onPress={() => setViewerIndex(index)}
            style={[styles.cell, aspectRatio ? { flex: aspectRatio } : styles.column]}
          >
            <AuthenticatedPhoto
              url={url}
              label={label}
              style={[styles.photo, { aspectRatio: aspectRatio ?? COLUMN_ASPECT_RATIO }]}
            />
            {hasCaptions ? (
              <Text variant="caption" color={colors.secondary} align="center" maxFontSizeMultiplier={1.15}>
                {label}
              </Text>
            ) : null}
          </Touchable>
        ))}
      </View>
      {viewerIndex === null ? null : (
        <PhotoViewer photos={photos} initialIndex={viewerIndex} onClose={() => setViewerIndex(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { gap: spacing.xs, padding: spacing.xs },
  column: { width: '33.3%' },
  photo: { borderRadius: radii.tile },
});
