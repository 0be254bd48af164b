import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import {
  createTextSchema,
  groupParamsSchema,
  idSchema,
  sessionParamsSchema,
} from '../common.schema.js';
import { rankingRowSchema, seasonSchema, standingsSchema } from './ranking.schema.js';
import { getSeasonRankings, getSessionRankings, getStandings } from './ranking.service.js';
import { listSeasons, startSeason } from './season.service.js';

export function registerRankingRoutes(router: Router, context: Context): void {
  const rankingsResponse = { 200: z.array(rankingRowSchema) };

  router.get(
    '/sessions/:sessionId/rankings',
    {
      schema: {
        operationId: 'getSessionRankings',
        params: sessionParamsSchema,
        response: rankingsResponse,
      },
    },
    ({ userId, params }) => getSessionRankings(context, userId, params.sessionId),
  );

  router.get(
    '/sessions/:sessionId/standings',
    {
      schema: {
        operationId: 'getStandings',
        params: sessionParamsSchema,
        response: { 200: standingsSchema },
      },
    },
    ({ userId, params }) => getStandings(context, userId, params.sessionId),
  );

  router.get(
    '/groups/:groupId/seasons',
    {
      schema: {
        operationId: 'listSeasons',
        params: groupParamsSchema,
        response: { 200: z.array(seasonSchema) },
      },
    },
    ({ userId, params }) => listSeasons(context, userId, params.groupId),
  );

  router.post(
    '/groups/:groupId/seasons',
    {
      schema: {
        operationId: 'startSeason',
        params: groupParamsSchema,
        body: z.object({ name: createTextSchema(0, 30) }),
        response: { 200: seasonSchema },
      },
    },
    ({ userId, params, body }) => startSeason(context, userId, params.groupId, body.name),
  );

  router.get(
    '/groups/:groupId/seasons/:seasonId/rankings',
    {
      schema: {
        operationId: 'getSeasonRankings',
        params: groupParamsSchema.extend({ seasonId: idSchema }),
        response: rankingsResponse,
      },
    },
    ({ userId, params }) => getSeasonRankings(context, userId, params),
  );
}
