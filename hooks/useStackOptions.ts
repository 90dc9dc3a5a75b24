import { colors } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';

export function useStackOptions() {
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    animation: useReducedMotion() ? 'none' : 'default',
  } as const;
}
