import { useMutation, useQuery } from '@tanstack/react-query';

import { callApi } from '@/services/api/client';
import type { Profile } from '@/services/api/types';
import { queryClient } from '@/services/queryClient';
import { queryKeys } from '@/services/queryKeys';
import { updateUser, useAuthStore } from '@/store/auth';

/** The signed-in user's id, available offline. Undefined while a screen unmounts at sign-out. */
export function useUserId(): string | undefined {
  return useAuthStore((state) => state.account?.userId);
}

export function useMe() {
  return useQuery({
    queryKey: queryKeys.me,
    enabled: useUserId() !== undefined,
    async queryFn() {
      const user = await callApi((api) => api.GET('/me'));
      await updateUser(user);
      return user;
    },
  });
}

export function useUpdateProfile() {
  return useMutation({
    mutationFn: (body: Profile) => callApi((api) => api.PUT('/me/profile', { body })),
    async onSuccess(user) {
      await updateUser(user);
      // The name and grade appear in most responses.
      void queryClient.invalidateQueries();
    },
  });
}
