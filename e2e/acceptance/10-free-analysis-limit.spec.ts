import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { recordDoublesGames } from '../support/recordGames';

/** Five losses, then ten wins. The loser's points number the games from 1. */
const SCORELINES = Array.from({ length: 15 }, (_, index): [number, number] =>
  index < 5 ? [index + 1, 21] : [21, index + 1],
);

const getGameRows = (page: Page) => page.getByRole('group', { name: /^(Won|Lost) \d+–\d+/ });

test('a free user with 15 games sees the last 10 and an upgrade prompt', async ({
  createUser,
  openDevice,
}) => {
  const { elena } = await recordDoublesGames(createUser, SCORELINES);
  const page = await openDevice(elena);

  await page.getByRole('tab', { name: 'Analysis' }).tap();

  await expect(page.getByText('Last 10 of 15 games')).toBeVisible();
  await expect(getGameRows(page)).toContainText(
    [15, 14, 13, 12, 11, 10, 9, 8, 7, 6].map((points) => `21–${points}`),
  );
  await expect(getGameRows(page)).toHaveCount(10);
  await expect(page.getByLabel('Record: 10–0')).toBeVisible();
  await expect(page.getByText('See all 15 games')).toBeVisible();
  await page.getByRole('button', { name: 'Upgrade' }).tap();
  await expect(page.getByRole('button', { name: 'Get Premium' })).toBeVisible();
});

test('an expired entitlement hides the older games until it is renewed', async ({
  createUser,
  openDevice,
  server,
}) => {
  const { elena } = await recordDoublesGames(createUser, SCORELINES);
  server.runOperatorCommand('grant-premium', elena.email, '2020-01-01');
  const page = await openDevice(elena, '/analysis');
  await page.getByRole('button', { name: 'Upgrade' }).tap();
  await expect(page.getByText('Your Premium has ended')).toBeVisible();

  server.runOperatorCommand('grant-premium', elena.email, '2099-01-01');
  await page.getByRole('button', { name: 'Restore purchases' }).tap();
  await page.getByRole('button', { name: 'See my analysis' }).tap();

  await expect(page.getByLabel('Record: 10–5')).toBeVisible();
  await page.getByRole('button', { name: 'See all', exact: true }).tap();
  await expect(getGameRows(page)).toHaveCount(15);
});
