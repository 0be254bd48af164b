import {
  createClubNight,
  getAddPointButton,
  getCourt,
  getCourtScore,
  getTag,
  startGame,
  waitUntilLive,
} from '../support/board';
import { expect, test } from '../support/fixtures';

test('a game continues at 21–20, finishes at 22–20, and returns its players to the queue', async ({
  createUser,
  openDevice,
}) => {
  const { leader, member, sessionId, boardPath } = await createClubNight(createUser, {
    players: [['Priya'], ['Omar'], ['Yuki']],
  });
  await startGame(leader, sessionId, 1, { scoreA: 20, scoreB: 20 });
  const leaderPage = await openDevice(leader, boardPath);
  const memberPage = await openDevice(member, boardPath);
  await waitUntilLive(leaderPage, memberPage);
  await getCourtScore(memberPage, 1, '20–20').tap();

  await getAddPointButton(memberPage, 'A').tap();

  await expect(getCourtScore(leaderPage, 1, '21–20')).toBeVisible();
  await expect(memberPage.getByText('Game point')).toBeVisible();

  await getAddPointButton(memberPage, 'A').tap();

  await expect(memberPage.getByText('Winner')).toBeVisible();
  await expect(getCourt(leaderPage, 1).getByText('Free')).toBeVisible();
  for (const name of ['Sam', 'Priya', 'Omar', 'Yuki']) {
    await expect(getTag(leaderPage, name)).toHaveAccessibleName(/in the queue · 1 game played/);
  }
});
