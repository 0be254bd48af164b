import { useMutation, useQuery } from '@tanstack/react-query';

import { i18n } from '@/locales';
import { callApi } from '@/services/api/client';
import { isRefusal } from '@/services/api/errors';
import type { User } from '@/services/api/types';
import type { Entitlement, PurchaseResult } from '@/services/billing';
import { queryClient } from '@/services/queryClient';
import { updateUser } from '@/store/auth';
import { showErrorToast, showToast } from '@/store/overlays';

import { refreshAnalysis } from './useAnalysis';
import { useUserId } from './useMe';
import { useServices } from './useServices';

const ENTITLEMENT_KEY = ['entitlement'];

/** `unconfirmed`: the store took the payment, and the server has not verified the receipt yet. */
export type PurchaseOutcome = PurchaseResult['status'] | 'unconfirmed';

/** Has the server verify the receipt, or rereads the user when the store has none. */
async function syncEntitlement(entitlement: Entitlement | null): Promise<User> {
  const user = entitlement
    ? await callApi((api) => api.POST('/me/receipts', { body: { receipt: entitlement.receipt } }))
    : await callApi((api) => api.GET('/me'));
  await updateUser(user);
  if (entitlement) void refreshAnalysis();
  return user;
}

/**
 * Checks the entitlement at launch, on reconnect and on return to the foreground. That also picks
 * up a renewal, and a purchase that was pending or unconfirmed.
 */
export function useEntitlementCheck() {
  const { billing } = useServices();
  useQuery({
    queryKey: ENTITLEMENT_KEY,
    enabled: useUserId() !== undefined,
    queryFn: async () => (await syncEntitlement(await billing.getEntitlement())).isPremium,
  });
}

export function usePurchase() {
  const { billing } = useServices();
  return useMutation({
    async mutationFn(): Promise<PurchaseOutcome> {
      const result = await billing.purchase();
      if (result.status !== 'purchased') return result.status;
      try {
        const { isPremium } = await syncEntitlement(result);
        if (isPremium) showToast(i18n.t('premium.purchased'));
        return isPremium ? 'purchased' : 'unconfirmed';
      } catch (error) {
        if (isRefusal(error)) throw error;
        void queryClient.invalidateQueries({ queryKey: ENTITLEMENT_KEY });
        return 'unconfirmed';
      }
    },
  });
}

export function useRestorePurchases() {
  const { billing } = useServices();
  return useMutation({
    mutationFn: async () => syncEntitlement(await billing.restore()),
    onSuccess({ isPremium }) {
      if (isPremium) showToast(i18n.t('premium.restored'));
      else showToast(i18n.t('premium.nothingToRestore'), { tone: 'info' });
    },
    onError: showErrorToast,
  });
}
