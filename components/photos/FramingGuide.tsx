import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { PhotoSubject } from '@/components/photos/subjects';
import { colors, radii, spacing } from '@/constants/theme';

interface Size {
  width: number;
  height: number;
}

/** Returns the SVG path of the largest outline of `subject` that fits the viewfinder with a margin. */
function getOutlinePath(viewfinder: Size, { aspectRatio, isOval }: PhotoSubject): string {
  const margin = 2 * (isOval ? spacing.xl * 2 : spacing.lg);
  const width = Math.min(viewfinder.width - margin, (viewfinder.height - margin) * aspectRatio);
  const height = width / aspectRatio;
  const [radiusX, radiusY] = isOval ? [width / 2, height / 2] : [radii.card, radii.card];
  const getCorner = (signX: number, signY: number) =>
    `a${radiusX} ${radiusY} 0 0 1 ${signX * radiusX} ${signY * radiusY}`;

  return [
    `M${(viewfinder.width - width) / 2 + radiusX} ${(viewfinder.height - height) / 2}`,
    `h${width - 2 * radiusX}${getCorner(1, 1)}`,
    `v${height - 2 * radiusY}${getCorner(-1, 1)}`,
    `h${2 * radiusX - width}${getCorner(-1, -1)}`,
    `v${2 * radiusY - height}${getCorner(1, -1)}z`,
  ].join('');
}

/** Dims the viewfinder outside the area that the subject should fill. */
export function FramingGuide({ subject }: { subject: PhotoSubject }) {
  const [size, setSize] = useState<Size | null>(null);
  const outline = size && getOutlinePath(size, subject);
  return (
    <View aria-hidden style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size && outline ? (
        <Svg width={size.width} height={size.height}>
          <Path d={`M0 0H${size.width}V${size.height}H0z${outline}`} fillRule="evenodd" fill={colors.scrim} />
          <Path d={outline} fill="none" stroke={colors.white} strokeWidth={2} />
        </Svg>
      ) : null}
    </View>
  );
}
