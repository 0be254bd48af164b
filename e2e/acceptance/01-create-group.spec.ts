import { expect, test } from '../support/fixtures';
import { signUpOnDevice } from '../support/ui';

test('a new user creates a group and gets a 6-character invite code', async ({
  openDevice,
  inbox,
}) => {
  const page = await openDevice(null);

  await signUpOnDevice(page, inbox, 'Elena');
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
