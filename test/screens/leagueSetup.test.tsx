import { screen, within } from '@testing-library/react-native';

import type { LeaguePreview } from '@/services/api/types';
import { getUserIds, type SnapshotOptions } from '@test/buildBoard';
import { buildResult } from '@test/buildResults';
import { buildPlayer } from '@test/buildUser';
import { pressControl } from '@test/pressControl';
import { renderRoute } from '@test/renderRoute';
import { storeBoard } from '@test/storeBoard';
import { failWithNetworkError, respondWithError, type ApiStubs } from '@test/stubApi';

const PREVIEW = 'POST /sessions/session-1/league/preview';
const CONFIRM = 'POST /sessions/session-1/league';

const sideA = getUserIds('Elena', 'Omar');
const sideB = getUserIds('Priya', 'Wei');

const teamPreview: LeaguePreview = {
  players: [
    buildPlayer('Elena', { grade: 'A' }),
    buildPlayer('Omar', { grade: 'E' }),
    buildPlayer('Priya'),
    buildPlayer('Wei'),
  ],
  teams: [sideA, sideB].map((memberIds) => ({ memberIds, gradeTotal: 6 })),
  games: [{ round: 1, teamIndexA: 0, teamIndexB: 1, sideA, sideB }],
  roundCount: 1,
  estimatedMinutes: 15,
};

function buildIndividualPreview(roundCount: number): LeaguePreview {
  return {
    ...teamPreview,
    teams: [],
    games: Array.from({ length: roundCount }, (_, index) => ({
      round: index + 1,
      teamIndexA: null,
      teamIndexB: null,
      sideA,
      sideB,
    })),
    roundCount,
    estimatedMinutes: roundCount * 15,
  };
}

const teamBoard: SnapshotOptions = { session: { format: 'teamLeague' } };
const individualBoard: SnapshotOptions = { session: { format: 'individualLeague' } };

async function renderSetup(board: SnapshotOptions, api: ApiStubs = {}) {
  const app = await renderRoute('/session/session-1/league', {
    api: { [PREVIEW]: teamPreview, [CONFIRM]: {}, ...api },
  });
  await storeBoard(board);
  return app;
}

async function swapOmarAndPriya() {
  await pressControl(/^Omar/);
  await pressControl(/^Priya/);
}

describe('team league', () => {
  test('previews the fixtures with their duration', async () => {
    await renderSetup(teamBoard);

    expect(await screen.findByText('1 fixture · 1 game · about 15 min')).toBeOnTheScreen();
    expect(screen.getByText('Team 1 v Team 2')).toBeOnTheScreen();
  });

  test('Confirm sends the teams as swapped', async () => {
    const { api } = await renderSetup(teamBoard);

    await swapOmarAndPriya();
    await pressControl('Confirm fixtures');

    expect(api.getBodies(CONFIRM)).toEqual([
      { format: 'teamLeague', teams: [getUserIds('Elena', 'Priya'), getUserIds('Omar', 'Wei')] },
    ]);
  });

  test('a swap updates the grade total', async () => {
    await renderSetup(teamBoard);

    await swapOmarAndPriya();

    expect(within(screen.getByLabelText('Team 1')).getByText('Grade total 8')).toBeOnTheScreen();
  });

  test('"Reset teams" returns to the draft', async () => {
    await renderSetup(teamBoard);
    await swapOmarAndPriya();

    await pressControl('Reset teams');

    expect(within(screen.getByLabelText('Team 1')).getByText('Omar')).toBeOnTheScreen();
  });

  test('changing the kind of league asks before it discards a swap', async () => {
    await renderSetup(teamBoard);
    await swapOmarAndPriya();

    await pressControl('Individual league', 'radio');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('says that a late arrival replaced the adjusted teams', async () => {
    await renderSetup(teamBoard);
    await swapOmarAndPriya();

    await storeBoard({ ...teamBoard, playerNames: ['Elena', 'Omar', 'Priya', 'Wei', 'Yuki'] });

    expect(screen.getByText(/the teams were drafted again/)).toBeOnTheScreen();
  });

  test('four doubles players cannot make a third team', async () => {
    await renderSetup(teamBoard);

    expect(screen.getByRole('button', { name: 'Increase Teams' })).toBeDisabled();
  });

  test('a refused Confirm shows the reason', async () => {
    await renderSetup(teamBoard, { [CONFIRM]: respondWithError(409, 'LEAGUE_ALREADY_CONFIRMED') });
    await screen.findByText('Team 1 v Team 2');

    await pressControl('Confirm fixtures');

    expect(await screen.findByText('The fixtures have already been confirmed.')).toBeOnTheScreen();
  });

  test('Confirm is disabled while the preview has failed', async () => {
    await renderSetup(teamBoard, { [PREVIEW]: failWithNetworkError });

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm fixtures' })).toBeDisabled();
  });
});

describe('individual league', () => {
  test('Confirm sends the chosen round count', async () => {
    const { api } = await renderSetup(individualBoard, { [PREVIEW]: buildIndividualPreview(3) });
    await screen.findByText('Everyone plays 3 games.');

    api.stubs[PREVIEW] = buildIndividualPreview(2);
    await pressControl('Decrease Rounds');
    await screen.findByText('Everyone plays 2 games.');
    await pressControl('Confirm fixtures');

    expect(api.getBodies(CONFIRM)).toEqual([{ format: 'individualLeague', roundCount: 2 }]);
  });

  test('warns when a player gets no game', async () => {
    const preview = buildIndividualPreview(1);
    const players = [...preview.players, buildPlayer('Yuki')];
    await renderSetup(individualBoard, { [PREVIEW]: { ...preview, players } });

    expect(await screen.findByText(/^1 player gets no game/)).toBeOnTheScreen();
  });

  test('warns when the rounds outlast the session', async () => {
    await renderSetup(individualBoard, { [PREVIEW]: buildIndividualPreview(13) });

    expect(await screen.findByText(/may run past the session’s end/)).toBeOnTheScreen();
  });
});

test('a member waits for the leader', async () => {
  await renderSetup({ ...teamBoard, role: 'member' });

  expect(screen.getByText('Fixtures are on their way')).toBeOnTheScreen();
});

test('too few players gives the number needed', async () => {
  await renderSetup({ ...teamBoard, playerNames: ['Elena', 'Omar', 'Priya'] });

  expect(screen.getByText('This league needs at least 4 players, and has 3.')).toBeOnTheScreen();
});

test('a session of single games cannot become a league once it has a game', async () => {
  await renderSetup({ games: [buildResult()] });

  expect(screen.getByText('No league in this session')).toBeOnTheScreen();
});
