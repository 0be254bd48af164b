import type { Locator, Page } from '@playwright/test';

import { createGroup, createSession } from '../support/arrange';
import { createGuests, startGame, type PlayerSeed } from '../support/board';
import { captureScreen } from '../support/captureScreen';
import { test, type CreateUser } from '../support/fixtures';
import { getTeamTags } from '../support/league';
import { CLUB_PLAYERS, listManyPlayers } from '../support/players';
import type { TestUser } from '../support/users';

const PLAYERS: PlayerSeed[] = [
  ...CLUB_PLAYERS.slice(0, 7),
  ['Wilhelmina Vanderbil', 'B'],
  ['김민준', 'E', 'M'],
  ['Omar', 'B', 'M'],
];

const tapButton = (scope: Page | Locator, name: string) =>
  scope.getByRole('button', { name }).first().tap();
const tapSegment = (page: Page, name: string) => page.getByRole('radio', { name }).first().tap();

/** Finishes `gameCount` games with varied scores, and leaves one more on court 1. */
async function playGames(leader: TestUser, sessionId: string, gameCount: number) {
  for (let index = 0; index < gameCount; index++) {
    const losingScore = 10 + ((index * 7) % 10);
    const score =
      index % 3 === 0 ? { scoreA: losingScore, scoreB: 21 } : { scoreA: 21, scoreB: losingScore };
    await startGame(leader, sessionId, (index % 2) + 1, score);
  }
  await startGame(leader, sessionId, 1, { scoreA: 12, scoreB: 9 });
}

async function createClub(createUser: CreateUser) {
  const leader = await createUser('Elena', { gender: 'F', grade: 'B' });
  const member = await createUser('Arjun');
  const others = await Promise.all(
    PLAYERS.map(([name, grade, gender = 'unspecified']) => createUser(name, { grade, gender })),
  );
  const group = await createGroup(leader, { members: [member, ...others] });
  return { leader, member, group, attendees: [leader, member, ...others] };
}

test('a team league, its results and the rankings', async ({ createUser, openDevice }) => {
  const { leader, member, group, attendees } = await createClub(createUser);
  await createGroup(member, { name: 'Sunday Smash', members: [leader] });
  const { id: sessionId } = await createSession(leader, group, {
    format: 'teamLeague',
    status: 'live',
    attendees,
  });
  const memberPage = await openDevice(member, `/session/${sessionId}/league`);
  await captureScreen(memberPage, 'league-waiting', 'Fixtures are on their way');
  await memberPage.goto('/rankings');
  await captureScreen(memberPage, 'rankings-empty', 'No results yet');
  await memberPage.close();

  const page = await openDevice(leader, `/session/${sessionId}/league`);
  await captureScreen(page, 'league-setup-teams', 'Grade total');
  await getTeamTags(page, 'Team 1').first().tap();
  await captureScreen(page, 'league-setup-swap');
  await getTeamTags(page, 'Team 2').first().tap();
  await page.getByText('Team 1 v Team 2').scrollIntoViewIfNeeded();
  await captureScreen(page, 'league-setup-fixtures');
  await tapButton(page, 'Confirm fixtures');
  await captureScreen(page, 'league-confirmed', '0 of 6 games played');
  await playGames(leader, sessionId, 3);
  await captureScreen(page, 'league-fixtures', 'On court 1');
  await tapSegment(page, 'Standings');
  await captureScreen(page, 'league-standings', 'Rating');

  await page.goto(`/session/${sessionId}/results`);
  await captureScreen(page, 'results-live', 'rating');
  await tapButton(page, 'Record a game');
  for (const name of ['Priya', 'Omar', 'Sofia']) await page.getByRole('checkbox', { name }).tap();
  await captureScreen(page, 'results-record-players');
  await page.getByRole('checkbox', { name: 'Wilhelmina' }).tap();
  await tapButton(page, 'Next');
  await page.getByLabel('Priya & Omar', { exact: true }).fill('22');
  await page.getByLabel('Sofia & Wilhelmina V.', { exact: true }).fill('20');
  await captureScreen(page, 'results-record-score');
  await tapButton(page, 'Save result');
  await page.getByText(/^Recorded/).waitFor();
  await page.getByRole('button', { name: 'Options for' }).nth(1).tap();
  await captureScreen(page, 'results-menu', 'Correct the score');
  await tapButton(page, 'Correct the score');
  await captureScreen(page, 'results-correct', 'Save score');
  await tapButton(page, 'Close');
  await tapButton(page, 'Options for');
  await tapButton(page, 'Void game');
  await page.getByText('Void this game?').waitFor();
  await tapButton(page, 'Void game');
  await captureScreen(page, 'results-void', 'Game voided');
  await leader.api.POST('/sessions/{sessionId}/close', {
    params: { path: { sessionId } },
    body: { gamesOnCourt: 'finish' },
  });
  await page.reload();
  await captureScreen(page, 'results-closed', 'Closest game');
  await page.goto(`/session/${sessionId}/league`);
  await captureScreen(page, 'league-final', 'Final standings');

  await page.goto('/rankings');
  await tapButton(page, 'Group: ');
  await tapButton(page.getByRole('dialog'), 'Tuesday Shuttlers');
  await captureScreen(page, 'rankings-season', 'Rating');
  await tapButton(page, 'Season: ');
  await captureScreen(page, 'rankings-season-picker', 'Start new season');
  await tapButton(page, 'Start new season');
  await captureScreen(page, 'rankings-new-season', 'Start season');
  await tapButton(page, 'Close');
  await tapSegment(page, 'Session');
  await captureScreen(page, 'rankings-session', 'Fixtures and standings');
  await page.context().setOffline(true);
  await captureScreen(page, 'rankings-offline', 'This may be out of date');
  await tapButton(page, 'Session: ');
  await captureScreen(page, 'rankings-session-picker', '12 players');
});

