import type { Page } from '@playwright/test';

import { dragTag, startGame } from './support/board';
import { expect, test } from './support/fixtures';
import { createLeagueSession, getTeamTags } from './support/league';
import { typeResult } from './support/ui';

const tapButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).tap();

const getRankRows = (page: Page) => page.getByRole('group', { name: /^(Rank|Joint rank) / });

/** On the board: puts the next fixture on court 1 and types its final score. */
async function playNextGame(page: Page, scoreA: number, scoreB: number) {
  await tapButton(page, 'Auto-fill court 1');
  await typeResult(page, 1, scoreA, scoreB);
}

test('a team league is played to its final standings, which a viewer follows live', async ({
  createUser,
  openDevice,
}) => {
  const { leader, viewer, sessionId } = await createLeagueSession(createUser, 'teamLeague', 8);
  const page = await openDevice(leader, `/session/${sessionId}/league`);
  const viewerPage = await openDevice(viewer, `/session/${sessionId}/league`);
  await expect(viewerPage.getByText('Fixtures are on their way')).toBeVisible();

  await tapButton(page, 'Confirm fixtures');
  await viewerPage.getByRole('radio', { name: 'Standings' }).tap();
  await tapButton(page, 'Open board');
  await playNextGame(page, 21, 19);
  await expect(getRankRows(viewerPage).first()).toHaveAccessibleName(/^Rank 1, Team 1, 1 win/);
  await playNextGame(page, 12, 21);

  await expect(viewerPage.getByText('Team 2 wins')).toBeVisible();
  await expect(getRankRows(viewerPage).nth(0)).toHaveAccessibleName(
    'Rank 1, Team 2, 1 win, 1 loss, point difference +7, 2 points',
  );
  await expect(getRankRows(viewerPage).nth(1)).toHaveAccessibleName(
    'Rank 2, Team 1, 1 win, 1 loss, point difference −7, 2 points',
  );
});

test('an individual league is played to its final standings', async ({
  createUser,
  openDevice,
}) => {
  const { leader, viewer, sessionId } = await createLeagueSession(
    createUser,
    'individualLeague',
    4,
  );
  const page = await openDevice(leader, `/session/${sessionId}/league`);
  await expect(page.getByText('Everyone plays 3 games.')).toBeVisible();
  await tapButton(page, 'Confirm fixtures');
  await expect(page.getByText('0 of 3 games played')).toBeVisible();
  const games = await page.getByTestId('league-game').all();
  const isLeaderOnSideA = await Promise.all(
    games.map(async (game) => /You[\s\S]*\nv\n/.test(await game.innerText())),
  );

  await tapButton(page, 'Open board');
  for (const isOnSideA of isLeaderOnSideA)
    await playNextGame(page, isOnSideA ? 21 : 15, isOnSideA ? 15 : 21);

  const viewerPage = await openDevice(viewer, `/session/${sessionId}/league`);
  await expect(viewerPage.getByText('Elena wins')).toBeVisible();
  await expect(getRankRows(viewerPage).first()).toHaveAccessibleName(
    /^Rank 1, Elena, 3 wins, 0 losses, point difference \+18/,
  );
  await expect(
    viewerPage.getByRole('group', {
      name: /^Joint rank 2, .*1 win, 2 losses, point difference −6/,
    }),
  ).toHaveCount(3);
});

test('dragging a player onto one of another team swaps them', async ({
  createUser,
  openDevice,
}) => {
  const { leader, sessionId } = await createLeagueSession(createUser, 'teamLeague', 8);
  const page = await openDevice(leader, `/session/${sessionId}/league`);
  const source = getTeamTags(page, 'Team 1').first();
  const target = getTeamTags(page, 'Team 2').last();
  const sourceText = await source.innerText();
  const targetText = await target.innerText();

  await dragTag(source, target);

  await expect(source).toHaveText(targetText, { useInnerText: true });
  await expect(target).toHaveText(sourceText, { useInnerText: true });
});

test('a league that is redone returns to its setup', async ({ createUser, openDevice }) => {
  const { leader, sessionId } = await createLeagueSession(createUser, 'teamLeague', 8);
  const page = await openDevice(leader, `/session/${sessionId}/league`);
  await tapButton(page, 'Confirm fixtures');

  await tapButton(page, 'Redo the league');
  await tapButton(page, 'Discard fixtures');

  await expect(getTeamTags(page, 'Team 1')).toHaveCount(4);
});

test('a corrected score reaches the rankings of another member live', async ({
  createUser,
  openDevice,
}) => {
  const { leader, viewer, sessionId } = await createLeagueSession(createUser, 'teamLeague', 4);
  await startGame(leader, sessionId, 1, { scoreA: 21, scoreB: 10 });
  const page = await openDevice(leader, `/session/${sessionId}/results`);
  const viewerPage = await openDevice(viewer, '/rankings');
  await expect(getRankRows(viewerPage).first()).toHaveAccessibleName(/point difference \+11/);

  await page.getByRole('button', { name: /^Options for/ }).tap();
  await tapButton(page, 'Correct the score');
  await page.getByRole('textbox').last().fill('19');
  await tapButton(page, 'Save score');

  await expect(getRankRows(viewerPage).first()).toHaveAccessibleName(/point difference \+2,/);
});
