import { useMutation } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';

/** Resolves to the challenge id. */
export function useRequestCode() {
  return useMutation({ mutationFn: useServices().session.requestCode });
}

export function useResendCode() {
  return useMutation({ mutationFn: useServices().session.resendCode });
}

export function useVerifyCode() {
  return useMutation({ mutationFn: useServices().signIn });
}
