import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { recordDoublesGames } from '../support/recordGames';

async function deleteAccount(page: Page) {
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).tap();
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();
}

test('a deleted user is signed out, and their past games show "Former member"', async ({
  createUser,
  openDevice,
}) => {
  const { elena, daniel } = await recordDoublesGames(createUser, [
    [21, 15],
    [18, 21],
  ]);
  const page = await openDevice(elena, '/settings');
  await page.getByRole('button', { name: 'Delete account' }).tap();
  await expect(page.getByText('Priya becomes the owner')).toBeVisible();

  await deleteAccount(page);

  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
  await expect(elena.api.GET('/me')).rejects.toThrow('status=401');
  const opponentPage = await openDevice(daniel, '/analysis');
  await expect(opponentPage.getByText('v Former member & Priya')).toHaveCount(2);
  await expect(opponentPage.getByLabel('Record: 1–1')).toBeVisible();
  await expect(opponentPage.getByText('Elena')).toHaveCount(0);
});

test('two deleted opponents stay two "Former member" records', async ({
  createUser,
  openDevice,
}) => {
  const { elena, daniel, sofia } = await recordDoublesGames(createUser, [[21, 15]]);
  await daniel.api.DELETE('/me');
  await sofia.api.DELETE('/me');
  const page = await openDevice(elena, '/analysis');

  await page.getByRole('radio', { name: 'Opponents' }).tap();

  await expect(page.getByLabel('Former member: won 1, lost 0')).toHaveCount(2);
});
