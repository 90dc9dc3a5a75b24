import { createContext, useContext } from 'react';

interface Activity {
  recordActivity(): void;
  isWarningVisible: boolean;
}

export const ActivityContext = createContext<Activity>({
  recordActivity: () => {},
  isWarningVisible: false,
});

/** Returns the function that resets the inactivity timeout, for input that is not a touch. */
export function useRecordActivity(): () => void {
  return useContext(ActivityContext).recordActivity;
}
