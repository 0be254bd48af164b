export interface VerifiedReceipt {
  /** Stable across renewals: Apple's original transaction id, or Google's purchase token. */
  storeSubscriptionId: string;
  premiumUntil: Date;
}

export interface ReceiptVerifier {
  /** Asks the store about `receipt`. Resolves to null when the store does not accept it. */
  verify(receipt: string): Promise<VerifiedReceipt | null>;
}
