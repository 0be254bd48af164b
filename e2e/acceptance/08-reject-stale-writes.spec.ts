import {
  createClubNight,
  getCourt,
  getSnapshot,
  getTag,
  startGame,
  waitUntilLive,
} from '../support/board';
import { expect, test } from '../support/fixtures';
import { installSocketProxy } from '../support/socketProxy';

test('of two leaders who edit one game at once, the stale one is rejected and reloads', async ({
  createUser,
  openDevice,
}) => {
  const { leader, member, group, sessionId, boardPath } = await createClubNight(createUser, {
    players: [['Priya'], ['Omar'], ['Yuki'], ['Liam'], ['Grace']],
  });
  await leader.api.PUT('/groups/{groupId}/members/{userId}/role', {
    params: { path: { groupId: group.id, userId: member.id } },
    body: { role: 'coleader' },
  });
  await startGame(leader, sessionId, 1);
  const firstPage = await openDevice(leader, boardPath);
  const secondPage = await openDevice(member, '/settings');
  const proxy = await installSocketProxy(secondPage);
  await secondPage.goto(boardPath);
  await waitUntilLive(firstPage, secondPage);
  await getTag(firstPage, 'Liam').tap();
  await getTag(secondPage, 'Grace').tap();
  const joinCount = proxy.countSent('join');

  proxy.hold();
  await getTag(firstPage, 'Priya').tap();
  await expect(getTag(getCourt(firstPage, 1), 'Liam')).toBeVisible();
  await getTag(secondPage, 'Omar').tap();
  await expect.poll(() => proxy.countSent('move')).toBe(1);
  proxy.release();

  await expect(secondPage.getByText('Someone else changed that first.')).toBeVisible();
  await expect(getTag(getCourt(secondPage, 1), 'Liam')).toBeVisible();
  await expect(getTag(getCourt(secondPage, 1), 'Omar')).toBeVisible();
  expect(proxy.countReceived('reject')).toBe(1);
  await expect.poll(() => proxy.countSent('join')).toBeGreaterThan(joinCount);
  expect((await getSnapshot(leader, sessionId)).games).toMatchObject([{ version: 2 }]);
});
