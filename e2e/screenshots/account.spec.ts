import type { Page } from '@playwright/test';

import { buildAnalysis, buildPlayedGame } from '@test/buildAnalysis';
import { buildPlayer } from '@test/buildUser';

import { createGroup, createSession } from '../support/arrange';
import { captureScreen } from '../support/captureScreen';
import { API_HOST } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { recordDoublesGames } from '../support/recordGames';

const DAY_MS = 86_400_000;
const PLAYERS = [
  buildPlayer('Daniel Okafor', { grade: 'A' }),
  buildPlayer('Wilhelmina Vanderbil', { grade: 'B' }),
  buildPlayer('Former', { kind: 'former', displayName: null, grade: null }),
  buildPlayer('김민준'),
  buildPlayer('Sofia', { grade: 'D' }),
];

const tapButton = (page: Page, name: string) => page.getByRole('button', { name }).first().tap();
const getDateBefore = (dayCount: number) => new Date(Date.now() - dayCount * DAY_MS).toISOString();

async function scrollToText(page: Page, text: string) {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView());
}

/** The responses for a history that is too long to record through the API. */
async function stubLongHistory(page: Page) {
  const records = PLAYERS.map((player, index) => {
    const [wins, losses] = [140 - 30 * index, 60 + 9 * index];
    return { player, wins, losses, gameCount: wins + losses };
  });
  const analysis = buildAnalysis({
    totalGameCount: 2000,
    gameCount: 2000,
    wins: 1000,
    losses: 1000,
    winRate: 0.5,
    meanMargin: -0.4,
    timeline: Array.from({ length: 100 }, (_, index) => ({
      finishedAt: getDateBefore(9 * (99 - index)),
      winRate: 0.35 + index / 330 + Math.sin(index / 3) / 10 + Math.sin(index * 2) / 25,
      rating: 1480 + 1.6 * index + 22 * Math.sin(index / 5) + 6 * Math.sin(index * 2),
    })),
    sessions: Array.from({ length: 20 }, (_, index) => {
      const [wins, losses] = [(index * 5) % 7, 2 + (index % 4)];
      const playedAt = getDateBefore(7 * (19 - index));
      return { sessionId: `session-${index}`, playedAt, wins, losses, gameCount: wins + losses };
    }),
    partners: records,
    opponents: records,
  });
  const items = Array.from({ length: 30 }, (_, index) =>
    buildPlayedGame({
      id: `game-${index}`,
      finishedAt: getDateBefore(index),
      opponents: PLAYERS.slice(index % 4, (index % 4) + 2),
      ...(index % 3 === 1 && { pointsFor: 17, pointsAgainst: 21, ratingChange: -9.4 }),
    }),
  );
  await page.route('**/me/analysis', (route) => route.fulfill({ json: analysis }));
  await page.route('**/me/games?*', (route) =>
    route.fulfill({ json: { items, nextOffset: null } }),
  );
}

test('analysis and premium', async ({ createUser, openDevice, server }) => {
  const { elena } = await recordDoublesGames(
    createUser,
    [...'LWLLWWLWLWWLWWW'].map((outcome, index) =>
      outcome === 'W' ? [21, 12 + (index % 7)] : [14 + (index % 5), 21],
    ),
  );
  const page = await openDevice(elena, '/analysis');
  await captureScreen(page, 'analysis-free', 'Last 10 of 15 games');
  await scrollToText(page, 'See all 15 games');
  await captureScreen(page, 'analysis-free-charts');
  await tapButton(page, 'Upgrade');
  await captureScreen(page, 'premium-free', 'Get Premium');
  server.runOperatorCommand('grant-premium', elena.email, '2026-01-01');
  await page.reload();
  await tapButton(page, 'Renew Premium');
  await captureScreen(page, 'premium-expired-unavailable', 'aren’t available');
  server.runOperatorCommand('grant-premium', elena.email, '2099-01-01');
  await page.reload();
  await captureScreen(page, 'premium-active', 'You have Premium');

  await stubLongHistory(page);
  await page.goto('/analysis');
  await captureScreen(page, 'analysis-long', '1000–1000');
  await scrollToText(page, 'Rating over time');
  await captureScreen(page, 'analysis-long-charts');
  await page.getByRole('button', { name: 'See all', exact: true }).tap();
  await captureScreen(page, 'games', 'Your games');
});

test('analysis with one game, none, and no response', async ({ createUser, openDevice }) => {
  const { elena } = await recordDoublesGames(createUser, [[21, 17]]);
  await captureScreen(await openDevice(elena, '/analysis'), 'analysis-one-game', '100%');

  const page = await openDevice(await createUser('Omar'), '/inbox');
  await captureScreen(page, 'inbox-empty', 'Nothing announced yet');
  await page.route('**/me/analysis', () => {});
  await page.goto('/analysis');
  await captureScreen(page, 'analysis-loading', 'Your form');
  await captureScreen(page, 'analysis-timeout', 'taking too long');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await captureScreen(page, 'analysis-empty', 'No games yet');
});

test('inbox and settings', async ({ createUser, openDevice }) => {
  const user = await createUser('Wilhelmina Vanderbil', { gender: 'F', grade: 'B' });
  const leader = await createUser('Daniel Okafor');
  await createGroup(user, { members: [leader] });
  await createGroup(user, { name: 'Early Birds' });
  const group = await createGroup(leader, { name: 'Sunday Smash', members: [user] });
  const { id: sessionId } = await createSession(leader, group);
  await user.api.POST('/announcements/read', { body: { until: new Date().toISOString() } });
  await leader.api.POST('/sessions/{sessionId}/cancel', {
    params: { path: { sessionId } },
    body: { stopsRepeating: true },
  });
  await createSession(leader, group, { venue: 'Northfield Leisure Centre' });

  const page = await openDevice(user, '/inbox');
  await captureScreen(page, 'inbox', '2 new');
  await page.goto('/settings');
  await captureScreen(page, 'settings', 'Notifications are off');
  await tapButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out', 'Sign out?');
  await page.goto('/profile');
  await captureScreen(page, 'profile', 'Skill grade');
  await page.goto('/your-data');
  await captureScreen(page, 'your-data', 'What we keep');
  await tapButton(page, 'Delete account');
  await captureScreen(page, 'delete-account', 'becomes the owner');
});

test('contact us', async ({ createUser, openDevice }) => {
  const page = await openDevice(await createUser('Elena'), '/contact');
  async function sendMessage(message: string) {
    await page.getByRole('textbox', { name: 'Message' }).fill(message);
    await tapButton(page, 'Send message');
  }

  await captureScreen(page, 'contact-empty', 'will be listed here');
  await sendMessage('Thanks');
  await captureScreen(page, 'contact-invalid', 'Write between');
  await sendMessage('Could the board show who brought the shuttles?');
  await expect(page.getByText('Sent', { exact: true })).toBeVisible();
  await page.route(`http://${API_HOST}/feedback`, (route) =>
    route.fulfill({ status: 400, json: { code: 'VALIDATION_FAILED', message: '' } }),
  );
  await sendMessage('The timer on court 2 looked wrong.');
  await expect(page.getByText('Not sent')).toBeVisible();
  await page.context().setOffline(true);
  await sendMessage('Please add a ladder competition.');
  await scrollToText(page, 'Your messages');
  await captureScreen(page, 'contact-offline', 'Queued');
});
