import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { colors } from '@/constants/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = colors.text }: IconProps) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}
