import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import {
  courtSchema,
  emptyResponse as response,
  gameParamsSchema,
  respondEmpty,
  sessionParamsSchema,
  versionSchema,
} from '../common.schema.js';
import { lineUpSchema, scoreSchema, sessionResultsSchema } from './game.schema.js';
import {
  cancelActiveGame,
  correctScore,
  listResults,
  moveGameToCourt,
  recordPlayedGame,
  reopenFinishedGame,
  voidFinishedGame,
} from './game.service.js';

const versionBodySchema = z.object({ version: versionSchema });

export function registerGameRoutes(router: Router, context: Context): void {
  router.get(
    '/sessions/:sessionId/results',
    {
      schema: {
        operationId: 'listResults',
        params: sessionParamsSchema,
        response: { 200: sessionResultsSchema },
      },
    },
    ({ userId, params }) => listResults(context, userId, params.sessionId),
  );

  router.post(
    '/sessions/:sessionId/results',
    {
      schema: {
        operationId: 'recordGame',
        params: sessionParamsSchema,
        body: z.object({ ...lineUpSchema.shape, ...scoreSchema.shape }),
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(recordPlayedGame(context, userId, params.sessionId, body)),
  );

  router.post(
    '/sessions/:sessionId/games/:gameId/reopen',
    {
      schema: {
        operationId: 'reopenGame',
        params: gameParamsSchema,
        body: versionBodySchema,
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(reopenFinishedGame(context, userId, { ...params, ...body })),
  );

  router.post(
    '/sessions/:sessionId/games/:gameId/cancel',
    {
      schema: {
        operationId: 'cancelGame',
        params: gameParamsSchema,
        body: versionBodySchema,
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(cancelActiveGame(context, userId, { ...params, ...body })),
  );

  router.post(
    '/sessions/:sessionId/games/:gameId/void',
    {
      schema: {
        operationId: 'voidGame',
        params: gameParamsSchema,
        body: versionBodySchema,
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(voidFinishedGame(context, userId, { ...params, ...body })),
  );

  router.put(
    '/sessions/:sessionId/games/:gameId/score',
    {
      schema: {
        operationId: 'correctScore',
        params: gameParamsSchema,
        body: versionBodySchema.extend(scoreSchema.shape),
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(correctScore(context, userId, { ...params, ...body })),
  );

  router.put(
    '/sessions/:sessionId/games/:gameId/court',
    {
      schema: {
        operationId: 'moveGame',
        params: gameParamsSchema,
        body: versionBodySchema.extend({ court: courtSchema }),
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(moveGameToCourt(context, userId, { ...params, ...body })),
  );
}
