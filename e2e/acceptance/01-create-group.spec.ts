import { expect, test } from '../support/fixtures';
import { createEmail } from '../support/users';

test('a new user creates a group and gets a 6-character invite code', async ({
  openDevice,
  inbox,
}) => {
  const email = createEmail();
  const page = await openDevice(null);

  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).tap();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(inbox.getSignInCode(email));
  await page.getByLabel('Display name').fill('Elena');
  await page.getByRole('radio', { name: 'Strong' }).tap();
  await page.getByRole('button', { name: 'Continue' }).tap();
  await expect(page.getByText('No groups yet – create one or enter an invite code.')).toBeVisible();

  await page.getByRole('button', { name: 'Create group' }).tap();
  await page.getByLabel('Group name').fill('Tuesday Shuttlers');
  await page.getByRole('button', { name: 'Increase Courts' }).tap();
  await page.getByRole('button', { name: 'Create group' }).tap();

  await expect(page.getByText('1 member · 4 courts')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(page.getByRole('button', { name: 'Tuesday Shuttlers' })).toBeVisible();
  await expect(page.getByText(/^[A-Z\d]{6}$/)).toBeVisible();
});
