import { useMemo } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { createQrCodeShape } from '@/lib/receipts/qrCode';

/** About 27 mm, which gives a signed collection modules of over 0.5 mm. */
const TARGET_SIZE = 168;

/** The parent supplies the quiet zone: a white margin of at least 16 points. */
export function QrCode({ text, label }: { text: string; label: string }) {
  const { moduleCount, path } = useMemo(() => createQrCodeShape(text), [text]);
  // A whole number of pixels per module keeps the edges sharp.
  const size = moduleCount * PixelRatio.roundToNearestPixel(TARGET_SIZE / moduleCount);

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
        <Path d={path} fill={colors.black} />
      </Svg>
    </View>
  );
}
