import { createGroup, createSession } from '../support/arrange';
import { expect, test } from '../support/fixtures';
import { getData } from '../support/users';

test('a fifth user who taps Join sees "Session full", and the count stays at 4', async ({
  createUser,
  openDevice,
}) => {
  const leader = await createUser('Elena');
  const fifthUser = await createUser('Omar');
  const attendees = await Promise.all(
    ['Priya', 'Wei', 'Sofia', 'Arjun'].map((name) => createUser(name)),
  );
  const group = await createGroup(leader, { members: [...attendees, fifthUser] });
  const { id: sessionId } = await createSession(leader, group, { capacity: 4, attendees });
  const page = await openDevice(fifthUser, `/session/${sessionId}`);

  await page.getByRole('button', { name: 'Join', exact: true }).tap();

  await expect(page.getByText('Session full')).toBeVisible();
  await expect(page.getByText('4 of 4 signed up')).toBeVisible();
  const session = await getData(
    leader.api.GET('/sessions/{sessionId}', { params: { path: { sessionId } } }),
  );
  expect(session.attendeeCount).toBe(4);
});
