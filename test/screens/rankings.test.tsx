import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildGroupSummary, buildSessionDetail } from '@test/buildClub';
import { buildRankingRow, buildResult, buildSeason } from '@test/buildResults';
import { buildPlayer } from '@test/buildUser';
import { pressControl } from '@test/pressControl';
import { renderRoute } from '@test/renderRoute';
import { storeBoard } from '@test/storeBoard';
import { respondWithError, type ApiStubs } from '@test/stubApi';

const SEASONS = 'GET /groups/group-1/seasons';
const SEASON_RANKINGS = 'GET /groups/group-1/seasons/season-2/rankings';
const START_SEASON = 'POST /groups/group-1/seasons';
const PAST_SESSIONS = 'GET /groups/group-1/sessions';

const pastSeason = buildSeason({
  id: 'season-1',
  number: 1,
  name: null,
  endedAt: '2026-12-01T12:00:00.000Z',
});
const groupWithLiveSession = buildGroupSummary({
  liveSession: buildSessionDetail({ status: 'live' }),
});

function renderRankings(api: ApiStubs = {}) {
  return renderRoute('/rankings', {
    api: {
      'GET /groups': [buildGroupSummary()],
      [SEASONS]: [buildSeason(), pastSeason],
      [SEASON_RANKINGS]: [
        buildRankingRow('Omar', { wins: 3, losses: 0, pointDifference: 20, rating: 1534.2 }),
        buildRankingRow('Elena', { rank: 2 }),
      ],
      [PAST_SESSIONS]: { items: [], nextOffset: null },
      ...api,
    },
  });
}

async function submitNewSeason(name: string) {
  await pressControl('Season: Winter');
  await pressControl('Start new season');
  fireEvent.changeText(screen.getByLabelText('Season name (optional)'), name);
  await pressControl('Start season');
}

test('a row gives wins, losses, point difference and the rounded rating', async () => {
  await renderRankings();

  expect(
    await screen.findByLabelText(
      'Rank 1, Omar, 3 wins, 0 losses, point difference +20, rating 1534',
    ),
  ).toBeOnTheScreen();
});

test('shows the own record and rating change above the table', async () => {
  await renderRankings();

  expect(await screen.findByTestId('own-rank')).toHaveTextContent(
    /^2Your rank15122 wins · 1 loss\+12 this season$/,
  );
});

test('marks equal rows as sharing a rank', async () => {
  await renderRankings({ [SEASON_RANKINGS]: [buildRankingRow('Omar'), buildRankingRow('Wei')] });

  expect(await screen.findAllByText('=1')).toHaveLength(2);
});

test('names a deleted account "Former member"', async () => {
  const player = buildPlayer('Kim', { kind: 'former', displayName: null, grade: null });
  await renderRankings({ [SEASON_RANKINGS]: [buildRankingRow('Kim', { player })] });

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
});

test('renders only the first rows of 200', async () => {
  const rows = Array.from({ length: 200 }, (_, index) =>
    buildRankingRow(`Player${index + 1}`, { rank: index + 1 }),
  );
  await renderRankings({ [SEASON_RANKINGS]: rows });

  expect(await screen.findByText('Player1')).toBeOnTheScreen();
  expect(screen.queryByText('Player200')).toBeNull();
});

test('the season picker opens a past season', async () => {
  await renderRankings({
    'GET /groups/group-1/seasons/season-1/rankings': [buildRankingRow('Priya')],
  });

  await pressControl('Season: Winter');
  await pressControl('Season 1');

  expect(await screen.findByText('Priya')).toBeOnTheScreen();
});

test('the group picker opens another group', async () => {
  await renderRankings({
    'GET /groups': [buildGroupSummary(), buildGroupSummary({ id: 'group-2', name: 'Sunday' })],
    'GET /groups/group-2/seasons': [buildSeason({ id: 'season-9' })],
    'GET /groups/group-2/seasons/season-9/rankings': [buildRankingRow('Priya')],
  });
  await screen.findByText('Omar');

  await pressControl('Group: Tuesday Shuttlers');
  await pressControl('Sunday');

  expect(await screen.findByText('Priya')).toBeOnTheScreen();
});

test('Session opens the latest session that was not cancelled', async () => {
  const items = [
    buildSessionDetail({ id: 'session-2', status: 'closed', isCancelled: true }),
    buildSessionDetail({ status: 'closed' }),
  ];
  await renderRankings({
    [PAST_SESSIONS]: { items, nextOffset: null },
    'GET /sessions/session-1/rankings': [buildRankingRow('Priya')],
  });
  await screen.findByText('Omar');

  await pressControl('Session', 'radio');

  expect(await screen.findByText('Priya')).toBeOnTheScreen();
});

test('refetches the table when a game of the live session finishes', async () => {
  const { api } = await renderRankings({ 'GET /groups': [groupWithLiveSession] });
  await screen.findByText('Omar');
  await storeBoard();

  api.stubs[SEASON_RANKINGS] = [buildRankingRow('Priya')];
  await storeBoard({ games: [buildResult()] });

  expect(await screen.findByText('Priya')).toBeOnTheScreen();
});

test('a leader starts a season with a trimmed name', async () => {
  const { api } = await renderRankings({ [START_SEASON]: buildSeason({ name: 'Spring' }) });

  await submitNewSeason(' Spring ');

  expect(api.getBodies(START_SEASON)).toEqual([{ name: 'Spring' }]);
});

test('a refused season keeps its typed name beside the reason', async () => {
  await renderRankings({ [START_SEASON]: respondWithError(409, 'SEASON_LIMIT_REACHED') });

  await submitNewSeason('Spring');

  expect(await screen.findByText('This group can’t start any more seasons.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Spring')).toBeOnTheScreen();
});

test('a member is not offered a new season', async () => {
  await renderRankings({ 'GET /groups': [buildGroupSummary({ role: 'member' })] });

  await pressControl('Season: Winter');

  expect(screen.getByRole('button', { name: 'Season 1' })).toBeOnTheScreen();
  expect(screen.queryByText('Start new season')).toBeNull();
});

test('a user with no group is sent to Groups', async () => {
  const { getPathname } = await renderRankings({ 'GET /groups': [] });

  await pressControl('Go to Groups');

  expect(getPathname()).toBe('/');
});

test('a season with no games says how the table fills', async () => {
  await renderRankings({ [SEASON_RANKINGS]: [] });

  expect(await screen.findByText('The table fills in as games finish.')).toBeOnTheScreen();
});

test('Retry loads a table that failed', async () => {
  const { api } = await renderRankings({ [SEASON_RANKINGS]: respondWithError(404, 'NOT_FOUND') });
  await screen.findByText('Couldn’t load this');

  api.stubs[SEASON_RANKINGS] = [buildRankingRow('Priya')];
  await pressControl('Retry');

  expect(await screen.findByText('Priya')).toBeOnTheScreen();
});

test('keeps the table under the offline bar', async () => {
  await renderRankings();
  await screen.findByText('Omar');

  await act(async () => onlineManager.setOnline(false));

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText('Omar')).toBeOnTheScreen();
});
