import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import { emptyResponse, respondEmpty } from '../common.schema.js';
import { profileSchema } from '../player/player.schema.js';
import { getUser } from './account.queries.js';
import { deletionPreviewSchema, notificationSettingsSchema, userSchema } from './account.schema.js';
import { updateNotificationSettings, updateProfile } from './account.service.js';
import { deleteAccount, previewDeletion } from './deletion.service.js';

export function registerAccountRoutes(router: Router, context: Context): void {
  const response = { 200: userSchema };

  router.get('/me', { schema: { operationId: 'getUser', response } }, ({ userId }) =>
    getUser(context.database, userId, context.clock.now()),
  );

  router.put(
    '/me/profile',
    { schema: { operationId: 'updateProfile', body: profileSchema, response } },
    ({ userId, body }) => updateProfile(context, userId, body),
  );

  router.put(
    '/me/notification-settings',
    {
      schema: {
        operationId: 'updateNotificationSettings',
        body: notificationSettingsSchema,
        response,
      },
    },
    ({ userId, body }) => updateNotificationSettings(context, userId, body),
  );

  router.get(
    '/me/deletion-preview',
    { schema: { operationId: 'previewDeletion', response: { 200: deletionPreviewSchema } } },
    ({ userId }) => previewDeletion(context, userId),
  );

  router.delete(
    '/me',
    { schema: { operationId: 'deleteAccount', response: emptyResponse } },
    ({ userId }) => respondEmpty(deleteAccount(context, userId)),
  );
}
