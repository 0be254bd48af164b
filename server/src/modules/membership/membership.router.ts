import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import {
  emptyResponse as response,
  groupParamsSchema,
  groupUserParamsSchema,
  idSchema,
  respondEmpty,
} from '../common.schema.js';
import {
  changeRole,
  leaveGroup,
  removeMember,
  restoreMember,
  transferOwnership,
} from './membership.service.js';

export function registerMembershipRoutes(router: Router, context: Context): void {
  router.post(
    '/groups/:groupId/leave',
    { schema: { operationId: 'leaveGroup', params: groupParamsSchema, response } },
    ({ userId, params }) => respondEmpty(leaveGroup(context, userId, params.groupId)),
  );

  router.put(
    '/groups/:groupId/owner',
    {
      schema: {
        operationId: 'transferOwnership',
        params: groupParamsSchema,
        body: z.object({ userId: idSchema }),
        response,
      },
    },
    ({ userId, params, body }) =>
      respondEmpty(transferOwnership(context, userId, { ...params, ...body })),
  );

  router.put(
    '/groups/:groupId/members/:userId/role',
    {
      schema: {
        operationId: 'changeRole',
        params: groupUserParamsSchema,
        body: z.object({ role: z.enum(['coleader', 'member']) }),
        response,
      },
    },
    ({ userId, params, body }) => respondEmpty(changeRole(context, userId, params, body.role)),
  );

  router.delete(
    '/groups/:groupId/members/:userId',
    { schema: { operationId: 'removeMember', params: groupUserParamsSchema, response } },
    ({ userId, params }) => respondEmpty(removeMember(context, userId, params)),
  );

  router.post(
    '/groups/:groupId/members/:userId/restore',
    { schema: { operationId: 'restoreMember', params: groupUserParamsSchema, response } },
    ({ userId, params }) => respondEmpty(restoreMember(context, userId, params)),
  );
}
