import type { Page } from '@playwright/test';

import { createGroup } from './support/arrange';
import { expect, test } from './support/fixtures';
import { createEmail } from './support/users';

const getButton = (page: Page, name: string) => page.getByRole('button', { name });

test('an invite link survives sign-in and a restart', async ({ createUser, openDevice, inbox }) => {
  const group = await createGroup(await createUser('Elena'));
  const email = createEmail();
  const page = await openDevice(null, `/invite/${group.inviteCode}`);
  await expect(page.getByText('Sign in to join the group')).toBeVisible();
  await page.reload();

  await page.getByLabel('Email').fill(email);
  await getButton(page, 'Send code').tap();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByRole('textbox', { name: 'Code' }).fill(inbox.getSignInCode(email));
  await page.getByLabel('Display name').fill('Omar');
  await page.getByRole('radio', { name: 'Beginner' }).tap();
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Join group').tap();

  await expect(page.getByRole('heading', { name: group.name })).toBeVisible();
});

test('a draft reaches members once it is published', async ({ createUser, openDevice }) => {
  const [leader, member] = await Promise.all([createUser('Elena'), createUser('Omar')]);
  await createGroup(leader, { members: [member] });
  const leaderPage = await openDevice(leader);
  await getButton(leaderPage, 'New session').tap();
  await leaderPage.getByLabel('Start').fill('22:00');
  await leaderPage.getByLabel('End').fill('00:30');
  await leaderPage.getByLabel('Venue').fill('Town Hall');
  await getButton(leaderPage, 'Save draft').tap();
  await expect(leaderPage.getByText('Only leaders can see this draft')).toBeVisible();
  const memberPage = await openDevice(member);
  await expect(memberPage.getByText('No session planned yet')).toBeVisible();

  await getButton(leaderPage, 'Edit').tap();
  await getButton(leaderPage, 'Publish').tap();
  await expect(getButton(leaderPage, 'Start session')).toBeVisible();
  await memberPage.reload();

  await expect(memberPage.getByText('22:00 – 0:30')).toBeVisible();
});

test('a removed member returns when a leader restores them', async ({ createUser, openDevice }) => {
  const leader = await createUser('Elena');
  const group = await createGroup(leader, { members: [await createUser('Omar')] });
  const page = await openDevice(leader, `/group/${group.id}`);
  await page.getByRole('radio', { name: 'Members' }).tap();
  await getButton(page, 'Omar').tap();
  await getButton(page, 'Remove from group').tap();
  await page
    .getByRole('dialog', { name: 'Remove Omar?' })
    .getByRole('button', { name: 'Remove' })
    .tap();

  await getButton(page, 'Restore Omar').tap();

  await expect(page.getByText('2 members · 4 courts')).toBeVisible();
});

test('an owner can leave after transferring ownership', async ({ createUser, openDevice }) => {
  const owner = await createUser('Elena');
  const group = await createGroup(owner, { members: [await createUser('Omar')] });
  const page = await openDevice(owner, `/group/${group.id}`);
  await page.getByRole('radio', { name: 'Members' }).tap();
  await getButton(page, 'Omar').tap();
  await getButton(page, 'Transfer ownership').tap();
  await page
    .getByRole('dialog', { name: 'Make Omar the owner?' })
    .getByRole('button', { name: 'Transfer' })
    .tap();
  await expect(page.getByText('Co-leader')).toBeVisible();

  await getButton(page, 'More options').tap();
  await getButton(page, 'Leave group').tap();
  await page.getByRole('dialog', { name: 'Leave' }).getByRole('button', { name: 'Leave' }).tap();

  await expect(page.getByText('No groups yet')).toBeVisible();
});

test('groups open from the cache on a cold start without the server', async ({
  createUser,
  openDevice,
  server,
}) => {
  const leader = await createUser('Elena');
  const group = await createGroup(leader);
  const page = await openDevice(leader);
  await page.waitForFunction(
    (name) => Object.values(localStorage).some((json) => json.includes(name)),
    group.name,
  );

  await server.kill();
  await page.reload();

  await expect(page.getByText('Can’t reach Shuttleboard')).toBeVisible();
  await expect(getButton(page, group.name)).toBeVisible();
});

test('the offline bar follows the connection', async ({ createUser, openDevice }) => {
  const page = await openDevice(await createUser('Elena'));
  await expect(page.getByText('No groups yet')).toBeVisible();

  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('status')).toBeHidden();
});
