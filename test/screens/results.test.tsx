import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import type { GameResult, SessionDetail } from '@/services/api/types';
import { getUserIds } from '@test/buildBoard';
import { buildSessionDetail } from '@test/buildClub';
import { buildLeagueGame, buildRankingRow, buildResult } from '@test/buildResults';
import { buildPlayer } from '@test/buildUser';
import { pressControl } from '@test/pressControl';
import { renderRoute } from '@test/renderRoute';
import { storeBoard } from '@test/storeBoard';
import { respondWithError, type ApiStubs } from '@test/stubApi';

const RESULTS = 'GET /sessions/session-1/results';
const RECORD = 'POST /sessions/session-1/results';
const CORRECT = 'PUT /sessions/session-1/games/game-1/score';
const VOID = 'POST /sessions/session-1/games/game-1/void';
const REOPEN = 'POST /sessions/session-1/games/game-1/reopen';
const GAME_MENU = /^Options for/;

const players = ['Elena', 'Omar', 'Priya', 'Wei', 'Yuki'].map((name) => buildPlayer(name));

interface ResultsOptions extends Partial<SessionDetail> {
  games?: GameResult[];
  api?: ApiStubs;
}

function renderResults({ games = [buildResult()], api, ...session }: ResultsOptions = {}) {
  return renderRoute('/session/session-1/results', {
    api: {
      'GET /sessions/session-1': buildSessionDetail({ status: 'live', ...session }),
      'GET /sessions/session-1/rankings': [
        buildRankingRow('Omar'),
        buildRankingRow('Elena', { rank: 2, wins: 1, losses: 2, pointDifference: -3 }),
      ],
      [RESULTS]: { games, players },
      ...api,
    },
  });
}

async function correctLosingScore(points: string) {
  await pressControl(GAME_MENU);
  await pressControl('Correct the score');
  fireEvent.changeText(screen.getByLabelText('Priya & Wei'), points);
  await pressControl('Save score');
}

test('a result shows the rating change of both sides', async () => {
  await renderResults();

  expect(await screen.findByTestId('result')).toHaveTextContent(
    /You.*Omar\+12 rating21–17.*Priya.*Wei−12 rating/,
  );
});

test('a void game is marked and has no menu', async () => {
  await renderResults({ games: [buildResult({ status: 'void', ratingDeltaA: null })] });

  expect(await screen.findByText('Void')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: GAME_MENU })).toBeNull();
});

test('a game that finishes on the board appears in the list', async () => {
  const { api } = await renderResults({ games: [] });
  await screen.findByText('No results yet');
  await storeBoard();

  api.stubs[RESULTS] = { games: [buildResult()], players };
  await storeBoard({ games: [buildResult()] });

  expect(await screen.findByTestId('result')).toBeOnTheScreen();
});

test('a correction sends the new score with the version of the game', async () => {
  const { api } = await renderResults({ api: { [CORRECT]: {} } });

  await correctLosingScore('19');

  expect(api.getBodies(CORRECT)).toEqual([{ scoreA: 21, scoreB: 19, version: 7 }]);
});

