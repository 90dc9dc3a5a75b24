import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useAgent } from '@/context/SessionContext';
import { useStore } from '@/context/useStore';
import { isEnrolmentCurrent } from '@/lib/pin/enrolment';

export function useSetUpPin() {
  return useMutation({ mutationFn: useServices().pin.setUp });
}

export function useEnrolDevice() {
  return useMutation({ mutationFn: useServices().pin.verifyOnline });
}

export function useChangePin() {
  return useMutation({ mutationFn: useServices().pin.change });
}

export function useIsEnrolled(): boolean {
  return isEnrolmentCurrent(useStore(useServices().pin.enrolment), useAgent());
}
