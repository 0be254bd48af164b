import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/types';
import { useAuthStore } from '@/store/auth';
import { scoreQueueStore } from '@/store/scoreQueueStore';
import { renderBoardRoute } from '@test/boardServer/renderBoardRoute';
import { buildGame, getUserIds, SESSION_ID } from '@test/buildBoard';
import { renderRoute } from '@test/renderRoute';
import { failWithNetworkError, type ApiStubs } from '@test/stubApi';

const ADD_A = 'Add a point for Elena and Omar';
const ADD_B = 'Add a point for Priya and Wei';
const REMOVE_A = 'Take a point from Elena and Omar';

function renderScoreEntry(game?: Partial<Schemas['Game']>, api?: ApiStubs) {
  return renderBoardRoute('/score/game-1', { role: 'member', games: [buildGame(game)] }, api);
}

describe('Score entry', () => {
  test('+ and − change the score on the server', async () => {
    const { server, pressControl } = await renderScoreEntry({ scoreA: 5, scoreB: 3 });
    await pressControl(ADD_B);
    await pressControl(REMOVE_A);
    expect(server.getScore()).toBe('4–4');
  });

  test('− is disabled at zero', async () => {
    await renderScoreEntry();
    expect(screen.getByRole('button', { name: REMOVE_A })).toBeDisabled();
  });

  test('a game continues at 21–20 and ends at 22–20', async () => {
    const { server, pressControl } = await renderScoreEntry({ scoreA: 20, scoreB: 20 });
    await pressControl(ADD_A);
    expect(screen.getByText('Game point · Serve from the left')).toBeOnTheScreen();
    await pressControl(ADD_A);
    expect(screen.getByText('Winner')).toBeOnTheScreen();
    expect(server.model.getGame().status).toBe('finished');
  });

  test('Reopen game sends the version of the finished game', async () => {
    const route = `POST /sessions/${SESSION_ID}/games/game-1/reopen`;
    const { api, pressControl } = await renderScoreEntry({ scoreA: 20 }, { [route]: {} });
    await pressControl(ADD_A);
    await pressControl('Reopen game');
    expect(api.getBodies(route)).toEqual([{ version: 2 }]);
  });

  test('an early finish waits for a confirmation', async () => {
    const { server, pressControl } = await renderScoreEntry({ scoreA: 12, scoreB: 9 });
    await pressControl('Finish game');
    expect(server.model.getGame().status).toBe('onCourt');
    await pressControl('Finish now');
    expect(server.model.getGame()).toMatchObject({ status: 'finished', scoreA: 12, scoreB: 9 });
  });

  test('an early finish keeps a point that arrived during the confirmation', async () => {
    const { server, pressControl } = await renderScoreEntry({ scoreA: 12, scoreB: 9 });
    await pressControl('Finish game');
    server.model.setScore({ scoreA: 13, scoreB: 9 });
    await server.advanceTime();
    await pressControl('Finish now');
    expect(server.getScore()).toBe('13–9');
  });

  test('a member who is not in the game cannot score it', async () => {
    await renderScoreEntry({ sideA: getUserIds('Ana', 'Omar') });
    expect(screen.getByText(/Only this game’s players/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /point|Finish/ })).toBeNull();
  });

  test('a game that is cancelled meanwhile says so', async () => {
    const { server } = await renderScoreEntry();
    server.model.update((board) => (board.games = [buildGame({ status: 'void' })]));
    await server.advanceTime();
    expect(screen.getByText('This game is no longer on court')).toBeOnTheScreen();
  });
});

describe('a typed score', () => {
  async function typeScore(textA: string, textB: string) {
    const { server, pressControl } = await renderScoreEntry();
    await pressControl('Type the score');
    fireEvent.changeText(screen.getByLabelText('Elena and Omar'), textA);
    fireEvent.changeText(screen.getByLabelText('Priya and Wei'), textB);
    await pressControl('Save result');
    return server;
  }

  test('finishes the game, also in full-width digits', async () => {
    const server = await typeScore('17', '２１');
    expect(server.model.getGame()).toMatchObject({ status: 'finished', scoreA: 17, scoreB: 21 });
  });

  test('is refused when the game cannot reach it', async () => {
    const server = await typeScore('25', '10');
    expect(screen.getByText(/can’t reach 25–10/)).toBeOnTheScreen();
    expect(server.getRequests('finish')).toEqual([]);
  });

  test('is refused with an empty field', async () => {
    const server = await typeScore('21', '');
    expect(screen.getByText('Enter the points')).toBeOnTheScreen();
    expect(server.getRequests('finish')).toEqual([]);
  });
});

