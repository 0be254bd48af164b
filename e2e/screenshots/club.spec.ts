import type { Page } from '@playwright/test';

import { createGroup, createSession } from '../support/arrange';
import { captureScreen } from '../support/captureScreen';
import { API_HOST } from '../support/environment';
import { expect, test, type CreateUser } from '../support/fixtures';
import { createEmail, getData } from '../support/users';

const NAMES = [
  'Daniel Okafor',
  'Mei Lin',
  'Priya',
  'Wilhelmina Vanderbil',
  'Jae-won',
  'Sofia',
  '김민준',
  'Marcus',
  'Алёна',
  'Omar',
  'Yuki',
  'Grace',
];
const GRADES = ['A', 'C', 'B', 'B', 'C', 'D', 'E'] as const;

const tapButton = (page: Page, name: string) => page.getByRole('button', { name }).first().tap();

function scheduleEvening(dayOffset: number) {
  const day = new Date(Date.now() + dayOffset * 86_400_000).toISOString().slice(0, 10);
  return { startsAt: `${day}T19:00:00Z`, endsAt: `${day}T22:00:00Z` };
}

async function createClub(createUser: CreateUser) {
  const leader = await createUser('Elena', { gender: 'F', grade: 'B' });
  const member = await createUser('Arjun');
  const others = await Promise.all(
    NAMES.map((name, index) => createUser(name, { grade: GRADES[index % GRADES.length] })),
  );
  const group = await createGroup(leader, {
    coleaders: others.slice(0, 1),
    members: [member, ...others],
  });
  const guest = await getData(
    leader.api.POST('/groups/{groupId}/guests', {
      params: { path: { groupId: group.id } },
      body: { displayName: 'Tom Hughes', gender: 'M', grade: 'B' },
    }),
  );
  const attendees = [leader, guest, ...others];
  const live = await createSession(leader, group, { status: 'live', attendees });
  const upcoming = await createSession(leader, group, {
    attendees,
    isRepeatedWeekly: true,
    ...scheduleEvening(7),
  });
  const draft = await createSession(leader, group, {
    status: 'draft',
    format: 'individualLeague',
    ...scheduleEvening(14),
  });
  const cancelled = await createSession(leader, group, scheduleEvening(2));
  await leader.api.POST('/sessions/{sessionId}/cancel', {
    params: { path: { sessionId: cancelled.id } },
    body: { stopsRepeating: true },
  });
  const otherGroup = await createGroup(member, { name: 'Sunday Smash', members: [leader] });
  await createSession(member, otherGroup, {
    format: 'teamLeague',
    capacity: 12,
    ...scheduleEvening(5),
  });
  return { leader, member, group, live, upcoming, draft, cancelled };
}

test('sign-in and the first group', async ({ openDevice, inbox }) => {
  const email = createEmail();
  const page = await openDevice(null);
  await page.getByLabel('Email').fill(email);
  await captureScreen(page, 'sign-in');
  await tapButton(page, 'Send code');
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await expect(codeField).toBeVisible();
  await codeField.fill([...inbox.getSignInCode(email)].map((digit) => 9 - Number(digit)).join(''));
  await captureScreen(page, 'code-invalid', 'Code invalid');
  await codeField.fill(inbox.getSignInCode(email));
  await page.getByLabel('Display name').fill('Elena');
  await page.getByRole('radio', { name: 'Strong' }).tap();
  await captureScreen(page, 'profile-setup');
  await tapButton(page, 'Continue');
  await captureScreen(page, 'groups-empty', 'No groups yet');
  await tapButton(page, 'Join by code');
  await page.getByLabel('Invite code').fill('k7m 2qx');
  await tapButton(page, 'Join group');
  await captureScreen(page, 'join-refused', 'No group has that code');
  await tapButton(page, 'Back');
  await tapButton(page, 'Create group');
  await page.getByLabel('Group name').fill('Tuesday Shuttlers');
  await captureScreen(page, 'group-create');
  await tapButton(page, 'Create group');
  await captureScreen(page, 'group-empty', 'No sessions yet');
  await tapButton(page, 'New session');
  await tapButton(page, 'Publish');
  await captureScreen(page, 'session-editor-invalid', 'Check the marked fields');
  await page.getByRole('radio', { name: '15' }).tap();
  await page.getByRole('switch', { name: 'Automatic courts' }).tap();
  await captureScreen(page, 'session-editor-games');
  await tapButton(page, 'Back');
  await captureScreen(page, 'session-editor-discard', 'Discard changes?');
  await tapButton(page, 'Discard');
  await tapButton(page, 'Back');
  await captureScreen(page, 'groups-first', 'No session planned yet');
});

test('groups and sessions', async ({ createUser, openDevice }) => {
  const { leader, member, group, live, upcoming, draft, cancelled } = await createClub(createUser);
  const page = await openDevice(leader);
  await captureScreen(page, 'groups', 'LIVE NOW');
  await page.goto(`/group/${group.id}`);
  await captureScreen(page, 'group-sessions', 'Cancelled');
  await page.getByRole('radio', { name: 'Members' }).tap();
  await captureScreen(page, 'group-members');
  await tapButton(page, 'Mei Lin');
  await captureScreen(page, 'group-member-menu', 'Make co-leader');
  await page.goto(`/session/${upcoming.id}`);
  await page.getByRole('switch', { name: 'Tom Hughes' }).tap();
  await captureScreen(page, 'session-leader', '1 checked in');
  await tapButton(page, 'Add or remove players');
  await captureScreen(page, 'session-add-players', 'New guest');
  await tapButton(page, 'New guest');
  await captureScreen(page, 'session-new-guest', 'Skill grade');
  await page.goto(`/session/${draft.id}`);
  await captureScreen(page, 'session-draft', 'Only leaders');

  const memberPage = await openDevice(member, `/session/${live.id}`);
  await captureScreen(memberPage, 'session-live-viewer', 'Sign-up closed');
  await memberPage.goto(`/session/${cancelled.id}`);
  await captureScreen(memberPage, 'session-cancelled', 'was cancelled');
  await memberPage.goto('/');
  await expect(memberPage.getByText('LIVE NOW')).toBeVisible();
  await memberPage.context().setOffline(true);
  await captureScreen(memberPage, 'groups-offline', 'You’re offline');
});

test('loading and error states', async ({ createUser, openDevice }) => {
  const page = await openDevice(await createUser('Elena'), '/no-such-page');
  await captureScreen(page, 'not-found', 'doesn’t lead anywhere');
  await page.route(`http://${API_HOST}/groups`, () => {});
  await page.goto('/');
  await captureScreen(page, 'groups-loading', 'Hi, Elena');
  await captureScreen(page, 'groups-timeout', 'taking too long');
});
