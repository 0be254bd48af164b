import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, afterEach, expect, inject } from 'vitest';
import { createFakePushSender } from '../../dev/fakePushSender.js';
import { fakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import { dropDatabase } from '../../dev/localDatabase.js';
import { createSourceWorkerPool } from '../../dev/sourceWorkerPool.js';
import type { Mailer } from '../../src/adapters/mailer.js';
import { createApp, type AppOptions } from '../../src/app.js';
import type { Dependencies } from '../../src/context.js';
import { createDatabase } from '../../src/db/database.js';
import { users } from '../../src/db/schema.js';
import { signIn } from '../../src/modules/auth/auth.service.js';
import type { Profile } from '../../src/modules/player/player.schema.js';
import { requireDefined } from './assertions.js';
import { TestClient, type TestUser } from './client.js';
import { TestClock } from './clock.js';
import { copyDatabase } from './database.js';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

// A test sends requests faster than any phone. The tests of the limits set their own.
const HIGH_RATE_LIMIT = { points: 1_000_000, duration: 60 };
const TEST_RATE_LIMITS = {
  anonymous: HIGH_RATE_LIMIT,
  request: HIGH_RATE_LIMIT,
  socketEvent: HIGH_RATE_LIMIT,
  leagueSchedule: HIGH_RATE_LIMIT,
};

function createRecordingMailer() {
  const messages: Parameters<Mailer['send']>[0][] = [];
  const mailer: Mailer = {
    send(message) {
      messages.push(message);
      return Promise.resolve();
    },
  };
  const getLastCode = () => requireDefined(messages.at(-1)?.text.match(/\d{6}/)?.[0]);
  return { ...mailer, messages, getLastCode };
}

/**
 * Starts the real app on its own database, for the calling test file. No job runs by itself.
 * A test fails if it leaves an error in `logLines`; one that expects an error removes the lines.
 */
export async function startTestServer(
  options: AppOptions = {},
  overrides: Partial<Dependencies> = {},
) {
  const databaseUrl = await copyDatabase(inject('templateDatabaseName'));
  const dependencies = {
    database: createDatabase(databaseUrl),
    mailer: createRecordingMailer(),
    pushSender: createFakePushSender(() => undefined),
    receiptVerifier: fakeReceiptVerifier,
    clock: new TestClock(),
    workerPool: createSourceWorkerPool(),
  };
  const { database, clock, workerPool } = dependencies;
  const logLines: string[] = [];
  const { app, context } = await createApp(
    { ...dependencies, ...overrides },
    {
      logger: { level: 'info', stream: { write: (line) => void logLines.push(line) } },
      rateLimits: TEST_RATE_LIMITS,
      ...options,
    },
  );
  await app.listen({ host: '127.0.0.1', port: 0 });

  const clients: TestClient[] = [];
  afterEach(() => {
    for (const client of clients) client.disconnect();
    expect(logLines.splice(0).filter((line) => /^\{"level":[56]0/.test(line))).toEqual([]);
  });
  afterAll(async () => {
    await app.close();
    await Promise.all([database.$client.end(), workerPool.close()]);
    await dropDatabase(databaseUrl);
  });

  function createClient(token = '', headers?: Record<string, string>): TestClient {
    const client = new TestClient(app, token, headers);
    clients.push(client);
    return client;
  }

  /** Signs in without a code. A new `email` gets an account without a profile. */
  async function signInAs(email = `${randomUUID()}@example.com`): Promise<TestUser> {
    const { token, user } = await signIn(database, email, clock.now());
    return Object.assign(createClient(token), { id: user.id, email });
  }

  async function createUser(profile: Partial<Profile> = {}): Promise<TestUser> {
    const user = await signInAs();
    await database
      .update(users)
      .set({ displayName: 'Player', grade: 'C', ...profile })
      .where(eq(users.id, user.id));
    return user;
  }

  return {
    ...dependencies,
    app,
    context,
    databaseUrl,
    logLines,
    createClient,
    signInAs,
    createUser,
  };
}
