import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import {
  courtSchema,
  createPageSchema,
  emptyResponse as response,
  groupParamsSchema,
  respondEmpty,
  sessionParamsSchema,
} from '../common.schema.js';
import { getSession, listSessions } from './session.queries.js';
import {
  boardSettingsSchema,
  sessionDetailSchema,
  sessionFormSchema,
  sessionListQuerySchema,
  sessionSummarySchema,
} from './session.schema.js';
import {
  cancelSession,
  closeSession,
  createSession,
  deleteDraft,
  publishSession,
  setCourtInUse,
  startSession,
  updateBoardSettings,
  updateSession,
} from './session.service.js';

const courtParamsSchema = sessionParamsSchema.extend({
  court: z.coerce.number().pipe(courtSchema),
});

export function registerSessionRoutes(router: Router, context: Context): void {
  router.get(
    '/groups/:groupId/sessions',
    {
      schema: {
        operationId: 'listSessions',
        params: groupParamsSchema,
        querystring: sessionListQuerySchema,
        response: { 200: createPageSchema(sessionSummarySchema) },
      },
    },
    ({ userId, params, query }) => listSessions(context, userId, params.groupId, query),
  );

  router.post(
    '/groups/:groupId/sessions',
    {
      schema: {
        operationId: 'createSession',
        params: groupParamsSchema,
        body: z.object({ form: sessionFormSchema, status: z.enum(['draft', 'published']) }),
        response: { 200: sessionDetailSchema },
      },
    },
    ({ userId, params, body }) =>
      createSession(context, userId, params.groupId, body.form, body.status),
  );

  router.get(
    '/sessions/:sessionId',
    {
      schema: {
        operationId: 'getSession',
        params: sessionParamsSchema,
        response: { 200: sessionDetailSchema },
      },
    },
    ({ userId, params }) => getSession(context.database, userId, params.sessionId),
  );

  router.put(
    '/sessions/:sessionId',
    {
      schema: {
        operationId: 'updateSession',
        params: sessionParamsSchema,
        body: sessionFormSchema,
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(updateSession(context, userId, params.sessionId, body)),
  );

  router.delete(
    '/sessions/:sessionId',
    { schema: { operationId: 'deleteDraft', params: sessionParamsSchema, response } },
    ({ userId, params }) => respondEmpty(deleteDraft(context, userId, params.sessionId)),
  );

  router.post(
    '/sessions/:sessionId/publish',
    { schema: { operationId: 'publishSession', params: sessionParamsSchema, response } },
    ({ userId, params }) => respondEmpty(publishSession(context, userId, params.sessionId)),
  );

  router.post(
    '/sessions/:sessionId/start',
    { schema: { operationId: 'startSession', params: sessionParamsSchema, response } },
    ({ userId, params }) => respondEmpty(startSession(context, userId, params.sessionId)),
  );

  router.post(
    '/sessions/:sessionId/cancel',
    {
      schema: {
        operationId: 'cancelSession',
        params: sessionParamsSchema,
        body: z.object({ stopsRepeating: z.boolean() }),
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(cancelSession(context, userId, params.sessionId, body.stopsRepeating)),
  );

  router.post(
    '/sessions/:sessionId/close',
    {
      schema: {
        operationId: 'closeSession',
        params: sessionParamsSchema,
        body: z.object({ gamesOnCourt: z.enum(['finish', 'void']).optional() }),
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(closeSession(context, userId, params.sessionId, body.gamesOnCourt)),
  );

  router.patch(
    '/sessions/:sessionId/settings',
    {
      schema: {
        operationId: 'updateBoardSettings',
        params: sessionParamsSchema,
        body: boardSettingsSchema,
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(updateBoardSettings(context, userId, params.sessionId, body)),
  );

  router.put(
    '/sessions/:sessionId/courts/:court',
    { schema: { operationId: 'addCourt', params: courtParamsSchema, response } },
    ({ userId, params }) => respondEmpty(setCourtInUse(context, userId, params, true)),
  );

  router.delete(
    '/sessions/:sessionId/courts/:court',
    { schema: { operationId: 'closeCourt', params: courtParamsSchema, response } },
    ({ userId, params }) => respondEmpty(setCourtInUse(context, userId, params, false)),
  );
}
