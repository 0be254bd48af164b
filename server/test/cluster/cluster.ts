import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { Redis } from 'ioredis';
import { expect, onTestFinished } from 'vitest';
import {
  findFreePort,
  LOOPBACK_ADDRESS,
  stopProcess,
  waitForOutput,
} from '../harness/childProcess.js';
import { createTestDatabase, startTestProcess, TEST_CLUB } from '../harness/fixtures.js';
import { seedClub } from '../harness/seedClubs.js';

/** A redis-server of the test's own, without persistence, that keeps its port across restarts. */
export async function createRedis() {
  const port = await findFreePort();
  const url = `redis://${LOOPBACK_ADDRESS}:${port}`;
  let child: ChildProcess | undefined;
  const kill = async () => {
    if (child) await stopProcess(child, 'SIGKILL');
  };
  onTestFinished(kill);

  return {
    url,
    kill,
    async start() {
      const options = ['--bind', LOOPBACK_ADDRESS, '--port', String(port), '--save', ''];
      child = spawn('redis-server', options, { cwd: tmpdir() });
      await once(child, 'spawn');
      await waitForOutput(child, 'Ready to accept connections');
    },
    /** Leaves the connections open and unanswered, as a network partition does. */
    suspend: () => child?.kill('SIGSTOP'),
    /** Waits until both server processes are connected and reading the stream. */
    async waitForServers() {
      const client = new Redis(url);
      // Each process holds three connections, of which one blocks in XREAD.
      await expect
        .poll(() => client.info('clients'))
        .toMatch(/connected_clients:7\b.*blocked_clients:2\b/s);
      client.disconnect();
    },
  };
}

/** Starts Redis, then two processes at the same time on one empty database, and adds a club. */
export async function startCluster() {
  const redis = await createRedis();
  await redis.start();
  const { url, database } = await createTestDatabase();
  const environment = { DATABASE_URL: url, REDIS_URL: redis.url };
  const [first, second] = await Promise.all([
    startTestProcess(environment),
    startTestProcess(environment),
  ]);
  await redis.waitForServers();
  return { first, second, redis, database, club: await seedClub(database, TEST_CLUB) };
}
