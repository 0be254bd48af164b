import { useMutation, useQuery } from '@tanstack/react-query';
import { openSettings } from 'expo-linking';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { callApi } from '@/services/api/client';
import type { Schemas, User } from '@/services/api/types';
import { updateUser } from '@/store/auth';
import { showErrorToast } from '@/store/overlays';

type NotificationSettings = Schemas['NotificationSettings'];

/** A change shows at once, and reverts with an error toast when saving fails. */
export function useNotificationSettings({ isSessionPushEnabled, isTurnPushEnabled }: User) {
  const save = useMutation({
    // Runs the requests in order, so that the last tap wins.
    scope: { id: 'notificationSettings' },
    mutationFn: (body: NotificationSettings) =>
      callApi((api) => api.PUT('/me/notification-settings', { body })),
    onSuccess: updateUser,
    onError: showErrorToast,
  });
  const settings = save.isPending ? save.variables : { isSessionPushEnabled, isTurnPushEnabled };
  return {
    settings,
    changeSettings: (change: Partial<NotificationSettings>) =>
      save.mutate({ ...settings, ...change }),
  };
}

/** The system permission, reread whenever the app returns to the foreground. */
export function useNotificationPermission() {
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => getPermissionsAsync(),
  });
  const request = useMutation({
    async mutationFn() {
      await (permission?.canAskAgain ? requestPermissionsAsync() : openSettings());
      await refetch();
    },
    onError: showErrorToast,
  });
  return { permission, requestPermission: request.mutate };
}
