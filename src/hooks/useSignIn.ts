import { useMutation } from '@tanstack/react-query';

import { callApi } from '@/services/api/client';
import { signIn } from '@/store/auth';

export function useRequestCode() {
  return useMutation({
    mutationFn: (email: string) => callApi((api) => api.POST('/auth/code', { body: { email } })),
  });
}

export function useVerifyCode() {
  return useMutation({
    mutationFn: (body: { email: string; code: string }) =>
      callApi((api) => api.POST('/auth/verify', { body })),
    onSuccess: signIn,
  });
}
