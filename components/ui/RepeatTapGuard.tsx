import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 300;

/**
 * Absorbs touches briefly after it mounts. Consecutive steps have their controls in the same area,
 * so a double tap would otherwise skip the summary, type a PIN digit or close the receipt.
 */
export function RepeatTapGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return isActive ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