test('a refused correction keeps the typed score beside the reason', async () => {
  await renderResults({ api: { [CORRECT]: respondWithError(409, 'STALE_VERSION') } });

  await correctLosingScore('19');

  expect(await screen.findByText(/Someone else changed that first/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('19')).toBeOnTheScreen();
});

test('a leader voids a game after a confirmation', async () => {
  const { api } = await renderResults({ api: { [VOID]: {} } });
  await pressControl(GAME_MENU);
  await pressControl('Void game');
  expect(api.getBodies(VOID)).toEqual([]);

  await pressControl('Void game');

  expect(api.getBodies(VOID)).toEqual([{ version: 7 }]);
});

test('after closing, a leader can only void a game', async () => {
  await renderResults({ status: 'closed' });

  await pressControl(GAME_MENU);

  expect(screen.getByRole('button', { name: 'Void game' })).toBeOnTheScreen();
  expect(screen.queryByText(/Correct the score|Reopen game|Record a game/)).toBeNull();
});

describe('Record a game', () => {
  async function pickPlayers(...names: string[]) {
    await storeBoard();
    await pressControl('Record a game');
    for (const name of names) await pressControl(new RegExp(name), 'checkbox');
  }

  test('sends the picked sides with the typed score', async () => {
    const { api } = await renderResults({ games: [], api: { [RECORD]: {} } });
    await pickPlayers('Elena', 'Wei', 'Omar', 'Priya');

    await pressControl('Next: the score');
    fireEvent.changeText(screen.getByLabelText('Elena & Wei'), '18');
    fireEvent.changeText(screen.getByLabelText('Omar & Priya'), '21');
    await pressControl('Save result');

    expect(api.getBodies(RECORD)).toEqual([
      {
        sideA: getUserIds('Elena', 'Wei'),
        sideB: getUserIds('Omar', 'Priya'),
        scoreA: 18,
        scoreB: 21,
      },
    ]);
  });

  test('keeps a typed score while the players are changed', async () => {
    await renderResults({ games: [] });
    await pickPlayers('Elena', 'Wei', 'Omar', 'Priya');
    await pressControl('Next: the score');
    fireEvent.changeText(screen.getByLabelText('Elena & Wei'), '18');

    await pressControl('Change players');
    await pressControl('Next: the score');

    expect(screen.getByLabelText('Elena & Wei')).toHaveDisplayValue('18');
  });

  test('asks for no score until both sides are full', async () => {
    await renderResults({ games: [] });

    await pickPlayers('Elena', 'Wei', 'Omar');

    expect(screen.getByRole('button', { name: 'Next: the score' })).toBeDisabled();
  });
});

describe('Reopen game', () => {
  test('is open to a player of the game', async () => {
    const { api } = await renderResults({ role: 'member', api: { [REOPEN]: {} } });

    await pressControl(GAME_MENU);
    await pressControl('Reopen game');

    expect(api.getBodies(REOPEN)).toEqual([{ version: 7 }]);
  });

  test.each([
    ['after 5 minutes', { finishedAt: new Date(Date.now() - 5 * 60_000).toISOString() }],
    ['for the game of others', { sideA: getUserIds('Yuki', 'Omar') }],
  ])('is not offered to a member %s', async (_case, overrides) => {
    await renderResults({ role: 'member', games: [buildResult(overrides)] });

    expect(await screen.findByTestId('result')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: GAME_MENU })).toBeNull();
  });

  test('is disabled once the court has another game', async () => {
    await renderResults();
    await storeBoard({ games: [buildLeagueGame({ id: 'game-2', status: 'onCourt', court: 1 })] });

    await pressControl(GAME_MENU);

    expect(screen.getByRole('button', { name: 'Reopen game' })).toBeDisabled();
  });
});

describe('closing summary', () => {
  const games = [
    buildResult({ id: 'game-4', scoreA: 30, scoreB: 29, status: 'void', ratingDeltaA: null }),
    buildResult({ id: 'game-3', scoreA: 21, scoreB: 19 }),
    buildResult({ id: 'game-2', scoreA: 22, scoreB: 24, sideA: getUserIds('Yuki', 'Omar') }),
    buildResult({ id: 'game-1', scoreA: 5, scoreB: 5 }),
  ];

  test('counts games and players without void games', async () => {
    await renderResults({ status: 'closed', games });

    expect(await screen.findByLabelText('3 Games')).toBeOnTheScreen();
    expect(screen.getByLabelText('5 Players')).toBeOnTheScreen();
  });

  test('the closest game is the longest of the completed games with the smallest margin', async () => {
    await renderResults({ status: 'closed', games });

    expect(await screen.findByTestId('closest-game')).toHaveTextContent(/22–24/);
  });

  test('gives the record of the user', async () => {
    await renderResults({ status: 'closed', games });

    expect(await screen.findByTestId('own-rank')).toHaveTextContent(/1 win · 2 losses/);
  });
});

test('shares the ranking and the games that count', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await renderResults({
    games: [buildResult({ id: 'game-2', scoreB: 3, status: 'void' }), buildResult()],
  });
  await screen.findByText('Void');

  await pressControl('Share results');

  expect(shareSpy.mock.lastCall?.[0].message?.split('\n').slice(2)).toEqual([
    'Ranking',
    '1. Omar 2–1 (+9)',
    '2. Elena 1–2 (−3)',
    '',
    'Games',
    'Elena & Omar 21–17 Priya & Wei',
  ]);
});
