import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import { emptyResponse, respondEmpty } from '../common.schema.js';
import { codeRequestSchema, codeVerificationSchema, signInSchema } from './auth.schema.js';
import { sendSignInCode, verifySignInCode } from './auth.service.js';
import { revokeToken } from './token.service.js';

export function registerAuthRoutes(router: Router, context: Context): void {
  router.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: { operationId: 'requestCode', body: codeRequestSchema, response: emptyResponse },
    },
    ({ body }) => respondEmpty(sendSignInCode(context, body.email)),
  );

  router.post(
    '/auth/verify',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'verifyCode',
        body: codeVerificationSchema,
        response: { 200: signInSchema },
      },
    },
    ({ body }) => verifySignInCode(context, body.email, body.code),
  );

  router.delete(
    '/auth/token',
    { schema: { operationId: 'signOut', response: emptyResponse } },
    ({ token }) => respondEmpty(revokeToken(context, token)),
  );
}
