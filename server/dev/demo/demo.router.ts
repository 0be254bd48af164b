import { z } from 'zod';
import type { Context } from '../../src/context.js';
import { signInSchema } from '../../src/modules/auth/auth.schema.js';
import { signIn } from '../../src/modules/auth/auth.service.js';
import type { Router } from '../../src/plugins/router.js';
import { DEMO_ACCOUNTS, DEMO_MEMBERS } from './members.js';

/** One-tap sign-in, for the demo members only. */
export function registerDemoRoutes(router: Router, context: Context): void {
  router.get('/dev/accounts', { config: { access: 'public' } }, () => DEMO_ACCOUNTS);

  router.post(
    '/dev/sign-in',
    {
      config: { access: 'public' },
      schema: {
        body: z.object({ email: z.enum(DEMO_MEMBERS.map(({ email }) => email)) }),
        response: { 200: signInSchema },
      },
    },
    ({ body }) => signIn(context.database, body.email, context.clock.now()),
  );
}
