import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import {
  emptyResponse,
  groupParamsSchema,
  respondEmpty,
  typedCodeSchema,
} from '../common.schema.js';
import { getGroup, listGroups } from './group.queries.js';
import { groupDetailSchema, groupFormSchema, groupSummarySchema } from './group.schema.js';
import { createGroup, joinGroup, regenerateInviteCode, updateGroup } from './group.service.js';
import { deleteGroup } from './groupDeletion.service.js';

export function registerGroupRoutes(router: Router, context: Context): void {
  const response = { 200: groupDetailSchema };

  router.get(
    '/groups',
    { schema: { operationId: 'listGroups', response: { 200: z.array(groupSummarySchema) } } },
    ({ userId }) => listGroups(context, userId),
  );

  router.post(
    '/groups',
    { schema: { operationId: 'createGroup', body: groupFormSchema, response } },
    ({ userId, body }) => createGroup(context, userId, body),
  );

  router.post(
    '/groups/join',
    {
      schema: {
        operationId: 'joinGroup',
        body: z.object({ inviteCode: typedCodeSchema }),
        response,
      },
    },
    ({ userId, body }) => joinGroup(context, userId, body.inviteCode),
  );

  router.get(
    '/groups/:groupId',
    { schema: { operationId: 'getGroup', params: groupParamsSchema, response } },
    ({ userId, params }) => getGroup(context.database, userId, params.groupId),
  );

  router.put(
    '/groups/:groupId',
    {
      schema: {
        operationId: 'updateGroup',
        params: groupParamsSchema,
        body: groupFormSchema,
        response,
      },
    },
    ({ userId, params, body }) => updateGroup(context, userId, params.groupId, body),
  );

  router.post(
    '/groups/:groupId/invite-code',
    { schema: { operationId: 'regenerateInviteCode', params: groupParamsSchema, response } },
    ({ userId, params }) => regenerateInviteCode(context, userId, params.groupId),
  );

  router.delete(
    '/groups/:groupId',
    { schema: { operationId: 'deleteGroup', params: groupParamsSchema, response: emptyResponse } },
    ({ userId, params }) => respondEmpty(deleteGroup(context, userId, params.groupId)),
  );
}
