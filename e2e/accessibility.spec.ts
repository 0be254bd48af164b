import { AxeBuilder } from '@axe-core/playwright';

import { createSession } from './support/arrange';
import { createClubNight, startGame } from './support/board';
import { expect, test } from './support/fixtures';
import { CLUB_PLAYERS } from './support/players';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the main screens have no serious axe violation in the ${colorScheme} theme`, async ({
    createUser,
    openDevice,
  }) => {
    test.setTimeout(240_000);
    const { leader, member, group, guests, sessionId, boardPath } = await createClubNight(
      createUser,
      { players: CLUB_PLAYERS.slice(0, 9) },
    );
    await startGame(leader, sessionId, 1, { scoreA: 21, scoreB: 15 });
    const { scorePath } = await startGame(leader, sessionId, 1, { scoreA: 7, scoreB: 5 });
    const league = await createSession(leader, group, { format: 'teamLeague', attendees: guests });
    const screens = [
      [null, '/', 'Send code'],
      [leader, '/', 'Open board'],
      [leader, '/group/new', 'Group name'],
      [leader, `/group/${group.id}`, '10 players'],
      [leader, `/session/${sessionId}`, 'Open board'],
      [leader, `/session/${sessionId}/edit`, 'Save changes'],
      [leader, `/session/${sessionId}/add-players`, 'New guest'],
      [leader, boardPath, 'Auto-fill court'],
      [leader, scorePath, 'Finish game'],
      [leader, `/session/${sessionId}/results`, 'Daniel'],
      [leader, `/session/${league.id}/league`, 'Team 1'],
      [member, boardPath, 'in the queue'],
      [member, `/session/${sessionId}/wall`, 'Waiting 6'],
      [member, '/rankings', 'Your rank'],
      [member, '/analysis', 'Win rate'],
      [member, '/inbox', 'Tuesday Shuttlers'],
      [member, '/settings', 'Contact us'],
    ] as const;

    for (const [user, path, expectedText] of screens) {
      const page = await openDevice(user, path, { colorScheme });
      await expect(page.getByText(expectedText).last()).toBeVisible();
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
      expect.soft(seriousViolations, path).toEqual([]);
      await page.close();
    }
  });
}
