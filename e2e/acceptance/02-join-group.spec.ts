import { createGroup } from '../support/arrange';
import { expect, test } from '../support/fixtures';

test('a second user enters the code and appears in the member list as a member', async ({
  createUser,
  openDevice,
}) => {
  const leader = await createUser('Elena');
  const group = await createGroup(leader);
  const memberPage = await openDevice(await createUser('Omar'));

  await memberPage.getByRole('button', { name: 'Join by code' }).tap();
  await memberPage
    .getByLabel('Invite code')
    .fill(` ${group.inviteCode.slice(0, 3)} ${group.inviteCode.slice(3)} `.toLowerCase());
  await memberPage.getByRole('button', { name: 'Join group' }).tap();
  await expect(memberPage.getByRole('heading', { name: group.name })).toBeVisible();

  const leaderPage = await openDevice(leader, `/group/${group.id}`);
  await leaderPage.getByRole('radio', { name: 'Members' }).tap();
  await expect(leaderPage.getByRole('button', { name: /Omar Member/ })).toBeVisible();
});
