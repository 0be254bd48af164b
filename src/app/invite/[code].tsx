import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useAuthStore, type Account } from '@/store/auth';
import { setPendingInvite } from '@/store/pendingInvite';
import { normalizeCode } from '@/utils/validation';

function getFirstRoute(account: Account | null) {
  if (!account) return '/sign-in';
  return account.isProfileComplete ? '/' : '/profile-setup';
}

/** The target of an invite link. Groups opens the stored code once the user has signed in. */
export default function InviteRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();

  useFocusEffect(
    useCallback(() => {
      void setPendingInvite(normalizeCode(code));
      router.dismissTo(getFirstRoute(useAuthStore.getState().account));
    }, [code]),
  );

  return null;
}
