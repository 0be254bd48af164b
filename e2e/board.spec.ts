import {
  createClubNight,
  dragTag,
  getAddPointButton,
  getCenter,
  getCourt,
  getCourtScore,
  getEmptySlot,
  getTag,
  liftTag,
  startGame,
  waitUntilLive,
  type PlayerSeed,
} from './support/board';
import { expect, test } from './support/fixtures';

const THREE_PLAYERS: PlayerSeed[] = [['Priya'], ['Omar'], ['Yuki']];

test('a singles game starts when the second tag is tapped onto the court', async ({
  createUser,
  openDevice,
}) => {
  const { leader, boardPath } = await createClubNight(createUser, {
    gameType: 'singles',
    players: [['Priya']],
  });
  const page = await openDevice(leader, boardPath);
  await waitUntilLive(page);

  for (const name of ['Sam', 'Priya']) {
    await getTag(page, name).tap();
    await getEmptySlot(page, 1).tap();
    await expect(getTag(getCourt(page, 1), name)).toBeVisible();
  }

  await expect(getCourtScore(page, 1, '0–0')).toBeVisible();
});

test('a member drags their own tag to Resting', async ({ createUser, openDevice }) => {
  const { member, boardPath } = await createClubNight(createUser, { players: THREE_PLAYERS });
  const page = await openDevice(member, boardPath);
  await waitUntilLive(page);

  const drag = await liftTag(getTag(page, 'You'));
  await drag.moveTo(await getCenter(page.getByRole('button', { name: 'Rest here' })));
  await drag.drop();

  await expect(page.getByText('You’re resting')).toBeVisible();
});

test('a tag dragged from a court to the queue keeps its position', async ({
  createUser,
  openDevice,
}) => {
  const { leader, sessionId, boardPath } = await createClubNight(createUser, {
    players: [...THREE_PLAYERS, ['Liam']],
  });
  await startGame(leader, sessionId, 1);
  const page = await openDevice(leader, boardPath);
  await waitUntilLive(page);

  const drag = await liftTag(getTag(page, 'Sam'));
  await drag.moveTo(await getCenter(page.getByRole('button', { name: 'Back to the queue' })));
  await drag.drop();

  await expect(getTag(page, 'Sam')).toHaveAccessibleName(/number 1 in the queue/);
});

test('a tag held at the edge of the courts scrolls to those below', async ({
  createUser,
  openDevice,
}) => {
  const { leader, boardPath } = await createClubNight(createUser, {
    courtCount: 9,
    players: THREE_PLAYERS,
  });
  const page = await openDevice(leader, boardPath);
  await waitUntilLive(page);
  const panelHeader = await getCenter(page.getByRole('button', { name: 'Waiting 4' }));

  const drag = await liftTag(getTag(page, 'Priya'));
  await drag.moveTo({ x: 80, y: panelHeader.y - 50 });
  await expect(getCourt(page, 9)).toBeInViewport({ ratio: 1 });
  await drag.moveTo(await getCenter(getEmptySlot(page, 9)));
  await drag.drop();

  await expect(getTag(getCourt(page, 9), 'Priya')).toBeVisible();
});

test('a drop outside any target changes nothing', async ({ createUser, openDevice }) => {
  const { leader, boardPath } = await createClubNight(createUser, { players: THREE_PLAYERS });
  const page = await openDevice(leader, boardPath);
  await waitUntilLive(page);

  await dragTag(getTag(page, 'Priya'), getCourt(page, 1).getByText('Court 1', { exact: true }));

  await expect(page.getByTestId('drag-preview')).toBeHidden();
  await expect(getTag(page, 'Priya')).toHaveAccessibleName(/number 2 in the queue/);
});

test('fifteen taps in one burst all count', async ({ createUser, openDevice }) => {
  const { leader, member, sessionId, boardPath } = await createClubNight(createUser, {
    players: THREE_PLAYERS,
  });
  const { scorePath } = await startGame(leader, sessionId, 1);
  const leaderPage = await openDevice(leader, boardPath);
  const memberPage = await openDevice(member, scorePath);
  await waitUntilLive(leaderPage, memberPage);
  const { x, y } = await getCenter(getAddPointButton(memberPage, 'B'));

  for (let tapIndex = 0; tapIndex < 15; tapIndex++) await memberPage.touchscreen.tap(x, y);

  await expect(getCourtScore(leaderPage, 1, '0–15')).toBeVisible();
});

test('a game ended by a wrong tap is reopened at the score before it', async ({
  createUser,
  openDevice,
}) => {
  const { leader, member, sessionId, boardPath } = await createClubNight(createUser, {
    players: THREE_PLAYERS,
  });
  const { scorePath } = await startGame(leader, sessionId, 1, { scoreA: 20, scoreB: 19 });
  const leaderPage = await openDevice(leader, boardPath);
  const memberPage = await openDevice(member, scorePath);
  await getAddPointButton(memberPage, 'A').tap();
  await expect(memberPage.getByText('+12 rating')).toBeVisible();

  await memberPage.getByRole('button', { name: 'Reopen game' }).tap();

  await expect(getCourtScore(leaderPage, 1, '20–19')).toBeVisible();
});

test('a member on another screen is called to their court', async ({ createUser, openDevice }) => {
  const { leader, member, sessionId, boardPath } = await createClubNight(createUser, {
    players: THREE_PLAYERS,
  });
  const page = await openDevice(member, boardPath);
  await waitUntilLive(page);
  await page.getByRole('button', { name: 'Back', exact: true }).tap();

  await startGame(leader, sessionId, 2);

  await expect(page.getByRole('alert').getByText('Go to court 2')).toBeVisible();
});

test('a member who is removed loses the open board at once', async ({ createUser, openDevice }) => {
  const { leader, member, group, boardPath } = await createClubNight(createUser, {
    players: THREE_PLAYERS,
  });
  const page = await openDevice(member, boardPath);
  await waitUntilLive(page);

  await leader.api.DELETE('/groups/{groupId}/members/{userId}', {
    params: { path: { groupId: group.id, userId: member.id } },
  });

  await expect(page.getByText('This board isn’t available')).toBeVisible();
});
