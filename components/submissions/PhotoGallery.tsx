import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AuthenticatedPhoto } from '@/components/submissions/AuthenticatedPhoto';
import { type LabelledPhoto, PhotoViewer } from '@/components/submissions/PhotoViewer';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/constants/theme';

interface PhotoGalleryProps {
  title: string;
  photos: LabelledPhoto[];
  columnCount?: 1 | 2 | 3;
  hasCaptions?: boolean;
}

const ASPECT_RATIOS = { 1: 1.75, 2: 1.5, 3: 1.2 };

/** A titled grid of thumbnails, each of which opens the viewer. */
export function PhotoGallery({ title, photos, columnCount = 3, hasCaptions = false }: PhotoGalleryProps) {
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  return (
    <>
      <SectionHeader title={title} />
      <View style={styles.grid}>
        {photos.map(({ url, label }, index) => (
          <Touchable
            key={label}
            aria-label={`View ${label}`}
            onPress={() => setViewerIndex(index)}
            style={[styles.cell, { width: `${100 / columnCount}%` }]}
          >
            <AuthenticatedPhoto
              url={url}
              label={label}
              style={[styles.photo, { aspectRatio: ASPECT_RATIOS[columnCount] }]}
            />
            {hasCaptions ? (
              <Text variant="small" color={colors.secondary} align="center">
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
  photo: { borderRadius: radii.tile },
});
