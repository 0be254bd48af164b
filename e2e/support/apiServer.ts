import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { expect } from '@playwright/test';
import { Client, type QueryResultRow } from 'pg';

import {
  API_PORT,
  API_URL,
  DATABASE_NAME,
  getDatabaseUrl,
  SERVER_DIRECTORY,
  SMTP_PORT,
  WEB_URL,
} from './environment';

const processOptions = {
  cwd: SERVER_DIRECTORY,
  env: {
    ...process.env,
    DATABASE_URL: getDatabaseUrl(),
    SMTP_URL: `smtp://127.0.0.1:${SMTP_PORT}`,
    MAIL_FROM: 'sign-in@shuttleboard.test',
    HOST: '127.0.0.1',
    PORT: String(API_PORT),
    CORS_ORIGINS: WEB_URL,
    LOG_LEVEL: 'error',
  },
};

async function runQuery<Row extends QueryResultRow>(
  databaseName: string,
  sql: string,
  values?: unknown[],
) {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  try {
    return (await client.query<Row>(sql, values)).rows;
  } finally {
    await client.end();
  }
}

const dropDatabase = () =>
  runQuery('postgres', `DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`);

const isHealthy = () =>
  fetch(`${API_URL}/health`).then(
    (response) => response.ok,
    () => false,
  );

export type ApiServer = Awaited<ReturnType<typeof startApiServer>>;

/** Starts the built production server on an empty database. */
export async function startApiServer() {
  let serverProcess: ChildProcess | undefined;

  /** Does nothing while the server runs. */
  async function startProcess() {
    serverProcess ??= spawn(process.execPath, ['dist/index.js'], {
      ...processOptions,
      stdio: 'inherit',
    });
    await expect.poll(isHealthy, { timeout: 60_000, intervals: [100] }).toBe(true);
  }

  /** Ends the process without a graceful shutdown, as a crash would. */
  async function killProcess() {
    if (serverProcess?.kill('SIGKILL')) await once(serverProcess, 'exit');
    serverProcess = undefined;
  }

  await dropDatabase();
  await runQuery('postgres', `CREATE DATABASE ${DATABASE_NAME}`);
  await startProcess();

  return {
    start: startProcess,
    kill: killProcess,
    query: <Row extends QueryResultRow>(sql: string, values?: unknown[]) =>
      runQuery<Row>(DATABASE_NAME, sql, values),
    runOperatorCommand: (...commandArguments: string[]) =>
      execFileSync(process.execPath, ['dist/operator.js', ...commandArguments], {
        ...processOptions,
        encoding: 'utf8',
      }),
    async close() {
      await killProcess();
      await dropDatabase();
    },
  };
}
