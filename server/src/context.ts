import type { FastifyBaseLogger } from 'fastify';
import type { Clock } from './adapters/clock.js';
import type { Mailer } from './adapters/mailer.js';
import type { PushSender } from './adapters/pushSender.js';
import type { ReceiptVerifier } from './adapters/receiptVerifier.js';
import type { Database } from './db/database.js';
import type { BoardCache } from './modules/board/board.cache.js';
import type { RateLimiters } from './rateLimiter.js';
import type { Realtime } from './socket/realtime.js';
import type { WorkerPool } from './workers/workerPool.js';

/** What an entry point hands to `createApp`. */
export interface Dependencies {
  database: Database;
  mailer: Mailer;
  /** Null when no push adapter is configured: announcements then appear only in the app. */
  pushSender: PushSender | null;
  /** Null when no store adapter is configured: purchases are then unavailable. */
  receiptVerifier: ReceiptVerifier | null;
  clock: Clock;
  workerPool: WorkerPool;
}

/** The first parameter of every service function. */
export interface Context extends Dependencies {
  logger: FastifyBaseLogger;
  realtime: Realtime;
  rateLimiters: RateLimiters;
  boardCache: BoardCache;
}
