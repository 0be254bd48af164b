import { getTag, waitUntilLive } from './support/board';
import { expect, test } from './support/fixtures';
import { addNewGuest, signUpOnDevice, tapBack, tapButton, typeResult } from './support/ui';

const GUEST_NAMES = ['Priya', 'Omar'];

test('a new leader and a new member play four weekly sessions, through the screens alone', async ({
  openDevice,
  inbox,
}) => {
  test.setTimeout(300_000);
  const leaderPage = await openDevice(null);
  const memberPage = await openDevice(null);

  await test.step('they meet in a group', async () => {
    await signUpOnDevice(leaderPage, inbox, 'Elena');
    await tapButton(leaderPage, 'Create group');
    await leaderPage.getByLabel('Group name').fill('Tuesday Shuttlers');
    await tapButton(leaderPage, 'Create group');
    const inviteCode = await leaderPage
      .getByText(/^[A-Z\d]{6}$/)
      .last()
      .innerText();
    await signUpOnDevice(memberPage, inbox, 'Sam');
    await tapButton(memberPage, 'Join by code');
    await memberPage.getByRole('textbox').fill(inviteCode.toLowerCase());
    await tapButton(memberPage, /^Join/);
    await expect(memberPage.getByText('2 members').last()).toBeVisible();
    await tapBack(memberPage);
  });

  await test.step('the leader publishes a weekly session', async () => {
    await tapButton(leaderPage, 'New session');
    await leaderPage.getByLabel('Venue').fill('Riverside Sports Hall');
    await leaderPage.getByRole('switch', { name: 'Repeat weekly' }).tap();
    await tapButton(leaderPage, 'Publish');
    await expect(leaderPage.getByRole('button', { name: 'Start session' })).toBeVisible();
  });

  for (const week of [1, 2, 3, 4]) {
    await test.step(`week ${week}`, async () => {
      await tapButton(memberPage, /^Join on/);
      await expect(memberPage.getByText('Going', { exact: true })).toBeVisible();
      await tapButton(leaderPage, /^Join$/);
      await tapButton(leaderPage, 'Add or remove players');
      for (const name of GUEST_NAMES) {
        if (week === 1) await addNewGuest(leaderPage, name);
        else await tapButton(leaderPage, `Add ${name}`);
      }
      await expect(leaderPage.getByText(/^4 of \d+ signed up/).last()).toBeVisible();
      await tapButton(leaderPage, 'Done');
      await tapButton(leaderPage, 'Check in all');
      await expect(leaderPage.getByText('4 checked in')).toBeVisible();
      await tapButton(leaderPage, 'Start session');
      await tapButton(leaderPage, 'Start now');
      await waitUntilLive(leaderPage);

      await tapButton(memberPage, 'Open board');
      await tapButton(leaderPage, 'Auto-fill court 1');
      await expect(memberPage.getByText('Go to court 1').last()).toBeVisible();
      await typeResult(memberPage, 1, 21, 10 + week);
      await expect(getTag(leaderPage, 'Sam')).toHaveAccessibleName(/1 game played/);

      await tapButton(leaderPage, 'More options');
      await tapButton(leaderPage, 'Close session');
      await tapButton(leaderPage, 'Close session');
      await expect(leaderPage.getByText('That’s a wrap')).toBeVisible();
      await expect(memberPage.getByText('This session is over.')).toBeVisible();
      await tapBack(memberPage);
      await tapBack(leaderPage);
      await tapBack(leaderPage);
      await tapButton(leaderPage, /spots left/);
    });
  }

  await memberPage.getByRole('tab', { name: 'Rankings' }).tap();
  await expect(memberPage.getByText('Your rank')).toBeVisible();
  await memberPage.getByRole('tab', { name: 'Analysis' }).tap();
  await expect(memberPage.getByText('4 games').first()).toBeVisible();
});
