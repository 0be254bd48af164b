import { describe, expect, test } from 'vitest';
import { DEFAULT_RATE_LIMITS } from '../../src/rateLimiter.js';
import { sendHttpRequest } from '../harness/device.js';
import { openBoard } from '../harness/fixtures.js';
import { getItem } from '../harness/getItem.js';
import { startCluster } from './cluster.js';

const MEMBER_INDEX = 11;

describe.each(['running', 'down'])('while Redis is %s', (redisState) => {
  /** Opens the board of one member, and of a leader, on both processes. */
  async function openDevices() {
    const { first, second, club, redis } = await startCluster();
    const openOnBoth = (index: number) =>
      Promise.all([first, second].map((server) => openBoard(server, club, index)));
    const devices = [...(await openOnBoth(MEMBER_INDEX)), ...(await openOnBoth(0))];
    if (redisState === 'down') await redis.kill();
    return { first, club, listConnected: () => devices.map(({ socket }) => socket.connected) };
  }

  test('a removed member is disconnected on both processes', async () => {
    const { first, club, listConnected } = await openDevices();

    await sendHttpRequest(first.url, getItem(club.members, 0), {
      method: 'DELETE',
      path: `/groups/${club.groupId}/members/${getItem(club.members, MEMBER_INDEX).userId}`,
    });

    await expect.poll(listConnected).toEqual([false, false, true, true]);
  });

  test('a signed-out token is disconnected on both processes', async () => {
    const { first, club, listConnected } = await openDevices();

    await sendHttpRequest(first.url, getItem(club.members, MEMBER_INDEX), {
      method: 'DELETE',
      path: '/auth/token',
    });

    await expect.poll(listConnected).toEqual([false, false, true, true]);
  });
});

test('a promotion, which only Redis announces, disconnects the member on the other process', async () => {
  const { first, second, club } = await startCluster();
  const { socket, member } = await openBoard(second, club, MEMBER_INDEX);

  await sendHttpRequest(first.url, getItem(club.members, 0), {
    method: 'PUT',
    path: `/groups/${club.groupId}/members/${member.userId}/role`,
    body: { role: 'coleader' },
  });

  await expect.poll(() => socket.connected).toBe(false);
});

test('requests to both processes count against one rate limit', async () => {
  const { first, second, club } = await startCluster();
  const { points } = DEFAULT_RATE_LIMITS.inviteCode;
  const request = { method: 'POST', path: '/groups/join', body: { inviteCode: 'ZZZZZZ' } };

  const statuses = [];
  for (let index = 0; index < points + 2; index++) {
    const { url } = getItem([first, second], index);
    statuses.push((await sendHttpRequest(url, getItem(club.members, 0), request)).status);
  }

  expect(statuses).toEqual([...new Array<number>(points).fill(404), 429, 429]);
});
