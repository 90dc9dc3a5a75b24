import { useWindowDimensions } from 'react-native';

export interface ScreenSize {
  isShort: boolean;
  isNarrow: boolean;
  /** Side-by-side layouts stack at this text size. */
  hasLargeText: boolean;
}

export function useScreenSize(): ScreenSize {
  const { width, height, fontScale } = useWindowDimensions();
  return { isShort: height < 700, isNarrow: width < 360, hasLargeText: fontScale >= 1.4 };
}
