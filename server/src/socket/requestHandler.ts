import { z } from 'zod';
import type { Context } from '../context.js';
import { ApiError, describeError, StaleVersionError } from '../errors.js';
import type { ClientSocket } from './realtime.js';

export function convertSocketError(context: Context, error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  context.logger.error(describeError(error), 'Socket request failed');
  return new ApiError('INTERNAL_ERROR', 'socket request failed');
}

function isCallback(value: unknown): value is (response: unknown) => void {
  return typeof value === 'function';
}

/**
 * Returns a listener that rate-limits and validates a request, and acknowledges it with `{ data }`
 * or `{ error }`. It takes its socket from `this`, so that all sockets share one listener.
 */
export function createRequestListener<Request extends { sessionId: string }>(
  context: Context,
  schema: z.ZodType<Request>,
  handle: (context: Context, socket: ClientSocket, request: Request) => Promise<object>,
) {
  async function processRequest(socket: ClientSocket, input: unknown): Promise<object> {
    await context.rateLimiters.socketEvent.consume(socket.data.userId);
    const { data: request, error: validationError } = schema.safeParse(input);
    if (validationError) throw new ApiError('VALIDATION_FAILED', z.prettifyError(validationError));
    try {
      return await handle(context, socket, request);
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

  return function (this: ClientSocket, ...parameters: unknown[]): void {
    const acknowledge = parameters.find(isCallback);
    processRequest(this, parameters[0]).then(
      (data) => acknowledge?.({ data }),
      (error: unknown) => {
        const apiError = convertSocketError(context, error);
        acknowledge?.({ error: apiError.toJSON() });
      },
    );
  };
}
