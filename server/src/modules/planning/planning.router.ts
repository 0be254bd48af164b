import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import {
  emptyResponse as response,
  gameParamsSchema,
  idSchema,
  respondEmpty,
  sessionParamsSchema,
} from '../common.schema.js';
import {
  addPairingConstraint,
  deletePairingConstraint,
  listPairingConstraints,
} from './pairing.service.js';
import {
  pairingConstraintRequestSchema,
  pairingConstraintSchema,
  queuedGameRequestSchema,
  selectionReportSchema,
} from './planning.schema.js';
import { deleteQueuedGame, prepareGame, reorderQueuedGame } from './queuedGames.service.js';

export function registerPlanningRoutes(router: Router, context: Context): void {
  router.post(
    '/sessions/:sessionId/queued-games',
    {
      schema: {
        operationId: 'prepareGame',
        params: sessionParamsSchema,
        body: queuedGameRequestSchema,
        response: { 200: selectionReportSchema },
      },
    },
    ({ userId, params, body }) => prepareGame(context, userId, params.sessionId, body),
  );

  router.delete(
    '/sessions/:sessionId/queued-games/:gameId',
    { schema: { operationId: 'deleteQueuedGame', params: gameParamsSchema, response } },
    ({ userId, params }) => respondEmpty(deleteQueuedGame(context, userId, params)),
  );

  router.put(
    '/sessions/:sessionId/queued-games/:gameId/index',
    {
      schema: {
        operationId: 'reorderQueuedGame',
        params: gameParamsSchema,
        body: z.object({ index: z.int32().min(0) }),
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(reorderQueuedGame(context, userId, params, body.index)),
  );

  router.get(
    '/sessions/:sessionId/pairing-constraints',
    {
      schema: {
        operationId: 'listPairingConstraints',
        params: sessionParamsSchema,
        response: { 200: z.array(pairingConstraintSchema) },
      },
    },
    ({ userId, params }) => listPairingConstraints(context, userId, params.sessionId),
  );

  router.post(
    '/sessions/:sessionId/pairing-constraints',
    {
      schema: {
        operationId: 'addPairingConstraint',
        params: sessionParamsSchema,
        body: pairingConstraintRequestSchema,
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(addPairingConstraint(context, userId, params.sessionId, body)),
  );

  router.delete(
    '/sessions/:sessionId/pairing-constraints/:constraintId',
    {
      schema: {
        operationId: 'deletePairingConstraint',
        params: sessionParamsSchema.extend({ constraintId: idSchema }),
        response,
      },
    },
    ({ userId, params }) => respondEmpty(deletePairingConstraint(context, userId, params)),
  );
}
