import { once } from 'node:events';
import { describe, expect, test } from 'vitest';
import { getDatabaseUrl } from '../../dev/localDatabase.js';
import { runTransaction } from '../../src/db/transaction.js';
import { sendHttpRequest } from '../harness/device.js';
import { createTestDatabase, openBoard, startTestProcess } from '../harness/fixtures.js';
import { getItem } from '../harness/getItem.js';
import { startDeployment } from './deployment.js';

describe('SIGTERM', () => {
  test('closes sockets in a way that makes clients reconnect, and exits with status 0', async () => {
    const { server, club } = await startDeployment();
    const { socket } = await openBoard(server, club);
    const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));

    expect(await server.stop('SIGTERM')).toBe(0);
    expect(await disconnection).toBe('transport close');
  });

  test('completes a request that is in flight', async () => {
    const { server, club, database } = await startDeployment();
    const { socket } = await openBoard(server, club);
    const exit = once(server.child, 'exit');

    // The row lock holds the request until the shutdown has begun.
    const { response } = await runTransaction(database, async (transaction) => {
      await transaction.database.execute('select from sessions for update');
      const request = { method: 'PUT', path: `/sessions/${club.liveSessionId}/courts/3` };
      const response = sendHttpRequest(server.url, getItem(club.members, 0), request);
      const waitingQuery = `select from pg_stat_activity
        where datname = current_database() and wait_event_type = 'Lock'`;
      await expect.poll(async () => (await database.execute(waitingQuery)).rowCount).toBe(1);
      server.child.kill('SIGTERM');
      await expect.poll(() => socket.connected).toBe(false);
      return { response };
    });

    expect((await response).status).toBe(200);
    expect(await exit).toEqual([0, null]);
  });
});

describe('start-up', () => {
  test('names each invalid variable without its value', async () => {
    const start = startTestProcess({ DATABASE_URL: 'mysql://user:secret@db', PORT: 'http' });

    await expect(start).rejects.toThrow(/exitCode=1.*: DATABASE_URL: .*: PORT: /s);
    await expect(start).rejects.not.toThrow('secret');
  });

  test('refuses a database that does not exist', async () => {
    const start = startTestProcess({ DATABASE_URL: getDatabaseUrl('shuttleboard_missing') });

    await expect(start).rejects.toThrow(/exitCode=1.*DATABASE_URL.*does not exist/s);
  });

  test('refuses a port that is in use', async () => {
    const { url } = await createTestDatabase();
    const { port } = await startTestProcess({ DATABASE_URL: url });

    const start = startTestProcess({ DATABASE_URL: url, PORT: port });

    await expect(start).rejects.toThrow(/exitCode=1.*Cannot listen on HOST and PORT/s);
  });
});
