import { fireEvent, screen, within } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/types';
import { renderBoardRoute } from '@test/boardServer/renderBoardRoute';
import { buildGame, getUserIds, SESSION_ID, type SnapshotOptions } from '@test/buildBoard';
import { respondWithError } from '@test/stubApi';

const SESSION_PATH = `/sessions/${SESSION_ID}`;
const EMPTY_REPORT: Schemas['SelectionReport'] = { skippedGames: [], unmetConstraints: [] };

const queuedFields = { court: null, status: 'queued', startedAt: null } as const;
const firstGame = buildGame({ ...queuedFields, queuePosition: 1 });
const secondGame = buildGame({
  ...queuedFields,
  id: 'game-2',
  queuePosition: 2,
  sideA: getUserIds('Ana', 'Ben'),
  sideB: getUserIds('Chloe', 'Dev'),
});

describe('Up next', () => {
  const ADD_ROUTE = `POST ${SESSION_PATH}/queued-games`;
  const games = [secondGame, firstGame];

  test('lists the games in playing order, and names who each waits for', async () => {
    await renderBoardRoute('/up-next', { games, restingNames: ['Omar'] });
    expect(within(screen.getByLabelText('Game 1')).getByText('Waiting for Omar')).toBeOnTheScreen();
    expect(within(screen.getByLabelText('Game 2')).getByText('Ana')).toBeOnTheScreen();
  });

  test('a member cannot change it', async () => {
    await renderBoardRoute('/up-next', { games, role: 'member' });
    expect(screen.getByText('Game 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /options|Pick|Auto-fill/ })).toBeNull();
  });

  test('a leader picks the players, side by side', async () => {
    const { api, pressControl } = await renderBoardRoute(
      '/up-next',
      {},
      { [ADD_ROUTE]: EMPTY_REPORT },
    );
    await pressControl('Pick players');
    for (const name of [/Wei/, /Ana/, /Dev/, /Ben/]) await pressControl(name, 'checkbox');
    await pressControl('Add to Up next');
    expect(api.getBodies(ADD_ROUTE)).toEqual([
      { mode: 'lineUp', sideA: getUserIds('Wei', 'Ana'), sideB: getUserIds('Dev', 'Ben') },
    ]);
  });

  test('Auto-fill says which request it could not meet', async () => {
    const report: Schemas['SelectionReport'] = {
      ...EMPTY_REPORT,
      unmetConstraints: [
        { id: 'c-1', type: 'apart', userIds: getUserIds('Ana', 'Ben'), reason: 'noAlternative' },
      ],
    };
    const { pressControl } = await renderBoardRoute('/up-next', {}, { [ADD_ROUTE]: report });
    await pressControl('Auto-fill a game');
    expect(screen.getByText(/^Ana and Ben share this game/)).toBeOnTheScreen();
  });

  test('a leader moves a game up', async () => {
    const route = `PUT ${SESSION_PATH}/queued-games/game-2/index`;
    const { api, pressControl } = await renderBoardRoute('/up-next', { games }, { [route]: {} });
    await pressControl('Game 2 options');
    await pressControl('Move up');
    expect(api.getBodies(route)).toEqual([{ index: 0 }]);
  });

  test('a leader starts a game on a free court', async () => {
    const { server, pressControl } = await renderBoardRoute('/up-next', { games });
    await pressControl('Game 2 options');
    await pressControl('Start on court 1');
    expect(server.model.getGame('game-2')).toMatchObject({ court: 1, status: 'onCourt' });
    expect(screen.queryByText('Game 2')).toBeNull();
  });
});

describe('Requests', () => {
  const PATH = `${SESSION_PATH}/pairing-constraints`;
  const constraint = { id: 'c-1', type: 'together', userIds: getUserIds('Ana', 'Ben') };

  async function saveRequest(response: object) {
    const app = await renderBoardRoute(
      '/requests?userId=user-ana',
      {},
      { [`GET ${PATH}`]: [], [`POST ${PATH}`]: response },
    );
    await app.pressControl('Keep apart', 'radio');
    await app.pressControl(/Ben/, 'checkbox');
    await app.pressControl('Save request');
    return app;
  }

  test('a request opened from a tag starts with that player', async () => {
    const { api } = await saveRequest(constraint);
    expect(api.getBodies(`POST ${PATH}`)).toEqual([
      { type: 'apart', userIds: getUserIds('Ana', 'Ben') },
    ]);
  });

  test('a failed save is shown and keeps both players', async () => {
    await saveRequest(respondWithError(409, 'SESSION_CLOSED'));
    expect(screen.getByText(/This session has closed/)).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  test('a removed request leaves the list', async () => {
    const { api, server, pressControl } = await renderBoardRoute(
      '/requests',
      {},
      { [`GET ${PATH}`]: [constraint] },
    );
    await server.advanceTime(1);
    api.stubs[`DELETE ${PATH}/c-1`] = () => {
      api.stubs[`GET ${PATH}`] = [];
      return {};
    };
    await pressControl('Remove the request for Ana and Ben');
    expect(await screen.findByText('No requests')).toBeOnTheScreen();
  });
});

describe('Wall display', () => {
  async function renderWall(board: SnapshotOptions) {
    const { server } = await renderBoardRoute('/wall', board);
    fireEvent(screen.getByTestId('wall-area'), 'layout', {
      nativeEvent: { layout: { width: 1180, height: 760 } },
    });
    return server;
  }

  test('follows the score', async () => {
    const server = await renderWall({ games: [buildGame()] });
    server.model.setScore({ scoreA: 12, scoreB: 9 });
    await server.advanceTime();
    expect(screen.getByLabelText('Court 1')).toHaveTextContent(/Elena \/ Omar12Priya \/ Wei9/);
  });

  test('shows all of 20 courts', async () => {
    await renderWall({ session: { courts: Array.from({ length: 20 }, (_, index) => index + 1) } });
    expect(screen.getAllByLabelText(/^Court \d+$/)).toHaveLength(20);
  });

  test('puts the players of the next queued game first', async () => {
    await renderWall({ games: [secondGame], queue: { nextQueuedGameId: secondGame.id } });
    expect(screen.getAllByText(/^(Ana|Elena)$/)[0]).toHaveTextContent('Ana');
  });

  test('offers a leader nothing but the way out', async () => {
    await renderWall({ games: [buildGame()] });
    expect(screen.getByRole('button')).toHaveAccessibleName('Leave the wall display');
  });
});
