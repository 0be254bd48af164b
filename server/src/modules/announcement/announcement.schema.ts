import { z } from 'zod';
import { announcementTypeEnum } from '../../db/schema.js';
import { createPageSchema } from '../common.schema.js';

const announcementSchema = z
  .object({
    id: z.string(),
    type: z.enum(announcementTypeEnum.enumValues),
    isRead: z.boolean(),
    createdAt: z.date(),
    sessionId: z.string(),
    groupName: z.string(),
    startsAt: z.date(),
    endsAt: z.date(),
    venue: z.string(),
  })
  .meta({ id: 'Announcement' });

export const announcementPageSchema = createPageSchema(announcementSchema).extend({
  unreadCount: z.int(),
});
