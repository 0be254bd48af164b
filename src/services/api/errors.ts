import * as v from 'valibot';

import { i18n } from '@/locales';
import { errors } from '@/locales/en/errors';

type ErrorCode = keyof typeof errors.codes;

type ApiFailure =
  | { kind: 'network' }
  | { kind: 'timeout' }
  /** `code` is null when the body is not the API's, as from a proxy, or the code is newer than the app. */
  | { kind: 'server'; status: number; code: ErrorCode | null; message: string };

export class ApiError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(
      failure.kind === 'server'
        ? `status=${failure.status}: ${failure.message}`
        : `Request failed: ${failure.kind}`,
    );
    this.name = 'ApiError';
  }
}

const errorBodySchema = v.object({ code: v.string(), message: v.string() });

function isErrorCode(code: string): code is ErrorCode {
  return Object.hasOwn(errors.codes, code);
}

export function toServerFailure(status: number, body: unknown): ApiFailure {
  const { code, message } = v.is(errorBodySchema, body)
    ? body
    : { code: '', message: 'Unrecognised error body' };
  return { kind: 'server', status, code: isErrorCode(code) ? code : null, message };
}

export function getErrorCode(error: unknown): ErrorCode | null {
  return error instanceof ApiError && error.failure.kind === 'server' ? error.failure.code : null;
}

/** Whether the request received no response. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.failure.kind !== 'server';
}

/** Whether the server refused the request with a 4xx that repeating it will not change. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.failure.kind !== 'server') return false;
  return error.failure.status < 500 && error.failure.status !== 429;
}

/** Returns the user's wording of a server error code, such as one in a socket acknowledgement. */
export function getCodeMessage(code: string | null): string {
  return code && isErrorCode(code) ? i18n.t(`errors.codes.${code}`) : i18n.t('errors.unknown');
}

/** Returns the user's wording of anything thrown. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError && error.failure.kind !== 'server')
    return i18n.t(`errors.${error.failure.kind}`);
  return getCodeMessage(getErrorCode(error));
}
