import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/localDatabase.js';
import { createDatabase } from '../../src/db/database.js';
import { generateDatabaseName } from '../support/database.js';

export type TemporaryDatabase = Awaited<ReturnType<typeof createTemporaryDatabase>>;

/** Creates an empty database. The first server process that uses it applies the migrations. */
export async function createTemporaryDatabase() {
  const name = generateDatabaseName();
  const url = getDatabaseUrl(name);
  await createDatabaseIfMissing(url);
  const database = createDatabase(url);
  return {
    name,
    url,
    database,
    async drop() {
      await database.$client.end();
      await dropDatabase(url);
    },
  };
}
