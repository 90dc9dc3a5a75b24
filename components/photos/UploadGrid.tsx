import { StyleSheet, View } from 'react-native';

import { UploadFailure } from '@/components/photos/UploadFailure';
import { UploadImage } from '@/components/photos/UploadImage';
import { UploadStatus } from '@/components/photos/UploadStatus';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { FormPhotos } from '@/hooks/forms/useFormPhotos';

interface UploadGridProps {
  photos: FormPhotos;
  items: { id: string; name: string }[];
  columnCount?: number;
  isNumbered?: boolean;
  onRemove?(id: string): void;
}

export function listDocumentItems(ids: string[]): UploadGridProps['items'] {
  return ids.map((id, index) => ({ id, name: `Document ${index + 1}` }));
}

/** Thumbnails with their upload state, followed by a retry for each one that failed. */
export function UploadGrid({
  photos,
  items,
  columnCount = 3,
  isNumbered = false,
  onRemove,
}: UploadGridProps) {
  const tiles = items.flatMap(({ id, name }) => {
    const upload = photos.findUpload(id);
    return upload ? [{ upload, name }] : [];
  });

  return (
    <>
      <View style={styles.grid}>
        {tiles.map(({ upload, name }, index) => (
          <View key={upload.id} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
            <View style={styles.tile}>
              <UploadImage upload={upload} label={name} />
              {isNumbered ? (
                <View aria-hidden style={[styles.disc, styles.number]}>
                  <Text variant="caption" color={colors.white} maxFontSizeMultiplier={1.2}>
                    {index + 1}
                  </Text>
                </View>
              ) : null}
              {onRemove ? (
                <Touchable
                  aria-label={`Remove ${name}`}
                  onPress={() => onRemove(upload.id)}
                  style={styles.remove}
                >
                  <View style={[styles.disc, styles.removeDisc]}>
                    <Icon name="close" size={16} />
                  </View>
                </Touchable>
              ) : null}
              <UploadStatus status={upload.status} photoName={name} />
            </View>
          </View>
        ))}
      </View>
      {tiles.map(({ upload, name }) => (
        <UploadFailure key={upload.id} upload={upload} photoName={name} queue={photos.queue} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: { height: 112, overflow: 'hidden', borderRadius: radii.tile, backgroundColor: colors.inset },
  disc: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  number: { position: 'absolute', top: 6, left: 6, backgroundColor: colors.text },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeDisc: { borderWidth: 1, borderColor: colors.inputBorder, backgroundColor: colors.card },
});
