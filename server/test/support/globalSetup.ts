import type { TestProject } from 'vitest/node';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '../../dev/localDatabase.js';
import { createDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { generateDatabaseName } from './database.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database per run. Each test file works on its own copy. */
export default async function createTemplateDatabase(project: TestProject) {
  const templateName = generateDatabaseName();
  const templateUrl = getDatabaseUrl(templateName);
  await createDatabaseIfMissing(templateUrl);
  const database = createDatabase(templateUrl);
  await migrateDatabase(database);
  await database.$client.end();
  project.provide('templateDatabaseName', templateName);
  return () => dropDatabase(templateUrl);
}
