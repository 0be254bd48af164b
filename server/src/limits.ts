import { ApiError, type ErrorCode } from './errors.js';

export const MAX_BODY_BYTES = 64 * 1024;
export const MAX_SOCKET_MESSAGE_BYTES = 16 * 1024;
export const PAGE_SIZE = 30;

const MAX_COUNT_BY_CODE = {
  GROUP_LIMIT_REACHED: 50,
  MEMBER_LIMIT_REACHED: 1_000,
  GUEST_LIMIT_REACHED: 500,
  SESSION_LIMIT_REACHED: 100,
  SEASON_LIMIT_REACHED: 500,
  ATTENDEE_LIMIT_REACHED: 400,
  GAME_LIMIT_REACHED: 5_000,
  QUEUED_GAME_LIMIT_REACHED: 40,
  PAIRING_LIMIT_REACHED: 100,
  BOARD_LIMIT_REACHED: 20,
  FEEDBACK_LIMIT_REACHED: 20,
  CODE_REQUEST_LIMIT_REACHED: 5,
} as const satisfies Partial<Record<ErrorCode, number>>;

/** Refuses to add one more item to a collection that already holds `currentCount`. */
export function assertBelowLimit(code: keyof typeof MAX_COUNT_BY_CODE, currentCount: number): void {
  const maxCount = MAX_COUNT_BY_CODE[code];
  if (currentCount >= maxCount) {
    throw new ApiError(code, `currentCount=${currentCount} has reached maxCount=${maxCount}`);
  }
}
