import type { Billing, Entitlement, PurchaseResult } from '@/services/billing';

const SUBSCRIPTION_DURATION_MS = 30 * 24 * 60 * 60 * 1000;

/** An entitlement that the receipt verifier of the server's dev entry accepts. */
export function createFakeEntitlement(premiumUntil: Date): Entitlement {
  return { receipt: `fake|subscription-${premiumUntil.getTime()}|${premiumUntil.toISOString()}` };
}

interface FakeBillingOptions {
  /** The subscription that the store already holds. */
  entitlement?: Entitlement | null;
  /** How every purchase ends. */
  purchaseStatus?: PurchaseResult['status'];
}

/** An in-memory app store. A successful purchase is a 30-day subscription. */
export function createFakeBilling({
  entitlement = null,
  purchaseStatus = 'purchased',
}: FakeBillingOptions = {}): Billing {
  let currentEntitlement = entitlement;
  return {
    getEntitlement: async () => currentEntitlement,
    restore: async () => currentEntitlement,
    async purchase() {
      if (purchaseStatus !== 'purchased') return { status: purchaseStatus };
      currentEntitlement = createFakeEntitlement(new Date(Date.now() + SUBSCRIPTION_DURATION_MS));
      return { status: 'purchased', ...currentEntitlement };
    },
  };
}
