import { useEffect } from 'react';
import { AccessibilityInfo, Platform, type ViewProps } from 'react-native';

function announceMessage(message: string): void {
  // Without `queue`, VoiceOver speaks only the last of the messages that one screen raises.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  else AccessibilityInfo.announceForAccessibility(message);
}

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

/** Returns the props of a view whose `label` is spoken at each change. iOS ignores `aria-live`. */
export function useLiveRegion(label: string): ViewProps {
  useAnnouncement(Platform.OS === 'ios' ? label : null);
  return { accessible: true, role: 'status', 'aria-live': 'polite', 'aria-label': label };
}
