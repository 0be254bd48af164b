import { DrizzleQueryError } from 'drizzle-orm';
import { z } from 'zod';

const HTTP_STATUS_BY_CODE = {
  VALIDATION_FAILED: 400,
  CODE_INVALID: 400,
  RECEIPT_INVALID: 400,
  SCORE_UNREACHABLE: 400,
  LINE_UP_INVALID: 400,
  TEAMS_INVALID: 400,
  SESSION_IN_PAST: 400,
  UNAUTHENTICATED: 401,
  NOT_A_MEMBER: 403,
  FORBIDDEN: 403,
  PROFILE_INCOMPLETE: 403,
  MEMBER_REMOVED: 403,
  NOT_FOUND: 404,
  INVITE_CODE_INVALID: 404,
  STALE_VERSION: 409,
  OWNER_CANNOT_LEAVE: 409,
  SESSION_FULL: 409,
  SESSION_STARTED: 409,
  SESSION_NOT_PUBLISHED: 409,
  SESSION_ALREADY_PUBLISHED: 409,
  SESSION_NOT_LIVE: 409,
  SESSION_CLOSED: 409,
  CAPACITY_BELOW_ATTENDEE_COUNT: 409,
  FORMAT_LOCKED: 409,
  GAMES_ON_COURT: 409,
  COURT_IN_USE: 409,
  LAST_COURT: 409,
  SIDE_FULL: 409,
  PLAYER_ON_COURT: 409,
  PLAYER_UNAVAILABLE: 409,
  GAME_IN_PROGRESS: 409,
  GAME_NOT_ON_COURT: 409,
  GAME_NOT_FINISHED: 409,
  GAME_NOT_QUEUED: 409,
  REOPEN_EXPIRED: 409,
  NOT_ENOUGH_PLAYERS: 409,
  GENDER_MODE_UNMET: 409,
  NO_PLAYABLE_GAME: 409,
  LEAGUE_ALREADY_CONFIRMED: 409,
  LEAGUE_STARTED: 409,
  LEAGUE_PLAYERS_CHANGED: 409,
  LEAGUE_LINE_UP_FIXED: 409,
  RECEIPT_IN_USE: 409,
  PURCHASES_UNAVAILABLE: 409,
  GROUP_LIMIT_REACHED: 409,
  MEMBER_LIMIT_REACHED: 409,
  GUEST_LIMIT_REACHED: 409,
  SESSION_LIMIT_REACHED: 409,
  SEASON_LIMIT_REACHED: 409,
  ATTENDEE_LIMIT_REACHED: 409,
  GAME_LIMIT_REACHED: 409,
  QUEUED_GAME_LIMIT_REACHED: 409,
  PAIRING_LIMIT_REACHED: 409,
  BOARD_LIMIT_REACHED: 409,
  BODY_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  CODE_REQUEST_LIMIT_REACHED: 429,
  SIGN_IN_PAUSED: 429,
  INVITE_ATTEMPT_LIMIT_REACHED: 429,
  FEEDBACK_LIMIT_REACHED: 429,
  INTERNAL_ERROR: 500,
  MAIL_UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_CODE;

export const apiErrorSchema = z
  .object({
    code: z.enum(Object.keys(HTTP_STATUS_BY_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string(),
  })
  .meta({ id: 'ApiError' });

/** A refusal that the caller can act on. `message` is for developers; the app translates `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
  ) {
    super(message);
  }

  get httpStatus(): number {
    return HTTP_STATUS_BY_CODE[this.code];
  }

  toJSON(): z.infer<typeof apiErrorSchema> {
    return { code: this.code, message: this.message };
  }
}

export class StaleVersionError extends ApiError {
  constructor(
    readonly gameId: string | null,
    readonly currentVersion: number,
    receivedVersion: number,
  ) {
    super(
      'STALE_VERSION',
      `version=${receivedVersion} is stale: gameId=${gameId ?? 'null'} currentVersion=${currentVersion}`,
    );
  }
}

export class NotReadyError extends ApiError {
  constructor() {
    super('INTERNAL_ERROR', 'the database at DATABASE_URL is unreachable');
  }

  override get httpStatus(): number {
    return 503;
  }
}

export function requireFound<Value>(value: Value | null | undefined, description: string): Value {
  if (value === undefined || value === null) {
    throw new ApiError('NOT_FOUND', `${description} does not exist`);
  }
  return value;
}

const EMAIL_PATTERN = /[^\s<>"']+@[^\s<>"']+/g;

/** Returns log fields without query parameters or email addresses, which errors often quote. */
export function describeError(error: unknown): Record<string, unknown> {
  if (error instanceof DrizzleQueryError) {
    return { query: error.query, ...describeError(error.cause) };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(EMAIL_PATTERN, (match) =>
      match.includes('node_modules') ? match : '[email]',
    ),
  };
}