describe('offline', () => {
  async function tapPointOffline(game?: Partial<Schemas['Game']>) {
    const app = await renderScoreEntry(game);
    await app.server.goOffline();
    await app.pressControl(ADD_A);
    return app;
  }

  test('taps show at once, with the number that is unsent', async () => {
    const { pressControl } = await tapPointOffline();
    await pressControl(ADD_A);
    expect(screen.getByLabelText('Elena and Omar: 2')).toBeOnTheScreen();
    expect(screen.getByText(/2 points will sync/)).toBeOnTheScreen();
  });

  test('the banner disappears once the points are sent', async () => {
    const { server } = await tapPointOffline();
    await server.goOnline();
    expect(server.getScore()).toBe('1–0');
    expect(screen.queryByText(/You’re offline/)).toBeNull();
  });

  test('an undone winning point leaves the game on court after reconnecting', async () => {
    const { server, pressControl } = await tapPointOffline({ scoreA: 20, scoreB: 15 });
    await pressControl('Undo');
    await server.goOnline();
    expect(server.model.getGame()).toMatchObject({ status: 'onCourt', scoreA: 20, version: 1 });
  });

  test('a game that ended meanwhile says so, with both scores', async () => {
    const { server } = await tapPointOffline({ scoreA: 9, scoreB: 9 });
    server.model.setScore({ scoreA: 15, scoreB: 21 });
    await server.goOnline();
    expect(screen.getByText('Your 10–9 wasn’t saved')).toBeOnTheScreen();
    expect(screen.getByText(/already ended 15–21/)).toBeOnTheScreen();
  });

  test.each([
    ['Keep the board’s 12–9', 12],
    ['Use this phone’s 10–9', 10],
  ])('a conflict asks, and "%s" leaves scoreA=%i on both', async (choice, scoreA) => {
    const { server, pressControl } = await tapPointOffline({ scoreA: 9, scoreB: 9 });
    server.model.setScore({ scoreA: 12, scoreB: 9 });
    await server.goOnline();
    expect(screen.getByText('The board shows 12–9, this phone has 10–9.')).toBeOnTheScreen();
    await pressControl(choice);
    expect(server.getScore()).toBe(`${scoreA}–9`);
    expect(screen.getByLabelText(`Elena and Omar: ${scoreA}`)).toBeOnTheScreen();
  });

  test('a finish that was sent and then reopened by someone else asks whether the game is over', async () => {
    const { server, pressControl } = await renderScoreEntry({ scoreA: 9, scoreB: 7 });
    await server.goOffline();
    const score = { scoreA: 9, scoreB: 7 };
    await act(() =>
      scoreQueueStore.update(() => [
        {
          id: 'entry-1',
          type: 'finish',
          sessionId: SESSION_ID,
          gameId: 'game-1',
          previousScore: score,
          nextScore: score,
          sentVersion: 0,
        },
      ]),
    );
    await server.goOnline();
    await pressControl('Finish at 9–7');
    expect(server.model.getGame().status).toBe('finished');
  });

  test('a cold start with no server stays signed in, and shows the last board', async () => {
    const { server } = await tapPointOffline({ scoreA: 9, scoreB: 9 });
    screen.unmount();
    useAuthStore.setState({ account: null, isRestored: false });

    await renderRoute(`/session/${SESSION_ID}/board`, {
      user: null,
      apiUrl: server.url,
      api: { 'GET /me': failWithNetworkError },
    });
    await server.advanceTime(2000);

    expect(screen.getByLabelText('Court 1 score 10–9')).toBeOnTheScreen();
    expect(screen.getByText('OFFLINE')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated \d/)).toBeOnTheScreen();
  });
});
