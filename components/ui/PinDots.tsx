import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { colors, durationsMs, radii, spacing } from '@/constants/theme';
import { useLiveRegion } from '@/hooks/useAnnouncement';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface PinDotsProps {
  filledCount: number;
  dotCount: number;
  /** Each increment shakes the dots. */
  rejectionCount: number;
}

const SHAKE_OFFSETS = [-12, 12, -8, 8, -4, 0];

export function PinDots({ filledCount, dotCount, rejectionCount }: PinDotsProps) {
  const liveRegionProps = useLiveRegion(`${filledCount} of ${dotCount} digits entered`);
  const isMotionReduced = useReducedMotion();
  const [translateX] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (rejectionCount === 0 || isMotionReduced) return;
    const animation = Animated.sequence(
      SHAKE_OFFSETS.map((toValue) =>
        Animated.timing(translateX, { toValue, duration: durationsMs.shakeStep, useNativeDriver: true }),
      ),
    );
    animation.start();
    return () => animation.reset();
  }, [isMotionReduced, rejectionCount, translateX]);

  return (
    <Animated.View {...liveRegionProps} style={[styles.dots, { transform: [{ translateX }] }]}>
      {Array.from({ length: dotCount }, (_, index) => (
        <View key={index} style={[styles.dot, index < filledCount && styles.filledDot]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', justifyContent: 'center', gap: spacing.lg },
  dot: { width: 16, height: 16, borderRadius: radii.pill, borderWidth: 2, borderColor: colors.muted },
  filledDot: { borderColor: colors.text, backgroundColor: colors.text },
});
