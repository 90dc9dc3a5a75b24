import { type ReactNode, useContext } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { InactivityWarning } from '@/components/session/InactivityWarning';
import { ActivityContext } from '@/context/ActivityContext';

interface ActivityBoundaryProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Counts every touch inside it as activity. A `Modal` needs its own, because it covers the root's warning. */
export function ActivityBoundary({ style, children }: ActivityBoundaryProps) {
  const { recordActivity, isWarningVisible } = useContext(ActivityContext);

  function observeTouch(): boolean {
    recordActivity();
    return false;
  }

  return (
    <View style={[styles.container, style]} onStartShouldSetResponderCapture={observeTouch}>
      {children}
      {isWarningVisible && <InactivityWarning onDismiss={recordActivity} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
