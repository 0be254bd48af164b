import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import closeWithGrace from 'close-with-grace';
import { systemClock } from './adapters/clock.js';
import { createSmtpMailer } from './adapters/mailer.js';
import { createApp } from './app.js';
import { readEnvironment, serverEnvironmentSchema } from './config.js';
import { createDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { describeError } from './errors.js';
import { startJobs } from './jobs.js';
import { createRedis } from './redis.js';
import { createWorkerPool } from './workers/workerPool.js';

const DRAIN_TIMEOUT_MS = 8_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

const environment = readEnvironment(serverEnvironmentSchema);
const database = createDatabase(environment.DATABASE_URL);
const workerPool = createWorkerPool();
const redis = environment.REDIS_URL ? createRedis(environment.REDIS_URL) : undefined;

function exitWithError(message: string) {
  return (error: unknown) => {
    console.error(`${message}: ${JSON.stringify(describeError(error))}`);
    process.exit(1);
  };
}

await migrateDatabase(database).catch(exitWithError('Cannot migrate the database at DATABASE_URL'));
if (redis) {
  // `once` rejects with the cause, such as a wrong password; `connect` only reports a closed socket.
  await Promise.all([once(redis, 'ready'), redis.connect()]).catch(
    exitWithError('Cannot connect to REDIS_URL'),
  );
}

const { app, context } = await createApp(
  {
    database,
    workerPool,
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    pushSender: null,
    receiptVerifier: null,
    clock: systemClock,
  },
  {
    redis,
    logger: { level: environment.LOG_LEVEL },
    corsOrigins: environment.CORS_ORIGINS,
    trustedProxies: environment.TRUSTED_PROXIES,
  },
);
redis?.on('error', (error) => app.log.warn(describeError(error), 'Redis connection failed'));

await app
  .listen({ host: environment.HOST, port: environment.PORT })
  .catch(exitWithError('Cannot listen on HOST and PORT'));
const stopJobs = startJobs(context);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
  if (err) app.log.fatal(describeError(err), 'Shutting down after an uncaught error');
  // Closes each keep-alive connection after its last response.
  app.server.keepAliveTimeout = 1;
  // A phone without signal never completes the WebSocket closing handshake.
  await Promise.race([Promise.all([stopJobs(), app.close()]), sleep(DRAIN_TIMEOUT_MS)]);
  await Promise.all([database.$client.end(), workerPool.close()]);
  redis?.disconnect();
});
