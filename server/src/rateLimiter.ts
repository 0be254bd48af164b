import type { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError, type ErrorCode } from './errors.js';

/** `points` requests per `duration` seconds. */
export const DEFAULT_RATE_LIMITS = {
  /** Per IP address, without a valid token. Admits 200 people who sign in on one Wi-Fi. */
  anonymous: { points: 2_000, duration: 600 },
  /** Per user. */
  request: { points: 600, duration: 60 },
  /** Per user. */
  socketEvent: { points: 300, duration: 10 },
  /** Per user; only wrong codes count. */
  inviteCode: { points: 10, duration: 600 },
  /** Per user; each one occupies a worker thread. */
  leagueSchedule: { points: 60, duration: 60 },
};

export type RateLimits = typeof DEFAULT_RATE_LIMITS;
export type RateLimiters = ReturnType<typeof createRateLimiters>;

function createRateLimiter(
  name: string,
  limit: RateLimits['request'],
  code: ErrorCode,
  redis?: Redis,
) {
  const memoryLimiter = new RateLimiterMemory(limit);
  const limiter = redis
    ? new RateLimiterRedis({
        ...limit,
        storeClient: redis,
        keyPrefix: `rate:${name}`,
        rejectIfRedisNotReady: true,
        insuranceLimiter: memoryLimiter,
      })
    : memoryLimiter;

  return {
    async consume(key: string): Promise<void> {
      try {
        await limiter.consume(key);
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError(
          code,
          `limit=${name} allows ${limit.points} per ${limit.duration} s; retryAfterMs=${rejection.msBeforeNext}`,
        );
      }
    },
    async refund(key: string): Promise<void> {
      await limiter.reward(key);
    },
  };
}

/** With `redis`, all server processes share the counters. */
export function createRateLimiters(limits: RateLimits, redis?: Redis) {
  const create = (name: keyof RateLimits, code: ErrorCode = 'RATE_LIMITED') =>
    createRateLimiter(name, limits[name], code, redis);
  return {
    anonymous: create('anonymous'),
    request: create('request'),
    socketEvent: create('socketEvent'),
    inviteCode: create('inviteCode', 'INVITE_ATTEMPT_LIMIT_REACHED'),
    leagueSchedule: create('leagueSchedule'),
  };
}
