import { Redis } from 'ioredis';

/** How long the Socket.IO adapter blocks in XREAD. Must be well below `REPLY_TIMEOUT_MS`. */
export const STREAM_BLOCK_MS = 500;
const REPLY_TIMEOUT_MS = 2_000;
const RECONNECT_DELAY_MS = 500;

/** Commands fail quickly in an outage: board writes wait for them, and can do without them. */
export function createRedis(url: string): Redis {
  return new Redis(url, {
    lazyConnect: true,
    maxRetriesPerRequest: 0,
    // ioredis leaves a failed resubscription unhandled, and no message here travels by Pub/Sub.
    autoResubscribe: false,
    socketTimeout: REPLY_TIMEOUT_MS,
    retryStrategy: () => RECONNECT_DELAY_MS,
  });
}
