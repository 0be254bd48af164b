import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import { userSchema } from '../account/account.schema.js';
import { redeemReceipt } from './premium.service.js';

export function registerPremiumRoutes(router: Router, context: Context): void {
  router.post(
    '/me/receipts',
    {
      schema: {
        operationId: 'redeemReceipt',
        body: z.object({ receipt: z.string().min(1).max(32_000) }),
        response: { 200: userSchema },
      },
    },
    ({ userId, body }) => redeemReceipt(context, userId, body.receipt),
  );
}
