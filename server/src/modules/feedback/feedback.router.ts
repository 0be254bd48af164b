import type { Context } from '../../context.js';
import type { Router } from '../../plugins/router.js';
import { createPageSchema, pageQuerySchema } from '../common.schema.js';
import { feedbackRequestSchema, feedbackSchema } from './feedback.schema.js';
import { listOwnFeedback, saveFeedback } from './feedback.service.js';

export function registerFeedbackRoutes(router: Router, context: Context): void {
  router.post(
    '/feedback',
    {
      schema: {
        operationId: 'sendFeedback',
        body: feedbackRequestSchema,
        response: { 200: feedbackSchema },
      },
    },
    ({ userId, body }) => saveFeedback(context, userId, body),
  );

  router.get(
    '/feedback',
    {
      schema: {
        operationId: 'listFeedback',
        querystring: pageQuerySchema,
        response: { 200: createPageSchema(feedbackSchema) },
      },
    },
    ({ userId, query }) => listOwnFeedback(context, userId, query.offset),
  );
}
