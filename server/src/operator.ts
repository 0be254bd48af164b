import { z } from 'zod';
import { databaseEnvironmentSchema, readEnvironment } from './config.js';
import { createDatabase, type Database } from './db/database.js';
import { migrateDatabase } from './db/migrate.js';
import { ApiError } from './errors.js';
import { emailSchema } from './modules/auth/auth.schema.js';
import { listAllFeedback } from './modules/feedback/feedback.service.js';
import { setPremiumUntil } from './modules/premium/premium.service.js';

const USAGE = `Usage: npm run operator -- <command>
  migrate                             apply pending migrations
  list-feedback [count]               print the newest messages as JSON lines (default 50)
  grant-premium <email> <YYYY-MM-DD>  grant premium until the end of that day (UTC)
  revoke-premium <email>`;

const commandSchema = z.union([
  z.tuple([z.literal('migrate')]),
  z.tuple([z.literal('list-feedback'), z.coerce.number().int().positive().optional()]),
  z.tuple([z.literal('grant-premium'), emailSchema, z.iso.date()]),
  z.tuple([z.literal('revoke-premium'), emailSchema]),
]);

async function runCommand(database: Database, command: z.infer<typeof commandSchema>) {
  switch (command[0]) {
    case 'migrate':
      return migrateDatabase(database);
    case 'list-feedback':
      for (const row of await listAllFeedback(database, command[1] ?? 50)) {
        console.log(JSON.stringify(row));
      }
      return;
    case 'grant-premium':
      return setPremiumUntil(database, command[1], new Date(`${command[2]}T23:59:59.999Z`));
    case 'revoke-premium':
      return setPremiumUntil(database, command[1], null);
  }
}

const command = commandSchema.safeParse(process.argv.slice(2));
if (!command.success) {
  console.error(USAGE);
  process.exit(2);
}

const database = createDatabase(readEnvironment(databaseEnvironmentSchema).DATABASE_URL);
try {
  await runCommand(database, command.data);
} catch (error) {
  if (!(error instanceof ApiError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await database.$client.end();
}
