import { sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { describeError, NotReadyError } from '../../errors.js';
import type { Router } from '../../plugins/router.js';
import { emptyResponse, respondEmpty } from '../common.schema.js';

export function registerHealthRoutes(router: Router, context: Context): void {
  const probeOptions = { config: { access: 'probe' }, logLevel: 'warn' } as const;

  router.get(
    '/health',
    { ...probeOptions, schema: { operationId: 'getHealth', response: emptyResponse } },
    () => ({}),
  );

  router.get(
    '/ready',
    { ...probeOptions, schema: { operationId: 'getReadiness', response: emptyResponse } },
    async (request) => {
      try {
        return await respondEmpty(context.database.execute(sql`select 1`));
      } catch (error) {
        request.log.error(describeError(error), 'Readiness check failed');
        throw new NotReadyError();
      }
    },
  );
}
