import { expect, type Page } from '@playwright/test';

import type { Inbox } from './inbox';
import { createEmail } from './users';

/** Taps the last matching button, which is the topmost when a sheet or dialog is open. */
export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last().tap();
}

export function tapBack(page: Page) {
  return tapButton(page, /^Back$/);
}

/** Signs a new user up from the sign-in screen, through profile setup. */
export async function signUpOnDevice(page: Page, inbox: Inbox, displayName: string) {
  const email = createEmail();
  await page.getByLabel('Email').fill(email);
  await tapButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(inbox.getSignInCode(email));
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('radio', { name: 'Strong' }).tap();
  await tapButton(page, 'Continue');
}

/** From the board: types the final score of the game on `court`, and returns to the board. */
export async function typeResult(page: Page, court: number, scoreA: number, scoreB: number) {
  await tapButton(page, new RegExp(`^Court ${court} score`));
  await tapButton(page, 'Type the score');
  await page.getByRole('textbox').first().fill(String(scoreA));
  await page.getByRole('textbox').last().fill(String(scoreB));
  await tapButton(page, 'Save result');
  await expect(page.getByRole('button', { name: 'Reopen game' })).toBeVisible();
  await tapButton(page, 'Back to board');
}

/** From the Add players screen. */
export async function addNewGuest(page: Page, displayName: string) {
  await tapButton(page, /New guest/);
  await page.getByRole('dialog').getByRole('textbox').fill(displayName);
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /Grade C/ })
    .tap();
  await tapButton(page, 'Add guest');
  await expect(page.getByRole('dialog')).toBeHidden();
}
