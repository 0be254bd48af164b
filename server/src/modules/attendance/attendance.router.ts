import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import {
  emptyResponse as response,
  idSchema,
  respondEmpty,
  sessionParamsSchema,
} from '../common.schema.js';
import { checkIn, checkInAll, joinSession, leaveSession } from './attendance.service.js';

const attendeeParamsSchema = sessionParamsSchema.extend({ userId: idSchema });

export function registerAttendanceRoutes(router: Router, context: Context): void {
  router.put(
    '/sessions/:sessionId/attendees/:userId',
    {
      schema: {
        operationId: 'joinSession',
        description:
          'A member signs up, or a leader adds a member or guest, also one who has left.',
        params: attendeeParamsSchema,
        response,
      },
    },
    ({ userId, params }) => respondEmpty(joinSession(context, userId, params)),
  );

  router.delete(
    '/sessions/:sessionId/attendees/:userId',
    { schema: { operationId: 'leaveSession', params: attendeeParamsSchema, response } },
    ({ userId, params }) => respondEmpty(leaveSession(context, userId, params)),
  );

  router.put(
    '/sessions/:sessionId/attendees/:userId/check-in',
    {
      schema: {
        operationId: 'checkIn',
        params: attendeeParamsSchema,
        body: z.object({ checkedIn: z.boolean() }),
        response,
      },
    },
    ({ userId, params, body }) => respondEmpty(checkIn(context, userId, params, body.checkedIn)),
  );

  router.post(
    '/sessions/:sessionId/check-in-all',
    { schema: { operationId: 'checkInAll', params: sessionParamsSchema, response } },
    ({ userId, params }) => respondEmpty(checkInAll(context, userId, params.sessionId)),
  );
}
