import { screen, within } from '@testing-library/react-native';

import { renderBoardRoute } from '@test/boardServer/renderBoardRoute';
import { buildGame, getUserIds, SESSION_ID, type SnapshotOptions } from '@test/buildBoard';

const OTHER_NAMES = ['Ana', 'Ben', 'Chloe', 'Dev'];
/** Leaves Elena, the signed-in user, first in the queue. */
const otherGame = buildGame({
  sideA: getUserIds('Ana', 'Ben'),
  sideB: getUserIds('Chloe', 'Dev'),
  scoreA: 12,
  scoreB: 9,
});

const renderBoard = (board?: SnapshotOptions) => renderBoardRoute('/board', board);
const getCourt = (court: number) => within(screen.getByLabelText(`Court ${court}`));
const queryButton = (name: string | RegExp) => screen.queryByRole('button', { name });

describe('roles', () => {
  test('a leader can fill a court, move any tag and score any game', async () => {
    await renderBoard({ games: [otherGame] });
    expect(queryButton('Auto-fill court 2')).toBeEnabled();
    expect(queryButton(/^Omar/)).toBeOnTheScreen();
    expect(queryButton('Court 1 score 12–9')).toBeOnTheScreen();
  });

  test('a member can move only their own tag, and cannot score the game of others', async () => {
    await renderBoard({ role: 'member', games: [otherGame] });
    expect(queryButton(/^You ·/)).toBeOnTheScreen();
    expect(queryButton(/^Omar|Auto-fill|Court 1 (score|options)/)).toBeNull();
  });

  test('a member sees their own court first, and opens score entry from it', async () => {
    const { pressControl, getPathname } = await renderBoard({
      role: 'member',
      games: [buildGame({ court: 2 })],
    });
    expect(screen.getAllByText(/^Court \d$/)[0]).toHaveTextContent('Court 2');
    await pressControl('Court 2 score 0–0');
    expect(getPathname()).toBe(`/session/${SESSION_ID}/score/game-1`);
  });

  test('a viewer sees the score and can change nothing', async () => {
    await renderBoard({ role: 'member', playerNames: OTHER_NAMES, games: [otherGame] });
    expect(screen.getByLabelText('Court 1 score 12–9')).toBeOnTheScreen();
    expect(queryButton(/^Ana|^Rest$|Auto-fill|Court 1 (score|options)/)).toBeNull();
  });

  test('a closed session is read-only for a leader too', async () => {
    await renderBoard({ session: { status: 'closed' } });
    expect(screen.getByText('This session is over.')).toBeOnTheScreen();
    expect(queryButton(/^Omar|Auto-fill|Court 1 options|Empty spot/)).toBeNull();
  });

  test('a user who loses access is told so', async () => {
    const { server } = await renderBoard({ role: 'member' });
    server.faults.refusals.join = 'NOT_FOUND';
    server.disconnectSockets();
    await server.advanceTime();
    expect(screen.getByText('This board isn’t available')).toBeOnTheScreen();
  });
});

describe('live changes', () => {
  test('a court added during the session appears', async () => {
    const { server } = await renderBoard();
    server.model.update(({ session }) => session.courts.push(3));
    await server.advanceTime();
    expect(queryButton('Auto-fill court 3')).toBeOnTheScreen();
  });

  test('a finished game frees its court and returns its players to the queue', async () => {
    const { server } = await renderBoard({ games: [otherGame] });
    server.model.setScore({ scoreA: 21, scoreB: 9 });
    await server.advanceTime();
    expect(getCourt(1).getByText('Free')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Ana.*number 5 in the queue.*1 game played/)).toBeOnTheScreen();
  });
});

