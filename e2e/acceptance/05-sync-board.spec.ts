import {
  createClubNight,
  dragTag,
  getCourt,
  getEmptySlot,
  getTag,
  waitUntilLive,
} from '../support/board';
import { API_HOST } from '../support/environment';
import { expect, test } from '../support/fixtures';

test('a tag dragged to court 2 shows on the other device within 2 s, with no HTTP request', async ({
  createUser,
  openDevice,
}) => {
  const { leader, member, boardPath } = await createClubNight(createUser, {
    players: [['Priya'], ['Omar']],
  });
  const leaderPage = await openDevice(leader, boardPath);
  const memberPage = await openDevice(member, boardPath);
  await waitUntilLive(memberPage, leaderPage);
  await memberPage.waitForLoadState('networkidle');
  const requestedUrls: string[] = [];
  memberPage.on('request', (request) => requestedUrls.push(request.url()));

  await dragTag(getTag(leaderPage, 'Priya'), getEmptySlot(leaderPage, 2));

  await expect(getTag(getCourt(memberPage, 2), 'Priya')).toBeVisible({ timeout: 2000 });
  expect(requestedUrls.filter((url) => url.includes(API_HOST))).toEqual([]);
});
