/** Proof of a store subscription. Only the server decides whether `receipt` grants premium. */
export interface Entitlement {
  receipt: string;
}

export type PurchaseResult =
  | ({ status: 'purchased' } & Entitlement)
  | { status: 'pending' | 'cancelled' | 'failed' | 'unavailable' };

/** The app stores' subscription billing. */
export interface Billing {
  /** Returns the subscription known to this device, without prompting the user. */
  getEntitlement(): Promise<Entitlement | null>;
  purchase(): Promise<PurchaseResult>;
  /** Asks the store for a subscription bought earlier, which may prompt for store sign-in. */
  restore(): Promise<Entitlement | null>;
}

/** Billing for a build without a store adapter. */
export const unavailableBilling: Billing = {
  getEntitlement: async () => null,
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => null,
};
