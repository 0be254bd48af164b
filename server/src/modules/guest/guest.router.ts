import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import {
  emptyResponse,
  groupParamsSchema,
  groupUserParamsSchema,
  respondEmpty,
} from '../common.schema.js';
import { playerSchema, profileSchema } from '../player/player.schema.js';
import { anonymiseGuest, createGuest, updateGuest } from './guest.service.js';

export function registerGuestRoutes(router: Router, context: Context): void {
  router.post(
    '/groups/:groupId/guests',
    {
      schema: {
        operationId: 'createGuest',
        params: groupParamsSchema,
        body: profileSchema,
        response: { 200: playerSchema },
      },
    },
    ({ userId, params, body }) => createGuest(context, userId, params.groupId, body),
  );

  router.put(
    '/groups/:groupId/guests/:userId',
    {
      schema: {
        operationId: 'updateGuest',
        params: groupUserParamsSchema,
        body: profileSchema,
        response: { 200: playerSchema },
      },
    },
    ({ userId, params, body }) => updateGuest(context, userId, params, body),
  );

  router.delete(
    '/groups/:groupId/guests/:userId',
    {
      schema: {
        operationId: 'anonymiseGuest',
        params: groupUserParamsSchema,
        response: emptyResponse,
      },
    },
    ({ userId, params }) => respondEmpty(anonymiseGuest(context, userId, params)),
  );
}
