import { expect, test } from '../support/fixtures';
import { createLeagueSession, getTeamTags } from '../support/league';
import { getData } from '../support/users';

test('a 2-team league of 8 attendees has teams of 4 and lists 1 fixture', async ({
  createUser,
  openDevice,
}) => {
  const { leader, sessionId } = await createLeagueSession(createUser, 'teamLeague', 8);
  const page = await openDevice(leader, `/session/${sessionId}`);

  await page.getByRole('button', { name: 'Set up the league' }).tap();
  await expect(getTeamTags(page, 'Team 1')).toHaveCount(4);
  await expect(getTeamTags(page, 'Team 2')).toHaveCount(4);
  await page.getByRole('button', { name: 'Confirm fixtures' }).tap();

  await expect(page.getByText('0 of 2 games played')).toBeVisible();
  await expect(page.getByRole('heading', { name: / v / })).toHaveText(['Team 1 v Team 2']);
  const { teams } = await getData(
    leader.api.GET('/sessions/{sessionId}/standings', { params: { path: { sessionId } } }),
  );
  expect(teams.map(({ team }) => team.memberIds.length)).toEqual([4, 4]);
});
