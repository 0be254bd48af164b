import closeWithGrace from 'close-with-grace';
import { Redis } from 'ioredis';
import { systemClock } from './adapters/clock.js';
import { createSmtpMailer } from './adapters/mailer.js';
import { createApp } from './app.js';
import { readEnvironment, serverEnvironmentSchema } from './config.js';
import { createDatabase } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { describeError } from './errors.js';
import { startJobs } from './jobs.js';
import { createWorkerPool } from './workers/workerPool.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

const environment = readEnvironment(serverEnvironmentSchema);
const database = createDatabase(environment.DATABASE_URL);
const workerPool = createWorkerPool();
const redis = environment.REDIS_URL ? new Redis(environment.REDIS_URL) : undefined;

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

try {
  await migrateDatabase(database);
} catch (error) {
  app.log.fatal(describeError(error), 'Cannot migrate the database at DATABASE_URL');
  process.exit(1);
}

await app.listen({ host: environment.HOST, port: environment.PORT });
const stopJobs = startJobs(context);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err }) => {
  if (err) app.log.fatal(describeError(err), 'Shutting down after an uncaught error');
  await stopJobs();
  await app.close();
  await Promise.all([database.$client.end(), workerPool.close()]);
  redis?.disconnect();
});
