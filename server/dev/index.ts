import { systemClock } from '../src/adapters/clock.js';
import { createApp } from '../src/app.js';
import { createDatabase } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrate.js';
import { startJobs } from '../src/jobs.js';
import { consoleMailer } from './consoleMailer.js';
import { registerDemoRoutes } from './demo/demo.router.js';
import { seedDemoData } from './demo/seed.js';
import { createFakePushSender } from './fakePushSender.js';
import { fakeReceiptVerifier } from './fakeReceiptVerifier.js';
import { DEFAULT_DATABASE_URL, prepareLocalDatabase } from './localDatabase.js';
import { createSourceWorkerPool } from './sourceWorkerPool.js';

const port = Number(process.env.PORT ?? 4000);

await prepareLocalDatabase();
const database = createDatabase(DEFAULT_DATABASE_URL);
await migrateDatabase(database);

const { app, context } = await createApp(
  {
    database,
    mailer: consoleMailer,
    pushSender: createFakePushSender(),
    receiptVerifier: fakeReceiptVerifier,
    clock: systemClock,
    workerPool: createSourceWorkerPool(),
  },
  { logger: { level: 'warn' }, corsOrigins: true },
);
registerDemoRoutes(app, context);
await seedDemoData(context);

// Every interface, so that a phone on the same network can connect.
await app.listen({ host: '0.0.0.0', port }).catch((error: unknown) => {
  if (!(error instanceof Error && 'code' in error && error.code === 'EADDRINUSE')) throw error;
  console.error(`Port ${port} is in use: stop the program that listens on it, then try again.`);
  process.exit(1);
});
startJobs(context);
console.log(`Server ready on port ${port}. Sign-in codes are printed here.`);
