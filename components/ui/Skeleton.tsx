import { useEffect, useState } from 'react';
import { Animated, type DimensionValue } from 'react-native';

import { colors, durationsMs, spacing } from '@/constants/theme';
import { useReducedMotion } from '@/hooks/useReducedMotion';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  color?: string;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = spacing.sm,
  color = colors.inset,
}: SkeletonProps) {
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    // A loop over one timing runs entirely on the native thread; a loop over a sequence does not.
    const animation = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: durationsMs.pulse * 2, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.5, 1] });
  return <Animated.View style={{ width, height, borderRadius: radius, backgroundColor: color, opacity }} />;
}
