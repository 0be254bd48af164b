import { writeFile } from 'node:fs/promises';
import { consoleMailer } from '../dev/consoleMailer.js';
import { DEFAULT_DATABASE_URL } from '../dev/localDatabase.js';
import { systemClock } from '../src/adapters/clock.js';
import { createApp } from '../src/app.js';
import { createDatabase } from '../src/db/database.js';
import { createWorkerPool } from '../src/workers/workerPool.js';

// The pool connects on its first query, so this script needs no running database.
const { app } = await createApp({
  database: createDatabase(DEFAULT_DATABASE_URL),
  mailer: consoleMailer,
  pushSender: null,
  receiptVerifier: null,
  clock: systemClock,
  workerPool: createWorkerPool(),
});
await app.ready();
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(app.swagger(), null, 2)}\n`,
);
await app.close();
