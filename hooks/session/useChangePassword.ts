import { useMutation } from '@tanstack/react-query';

import { useApi } from '@/context/ServicesContext';
import { changePassword } from '@/lib/api/auth';

export function useChangePassword() {
  const api = useApi();
  return useMutation({
    mutationFn: (passwords: { currentPassword: string; newPassword: string }) =>
      changePassword(api, passwords),
  });
}
