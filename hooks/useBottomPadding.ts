import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

/** The padding below a bottom button, which keeps it apart from Android's navigation buttons. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.sm, spacing.lg);
}
