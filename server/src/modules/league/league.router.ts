import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import { emptyResponse, respondEmpty, sessionParamsSchema } from '../common.schema.js';
import {
  leaguePreviewRequestSchema,
  leaguePreviewSchema,
  leagueRequestSchema,
} from './league.schema.js';
import { confirmLeague, previewLeague, resetLeague } from './league.service.js';

export function registerLeagueRoutes(router: Router, context: Context): void {
  router.post(
    '/sessions/:sessionId/league/preview',
    {
      schema: {
        operationId: 'previewLeague',
        params: sessionParamsSchema,
        body: leaguePreviewRequestSchema,
        response: { 200: leaguePreviewSchema },
      },
    },
    ({ userId, params, body }) => previewLeague(context, userId, params.sessionId, body),
  );

  router.post(
    '/sessions/:sessionId/league',
    {
      schema: {
        operationId: 'confirmLeague',
        params: sessionParamsSchema,
        body: leagueRequestSchema,
        response: emptyResponse,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(confirmLeague(context, userId, params.sessionId, body)),
  );

  router.delete(
    '/sessions/:sessionId/league',
    {
      schema: { operationId: 'resetLeague', params: sessionParamsSchema, response: emptyResponse },
    },
    ({ userId, params }) => respondEmpty(resetLeague(context, userId, params.sessionId)),
  );
}
