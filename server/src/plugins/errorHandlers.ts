import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, describeError } from '../errors.js';
import { MAX_BODY_BYTES } from '../limits.js';
import type { Router } from './router.js';

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    return new ApiError('BODY_TOO_LARGE', `body exceeds maxBytes=${MAX_BODY_BYTES}`);
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('VALIDATION_FAILED', error.message);
  }
  request.log.error(describeError(error), 'Request failed');
  return new ApiError('INTERNAL_ERROR', `requestId=${request.id} failed`);
}

export function replyWithError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const apiError = convertToApiError(error, request);
  void reply.status(apiError.httpStatus).send(apiError.toJSON());
}

export function registerErrorHandlers(app: Router): void {
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request) => {
    throw new ApiError('NOT_FOUND', `no route matches method=${request.method} and this path`);
  });
}
