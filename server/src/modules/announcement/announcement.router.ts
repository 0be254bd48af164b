import { z } from 'zod';
import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import { emptyResponse, instantSchema, pageQuerySchema, respondEmpty } from '../common.schema.js';
import { announcementPageSchema } from './announcement.schema.js';
import { listAnnouncements, markAnnouncementsRead } from './announcement.service.js';

export function registerAnnouncementRoutes(router: Router, context: Context): void {
  router.get(
    '/announcements',
    {
      schema: {
        operationId: 'listAnnouncements',
        querystring: pageQuerySchema,
        response: { 200: announcementPageSchema },
      },
    },
    ({ userId, query }) => listAnnouncements(context, userId, query.offset),
  );

  router.post(
    '/announcements/read',
    {
      schema: {
        operationId: 'markAnnouncementsRead',
        body: z.object({
          until: instantSchema.describe('createdAt of the newest announcement shown.'),
        }),
        response: emptyResponse,
      },
    },
    ({ userId, body }) => respondEmpty(markAnnouncementsRead(context, userId, body.until)),
  );
}
