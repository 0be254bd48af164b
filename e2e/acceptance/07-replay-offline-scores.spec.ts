import {
  createClubNight,
  getAddPointButton,
  getCourtScore,
  startGame,
  waitUntilLive,
} from '../support/board';
import { expect, test } from '../support/fixtures';

test('three points added offline reach the other device after reconnecting', async ({
  createUser,
  openDevice,
}) => {
  const { leader, member, sessionId, boardPath } = await createClubNight(createUser, {
    players: [['Priya'], ['Omar'], ['Yuki']],
  });
  await startGame(leader, sessionId, 1);
  const leaderPage = await openDevice(leader, boardPath);
  const memberPage = await openDevice(member, boardPath);
  await waitUntilLive(leaderPage, memberPage);
  await memberPage.context().setOffline(true);
  await expect(memberPage.getByText('OFFLINE', { exact: true })).toBeVisible();

  await getCourtScore(memberPage, 1, '0–0').tap();
  for (const side of ['A', 'B', 'A'] as const) await getAddPointButton(memberPage, side).tap();

  await expect(memberPage.getByText('3 points will sync').last()).toBeVisible();
  await expect(getCourtScore(leaderPage, 1, '0–0')).toBeVisible();

  await memberPage.context().setOffline(false);

  await expect(getCourtScore(leaderPage, 1, '2–1')).toBeVisible();
  await waitUntilLive(memberPage);
});
