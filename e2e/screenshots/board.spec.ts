import {
  createClubNight,
  getAddPointButton,
  getCenter,
  getEmptySlot,
  getTag,
  liftTag,
  startGame,
  waitUntilLive,
} from '../support/board';
import { captureScreen } from '../support/captureScreen';
import { expect, test, type CreateUser } from '../support/fixtures';
import { CLUB_PLAYERS, listManyPlayers } from '../support/players';
import { installSocketProxy } from '../support/socketProxy';
import { tapButton } from '../support/ui';

const TABLET = { width: 1180, height: 820 };
const SCORES = [
  { scoreA: 20, scoreB: 18 },
  { scoreA: 9, scoreB: 12 },
  { scoreA: 2, scoreB: 1 },
];

async function createBusyNight(
  createUser: CreateUser,
  server: { query(sql: string, values: unknown[]): Promise<unknown> },
) {
  const night = await createClubNight(createUser, { courtCount: 4, players: CLUB_PLAYERS });
  const scorePaths = [];
  for (const [index, score] of SCORES.entries())
    scorePaths.push((await startGame(night.leader, night.sessionId, index + 1, score)).scorePath);
  // Ages the night, so that timers and waits show typical values.
  await server.query(
    `update games set started_at = now() - (16 - 5 * court) * interval '61 s' where session_id = $1`,
    [night.sessionId],
  );
  await server.query(
    `update attendances set waiting_since = waiting_since - interval '9 min', games_played = 2 where session_id = $1`,
    [night.sessionId],
  );
  await server.query('update sessions set sequence_number = sequence_number + 1 where id = $1', [
    night.sessionId,
  ]);
  return { ...night, scorePath: scorePaths[0] ?? '' };
}

test('the board of a leader', async ({ createUser, openDevice, server }) => {
  const { leader, sessionId, boardPath } = await createBusyNight(createUser, server);
  const page = await openDevice(leader, boardPath);
  await captureScreen(page, 'board-leader', 'LIVE');

  const drag = await liftTag(getTag(page, 'Yuki'));
  await drag.moveTo({ ...(await getCenter(getEmptySlot(page, 4))), x: 130 });
  await page.screenshot({ path: 'screenshots/board-dragging.png' });
  await drag.drop();
  await getTag(page, 'Grace').tap();
  await tapButton(page, 'Rest here');
  await tapButton(page, 'Resting 1');
  await captureScreen(page, 'board-queue-expanded', 'Grace');
  await tapButton(page, 'More options');
  await captureScreen(page, 'board-menu', 'Close session');
  await tapButton(page, /^Close$/);

  await page.setViewportSize(TABLET);
  await getTag(page, 'Omar').tap();
  await page.screenshot({ path: 'screenshots/board-tablet-selected.png' });
  await tapButton(page, 'Cancel');
  await page.screenshot({ path: 'screenshots/board-tablet.png' });
  await page.goto(`/session/${sessionId}/wall`);
  await waitUntilLive(page);
  await page.screenshot({ path: 'screenshots/wall-tablet.png' });
  await captureScreen(page, 'wall');
});

test('Up next and Requests', async ({ createUser, openDevice, server }) => {
  const { leader, sessionId } = await createBusyNight(createUser, server);
  const page = await openDevice(leader, `/session/${sessionId}/up-next`);
  await captureScreen(page, 'up-next-empty', 'No games lined up');
  for (const number of [1, 2, 3]) {
    await tapButton(page, 'Auto-fill a game');
    await expect(page.getByText(`Game ${number}`)).toBeVisible();
  }
  await captureScreen(page, 'up-next');
  await tapButton(page, 'Pick players');
  await page.getByRole('checkbox', { name: 'Aisha' }).tap();
  await captureScreen(page, 'up-next-picker');

  await page.goto(`/session/${sessionId}/requests`);
  await captureScreen(page, 'requests-empty', 'No requests');
  await tapButton(page, 'Add a request');
  for (const name of ['Ben', 'Chloe']) await page.getByRole('checkbox', { name }).tap();
  await captureScreen(page, 'requests-form');
  await tapButton(page, 'Save request');
  await captureScreen(page, 'requests', 'Ben and Chloe');
});

test('the board and score entry of a member', async ({ createUser, openDevice, server }) => {
  const { member, boardPath } = await createBusyNight(createUser, server);
  const page = await openDevice(member, boardPath);
  await captureScreen(page, 'board-member', 'Go to court 1');
  await tapButton(page, /^Court 1 score/);
  await getAddPointButton(page, 'B').tap();
  await captureScreen(page, 'score', 'Game point');
  await tapButton(page, 'Type the score');
  await page.getByRole('textbox').first().fill('25');
  await page.getByRole('textbox').last().fill('10');
  await captureScreen(page, 'score-typed', 'can’t reach');
  await tapButton(page, /^Close$/);

  await page.context().setOffline(true);
  await expect(page.getByText('OFFLINE', { exact: true }).last()).toBeVisible();
  await getAddPointButton(page, 'A').tap();
  await captureScreen(page, 'score-offline', 'Saved on this phone');
  await tapButton(page, 'Back to board');
  await captureScreen(page, 'board-offline', '1 point will sync');
  await tapButton(page, /^Court 1 score/);
  await page.context().setOffline(false);
  await captureScreen(page, 'score-result', '+12 rating');
  await tapButton(page, 'Back to board');
  await captureScreen(page, 'board-member-waiting', 'in the queue');
});

test('a board with one court and awkward names, while loading and when closed', async ({
  createUser,
  openDevice,
}) => {
  const { leader, sessionId, boardPath } = await createClubNight(createUser, {
    courtCount: 1,
    players: [
      ['Wilhelminavanderbilt', 'A', 'F'],
      ['김민준', 'B', 'M'],
      ['김민준', 'E', 'M'],
    ],
  });
  const page = await openDevice(leader, '/settings');
  const proxy = await installSocketProxy(page);
  proxy.hold();
  await page.goto(boardPath);
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await page.screenshot({ path: 'screenshots/board-loading.png' });
  await captureScreen(page, 'board-error', 'No connection');
  proxy.release();
  await captureScreen(page, 'board-small', 'Auto-fill court');
  await tapButton(page, 'Auto-fill court 1');
  await captureScreen(page, 'board-small-playing', 'Nobody is waiting');
  await leader.api.POST('/sessions/{sessionId}/close', {
    params: { path: { sessionId } },
    body: { gamesOnCourt: 'void' },
  });
  await captureScreen(page, 'board-closed', 'This session is over.');
});

test('a board with 20 courts and 200 attendees', async ({ createUser, openDevice }) => {
  const { leader, member, sessionId, boardPath } = await createClubNight(createUser, {
    courtCount: 20,
    capacity: 200,
    players: listManyPlayers(199),
  });
  for (let court = 1; court <= 19; court++)
    await startGame(leader, sessionId, court, { scoreA: court, scoreB: 19 - court });
  const page = await openDevice(member, boardPath);
  await captureScreen(page, 'board-large', 'LIVE');
  await page.setViewportSize({ width: 1920, height: 1080 });
  await page.goto(`/session/${sessionId}/wall`);
  await waitUntilLive(page);
  await page.screenshot({ path: 'screenshots/wall-large.png' });
});