describe('tap-to-move', () => {
  test('moves a tag to an empty slot', async () => {
    const { pressControl } = await renderBoard();
    await pressControl(/^Omar/);
    await pressControl('Empty spot on court 2, right side');
    expect(screen.getByLabelText(/^Omar.*court 2, right side/)).toBeOnTheScreen();
  });

  test('moves a tag to Resting', async () => {
    const { pressControl } = await renderBoard();
    await pressControl(/^Omar/);
    await pressControl('Rest here');
    expect(screen.getByLabelText(/^Omar.*Resting/)).toBeOnTheScreen();
  });

  test('substitutes a player in mid-game only after a confirmation', async () => {
    const { server, pressControl } = await renderBoard({ games: [otherGame] });
    await pressControl(/^Omar/);
    await pressControl(/^Ben/);
    expect(server.getRequests('move')).toEqual([]);
    await pressControl('Swap players');
    expect(getCourt(1).getByText('Omar')).toBeOnTheScreen();
  });

  test('Cancel puts the tag down', async () => {
    const { pressControl } = await renderBoard();
    await pressControl(/^Omar/);
    await pressControl('Cancel');
    expect(screen.queryByText('Place here')).toBeNull();
  });

  test('a stale move is explained, and the board is reloaded', async () => {
    const { server, pressControl } = await renderBoard();
    server.faults.dropsBroadcasts = true;
    server.model.update(({ games }) => games.push(otherGame));
    await pressControl(/^Omar/);
    await pressControl('Empty spot on court 1, left side');
    expect(screen.getByText(/Someone else changed that first/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Court 1 score 12–9')).toBeOnTheScreen();
  });

  test('is refused offline, with the reason', async () => {
    const { server, pressControl } = await renderBoard();
    await server.goOffline();
    await pressControl(/^Omar/);
    expect(screen.getByText('Tags can’t be moved while you’re offline.')).toBeOnTheScreen();
    expect(screen.queryByText('Place here')).toBeNull();
  });
});

describe('Auto-fill', () => {
  test('starts a game on the court', async () => {
    const { pressControl } = await renderBoard();
    await pressControl('Auto-fill court 2');
    expect(getCourt(2).getByLabelText('Court 2 score 0–0')).toBeOnTheScreen();
  });

  test.each<[string, SnapshotOptions]>([
    ['Needs 1 more player', { playerNames: ['Ana', 'Ben', 'Chloe'] }],
    ['Needs 2 more players', { playerNames: OTHER_NAMES, restingNames: ['Ana', 'Ben'] }],
    ['League players aren’t free yet', { queue: { isWaitingForFixture: true } }],
  ])('is disabled with the reason "%s"', async (reason, board) => {
    await renderBoard(board);
    expect(queryButton('Auto-fill court 1')).toBeDisabled();
    expect(getCourt(1).getByText(reason)).toBeOnTheScreen();
  });

  test('needs only two players for singles', async () => {
    await renderBoard({ session: { gameType: 'singles' }, playerNames: ['Ana', 'Ben'] });
    expect(queryButton('Auto-fill court 1')).toBeEnabled();
  });

  test('is disabled offline, with the reason', async () => {
    const { server } = await renderBoard();
    await server.goOffline();
    expect(queryButton('Auto-fill court 1')).toBeDisabled();
    expect(getCourt(1).getByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('the player’s status', () => {
  test('shows the queue position and the estimated wait', async () => {
    await renderBoard({
      role: 'member',
      playerNames: ['Ana', 'Ben', 'Elena'],
      queue: {
        estimatedStartTimes: { 'user-elena': new Date(Date.now() + 8 * 60_000).toISOString() },
      },
    });
    expect(screen.getByText('Number 3 in the queue')).toBeOnTheScreen();
    expect(screen.getByText('About 8 min')).toBeOnTheScreen();
  });

  test('names the court, the partner and the opponents', async () => {
    await renderBoard({ role: 'member', games: [buildGame({ court: 2 })] });
    expect(screen.getByText('Go to court 2')).toBeOnTheScreen();
    expect(screen.getByText('With Omar against Priya and Wei')).toBeOnTheScreen();
  });

  test('lets a member take a rest', async () => {
    const { pressControl } = await renderBoard({ role: 'member' });
    await pressControl('Rest');
    expect(screen.getByText('You’re resting')).toBeOnTheScreen();
  });
});

describe('the turn banner', () => {
  async function callToCourt() {
    const app = await renderBoardRoute('/up-next', { role: 'member' });
    app.server.emit('turn', { sessionId: SESSION_ID, gameId: 'game-1', court: 4 });
    await app.server.advanceTime();
    return app;
  }

  test('leads from another screen to the board', async () => {
    const { pressControl, getPathname } = await callToCourt();
    await pressControl(/Go to court 4/);
    expect(getPathname()).toBe(`/session/${SESSION_ID}/board`);
  });

  test('disappears after 10 s', async () => {
    const { server } = await callToCourt();
    expect(screen.getByText('Go to court 4')).toBeOnTheScreen();
    await server.advanceTime(10_000);
    expect(screen.queryByText('Go to court 4')).toBeNull();
  });
});
