import { z } from 'zod';
import { feedbackCategoryEnum } from '../../db/schema.js';
import { createTextSchema, idSchema } from '../common.schema.js';

const categorySchema = z.enum(feedbackCategoryEnum.enumValues).meta({ id: 'FeedbackCategory' });

export const feedbackRequestSchema = z.object({
  id: idSchema.optional().describe('Chosen by the client. A repeated id stores nothing new.'),
  category: categorySchema,
  message: createTextSchema(10, 2000, { isMultiline: true }),
});

export const feedbackSchema = z
  .object({ id: z.string(), category: categorySchema, message: z.string(), createdAt: z.date() })
  .meta({ id: 'Feedback' });

export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
