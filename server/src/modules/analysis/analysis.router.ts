import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import { pageQuerySchema } from '../common.schema.js';
import { analysisSchema, playedGamePageSchema } from './analysis.schema.js';
import { getAnalysis, listPlayedGames } from './analysis.service.js';

export function registerAnalysisRoutes(router: Router, context: Context): void {
  router.get(
    '/me/analysis',
    { schema: { operationId: 'getAnalysis', response: { 200: analysisSchema } } },
    ({ userId }) => getAnalysis(context, userId),
  );

  router.get(
    '/me/games',
    {
      schema: {
        operationId: 'listPlayedGames',
        querystring: pageQuerySchema,
        response: { 200: playedGamePageSchema },
      },
    },
    ({ userId, query }) => listPlayedGames(context, userId, query.offset),
  );
}
