import {
  createClubNight,
  getCourt,
  getCourtScore,
  getSnapshot,
  getTag,
  waitUntilLive,
} from './support/board';
import { expect, test } from './support/fixtures';
import { CLUB_PLAYERS } from './support/players';
import { addNewGuest, tapBack, tapButton, typeResult } from './support/ui';

const COURTS = [1, 2, 3, 4];
/** The server refills a court 20 s after it frees. */
const REFILL_TIMEOUT_MS = 45_000;

test('a night of 22 players on 4 automatic courts, with a late guest and a substitution', async ({
  createUser,
  openDevice,
}) => {
  test.setTimeout(240_000);
  const { leader, member, sessionId, boardPath } = await createClubNight(createUser, {
    courtCount: 4,
    selectionMode: 'minimizeRepeats',
    players: CLUB_PLAYERS,
  });
  const page = await openDevice(leader, boardPath);
  const wallPage = await openDevice(member, `/session/${sessionId}/wall`, {
    viewport: { width: 1280, height: 800 },
  });
  await waitUntilLive(page, wallPage);

  await test.step('the server fills every court', async () => {
    await tapButton(page, 'More options');
    await page.getByText('Automatic courts', { exact: true }).tap();
    for (const court of COURTS)
      await expect(getCourtScore(page, court, '0–0')).toBeVisible({ timeout: REFILL_TIMEOUT_MS });
    await expect(wallPage.getByText('Waiting 6')).toBeVisible();
  });

  await test.step('a guest arrives late', async () => {
    await tapButton(page, 'Add players');
    await addNewGuest(page, 'Latecomer');
    await expect(wallPage.getByText('Latecomer')).toBeVisible();
    await tapBack(page);
  });

  await test.step('the guest replaces a player during a game', async () => {
    await getCourtScore(page, 1, '0–0').tap();
    await page
      .getByRole('button', { name: /^Add a point/ })
      .first()
      .tap();
    await tapBack(page);
    await getTag(page, 'Latecomer').tap();
    await getCourt(page, 1)
      .getByRole('button', { name: /· Grade/ })
      .first()
      .tap();
    await tapButton(page, 'Swap players');
    await expect(getCourt(wallPage, 1).getByText('Latecomer')).toBeVisible();
    await expect(getCourtScore(page, 1, '1–0')).toBeVisible();
  });

  await test.step('the courts refill with no leader connected', async () => {
    for (const court of COURTS) await typeResult(page, court, 21, 14 + court);
    await page.goto('about:blank');
    await expect
      .poll(async () => (await getSnapshot(member, sessionId)).games.length, {
        timeout: REFILL_TIMEOUT_MS,
        intervals: [1000],
      })
      .toBe(8);
    const { attendances } = await getSnapshot(member, sessionId);
    expect(
      attendances.filter(({ gamesPlayed, state }) => gamesPlayed === 0 && state !== 'playing'),
    ).toEqual([]);
  });

  await test.step('closing the session leads to its results', async () => {
    await page.goto(boardPath);
    await waitUntilLive(page);
    await tapButton(page, 'More options');
    await tapButton(page, 'Close session');
    await tapButton(page, 'Close and cancel them');
    await expect(wallPage.getByText('CLOSED')).toBeVisible();
    await expect(page).toHaveURL(/results$/);
    const { games } = await getSnapshot(member, sessionId);
    expect(games.filter(({ status }) => status === 'finished')).toHaveLength(4);
  });
});
