import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { radii, type Tone } from '@/constants/theme';
import { useToneColors } from '@/hooks/useBrandColors';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({ icon, tone = 'brand', size = 40, isRound = false }: IconTileProps) {
  const { color, tint } = useToneColors(tone);
  const borderRadius = isRound ? radii.pill : radii.tile;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor: tint }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
