import { z } from 'zod';
import type { Context } from '../context.js';
import { ApiError, describeError, StaleVersionError } from '../errors.js';
import type { ClientEventName, ClientSocket } from './realtime.js';

export function convertSocketError(context: Context, error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  context.logger.error(describeError(error), 'Socket request failed');
  return new ApiError('INTERNAL_ERROR', 'socket request failed');
}

function isCallback(value: unknown): value is (response: unknown) => void {
  return typeof value === 'function';
}

/** Rate-limits and validates `eventName`, and acknowledges it with `{ data }` or `{ error }`. */
export function registerRequestHandler<Request extends { sessionId: string }>(
  context: Context,
  socket: ClientSocket,
  eventName: ClientEventName,
  schema: z.ZodType<Request>,
  handle: (request: Request) => Promise<object>,
): void {
  async function processRequest(input: unknown): Promise<object> {
    await context.rateLimiters.socketEvent.consume(socket.data.userId);
    const { data: request, error: validationError } = schema.safeParse(input);
    if (validationError) throw new ApiError('VALIDATION_FAILED', z.prettifyError(validationError));
    try {
      return await handle(request);
    } catch (error) {
      if (error instanceof StaleVersionError) {
        socket.emit('reject', {
          sessionId: request.sessionId,
          gameId: error.gameId,
          currentVersion: error.currentVersion,
        });
      }
      throw error;
    }
  }

  socket.on(eventName, (...parameters) => {
    const acknowledge = parameters.find(isCallback);
    processRequest(parameters[0]).then(
      (data) => acknowledge?.({ data }),
      (error: unknown) => {
        const apiError = convertSocketError(context, error);
        acknowledge?.({ error: apiError.toJSON() });
      },
    );
  });
}
