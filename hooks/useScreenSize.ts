import { useWindowDimensions } from 'react-native';

export interface ScreenSize {
  isShort: boolean;
  isNarrow: boolean;
  /** Side-by-side layouts stack at this text size. */
  hasLargeText: boolean;
  /** Large text on a narrow screen: decorative icons are omitted, or words would break in the middle. */
  hasShortLines: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height, fontScale } = useWindowDimensions();
  const isNarrow = width < 360;
  const hasLargeText = fontScale >= 1.4;
  return { isShort: height < 700, isNarrow, hasLargeText, hasShortLines: hasLargeText && isNarrow };
}
