import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { useGoBack } from '@/hooks/useGoBack';

interface StepBackOptions {
  /** Undefined on the first step and on a result, where going back leaves the route. */
  onPreviousStep?: () => void;
  hasUnsavedInput?: boolean;
  /** Ignores back navigation while a request is in flight. */
  isBusy?: boolean;
}

export interface DiscardSheetState {
  isVisible: boolean;
  onConfirm(): void;
  onClose(): void;
}

export interface StepBack {
  goBack(): void;
  /** Leaves the route from any step, without confirmation. */
  leaveFlow(): void;
  discardSheet: DiscardSheetState;
}

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Gives the header's back button, Android's back button and the iOS gesture one behaviour in a flow. */
export function useStepBack({
  onPreviousStep,
  hasUnsavedInput = false,
  isBusy = false,
}: StepBackOptions): StepBack {
  const navigation = useNavigation();
  const leaveRoute = useGoBack();
  const isLeavingRef = useRef(false);
  const [isDiscardSheetVisible, setIsDiscardSheetVisible] = useState(false);

  function leaveFlow(): void {
    isLeavingRef.current = true;
    setIsDiscardSheetVisible(false);
    leaveRoute();
  }

  function goBack(): void {
    if (isBusy) return;
    if (onPreviousStep) onPreviousStep();
    else if (hasUnsavedInput) setIsDiscardSheetVisible(true);
    else leaveFlow();
  }

  usePreventRemove(isBusy || hasUnsavedInput || onPreviousStep !== undefined, ({ data: { action } }) => {
    if (isLeavingRef.current || !BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else goBack();
  });

  return {
    goBack,
    leaveFlow,
    discardSheet: {
      isVisible: isDiscardSheetVisible,
      onConfirm: leaveFlow,
      onClose: () => setIsDiscardSheetVisible(false),
    },
  };
}