test('rankings while loading and after a failure', async ({ createUser, openDevice }) => {
  const leader = await createUser('Elena');
  await createGroup(leader, { name: 'Riverside and District Badminton Society' });
  const page = await openDevice(leader);
  const rankingsUrl = '**/seasons/*/rankings';

  await page.route(rankingsUrl, () => undefined);
  await page.goto('/rankings');
  await captureScreen(page, 'rankings-loading', 'Season 1');
  await page.route(rankingsUrl, (route) => route.abort());
  await page.reload();
  await captureScreen(page, 'rankings-error', 'Retry');
});

test('an individual league of 200 players and 800 games', async ({ createUser, openDevice }) => {
  const leader = await createUser('Elena', { gender: 'F', grade: 'B' });
  const group = await createGroup(leader, {
    name: 'Riverside and District Badminton Society',
    courtCount: 20,
  });
  const attendees = [leader, ...(await createGuests(leader, group.id, listManyPlayers(199)))];
  const { id: sessionId } = await createSession(leader, group, { format: 'teamLeague', attendees });
  const params = { path: { sessionId } };
  await leader.api.POST('/sessions/{sessionId}/check-in-all', { params });
  await leader.api.POST('/sessions/{sessionId}/start', { params });
  const page = await openDevice(leader, `/session/${sessionId}/league`);
  await captureScreen(page, 'league-setup-200-teams', 'Grade total');
  await tapSegment(page, 'Individual league');
  await captureScreen(page, 'league-setup-individual', '12 rounds');
  for (let roundCount = 12; roundCount < 40; roundCount++) await tapButton(page, 'Increase Rounds');
  await captureScreen(page, 'league-setup-800-games', '800 games');
  await tapButton(page, 'Confirm fixtures');
  await page.getByRole('checkbox', { name: 'My games' }).tap();
  await playGames(leader, sessionId, 60);
  await captureScreen(page, 'league-own-games', '60 of 800 games played');
  await tapSegment(page, 'Standings');
  await captureScreen(page, 'league-standings-200', 'Rating');
});
