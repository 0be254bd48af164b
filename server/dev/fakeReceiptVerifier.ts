import { z } from 'zod';
import type { ReceiptVerifier } from '../src/adapters/receiptVerifier.js';

const fakeReceiptSchema = z.tuple([z.literal('fake'), z.string().min(1), z.iso.datetime()]);

/** Accepts `fake|<storeSubscriptionId>|<premiumUntil as ISO 8601>`. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verify(receipt) {
    const { data } = fakeReceiptSchema.safeParse(receipt.split('|'));
    return Promise.resolve(
      data ? { storeSubscriptionId: data[1], premiumUntil: new Date(data[2]) } : null,
    );
  },
};
