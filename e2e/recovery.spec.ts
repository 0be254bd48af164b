import {
  createClubNight,
  getAddPointButton,
  getCourtScore,
  startGame,
  waitUntilLive,
} from './support/board';
import { expect, test, type CreateUser, type OpenDevice } from './support/fixtures';
import { installSocketProxy } from './support/socketProxy';

/** Sam has score entry open at 5–3, and Elena has the board open. */
async function openGameOnTwoDevices(createUser: CreateUser, openDevice: OpenDevice) {
  const { leader, member, sessionId, boardPath } = await createClubNight(createUser, {
    players: [['Priya'], ['Omar'], ['Yuki']],
  });
  const { scorePath } = await startGame(leader, sessionId, 1, { scoreA: 4, scoreB: 3 });
  const leaderPage = await openDevice(leader, boardPath);
  const memberPage = await openDevice(member, scorePath);
  await waitUntilLive(leaderPage, memberPage);
  await getAddPointButton(memberPage, 'A').tap();
  await expect(getCourtScore(leaderPage, 1, '5–3')).toBeVisible();
  return { leaderPage, memberPage, boardPath };
}

test('devices recover by themselves after the server is killed during a game', async ({
  createUser,
  openDevice,
  server,
}) => {
  const { leaderPage, memberPage } = await openGameOnTwoDevices(createUser, openDevice);

  await server.kill();
  await getAddPointButton(memberPage, 'B').tap();
  await expect(leaderPage.getByText('OFFLINE', { exact: true })).toBeVisible();
  await server.start();

  await expect(getCourtScore(leaderPage, 1, '5–4')).toBeVisible({ timeout: 20_000 });
  await waitUntilLive(leaderPage, memberPage);
});

test('scoring continues after the database connections are cut', async ({
  createUser,
  openDevice,
  server,
}) => {
  const { leaderPage, memberPage } = await openGameOnTwoDevices(createUser, openDevice);

  await Promise.all([
    server.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and pid <> pg_backend_pid()',
    ),
    getAddPointButton(memberPage, 'B').tap(),
  ]);
  await getAddPointButton(memberPage, 'B').tap();

  await expect(getCourtScore(leaderPage, 1, '5–5')).toBeVisible();
});

test('a cold start without the server shows the last board and keeps unsent points', async ({
  createUser,
  openDevice,
  server,
}) => {
  const { leaderPage, memberPage, boardPath } = await openGameOnTwoDevices(createUser, openDevice);
  await server.kill();
  await getAddPointButton(memberPage, 'B').tap();

  await memberPage.goto(boardPath);

  await expect(memberPage.getByText(/^Last updated/)).toBeVisible();
  await expect(getCourtScore(memberPage, 1, '5–4')).toBeVisible();
  await memberPage.goto('/settings');
  await server.start();
  await expect(getCourtScore(leaderPage, 1, '5–4')).toBeVisible({ timeout: 20_000 });
});

test('a link that dies without closing shows as offline after a tap', async ({
  createUser,
  openDevice,
}) => {
  const { memberPage } = await openGameOnTwoDevices(createUser, openDevice);
  const proxy = await installSocketProxy(memberPage);
  await memberPage.reload();
  await waitUntilLive(memberPage);

  proxy.hold();
  await getAddPointButton(memberPage, 'B').tap();

  await expect(memberPage.getByText('1 point will sync')).toBeVisible();
});

test('a phone that scored differently offline asks which score to keep', async ({
  createUser,
  openDevice,
}) => {
  const { leaderPage, memberPage } = await openGameOnTwoDevices(createUser, openDevice);
  await memberPage.context().setOffline(true);
  await expect(memberPage.getByText('OFFLINE', { exact: true })).toBeVisible();
  await getAddPointButton(memberPage, 'B').tap();
  await getCourtScore(leaderPage, 1, '5–3').tap();
  await getAddPointButton(leaderPage, 'A').tap();
  await leaderPage.getByRole('button', { name: 'Back', exact: true }).tap();

  await memberPage.context().setOffline(false);
  await expect(memberPage.getByText('The board shows 6–3, this phone has 5–4.')).toBeVisible();
  await memberPage.getByRole('button', { name: 'Use this phone’s 5–4' }).tap();

  await expect(getCourtScore(leaderPage, 1, '5–4')).toBeVisible();
});
