import { useMemo } from 'react';

import { colors, opacities, type Tone } from '@/constants/theme';
import { useBranding } from '@/context/BrandingContext';
import { applyOpacity, darkenColor, ensureContrast, isHexColor } from '@/lib/colors';

export interface ToneColors {
  color: string;
  tint: string;
}

export interface BrandColors extends ToneColors {
  gradient: [string, string];
}

const GRADIENT_DARKENING = 0.35;

/** The bank's colour, legible as text on every surface of the app and under white text. */
export function useBrandColors(): BrandColors {
  const { primaryColor } = useBranding();
  return useMemo(() => {
    const color = isHexColor(primaryColor) ? ensureContrast(primaryColor, colors.disabled) : colors.text;
    return {
      color,
      tint: applyOpacity(color, opacities.tint),
      gradient: [color, darkenColor(color, GRADIENT_DARKENING)],
    };
  }, [primaryColor]);
}

export function useToneColors(tone: Tone): ToneColors {
  const brandColors = useBrandColors();
  if (tone === 'brand') return brandColors;
  if (tone === 'neutral') return { color: colors.secondary, tint: colors.inset };
  return { color: colors[tone], tint: applyOpacity(colors[tone], opacities.tint) };
}
