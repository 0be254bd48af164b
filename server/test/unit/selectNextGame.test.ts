import { describe, expect, it } from 'vitest';
import {
  createPlayer,
  createQueue,
  createTiedPlayers,
  parseGame,
  selectGame,
  selectPlayers,
  selectSides,
  subtractMinutes,
} from './rotationFixtures.js';

const GRADED_PLAYERS = [
  createPlayer('a', { grade: 'A' }),
  createPlayer('b', { grade: 'B' }),
  createPlayer('d', { grade: 'D' }),
  createPlayer('e', { grade: 'E' }),
];

describe.each(['fewestGamesFirst', 'minimizeRepeats'] as const)('%s', (selectionMode) => {
  it('returns null for three players in doubles', () => {
    expect(selectGame({ selectionMode, waitingPlayers: createQueue('abc') })).toBeNull();
  });

  it('takes the first two for singles', () => {
    const waitingPlayers = createQueue('cab');
    expect(selectSides({ selectionMode, playersPerSide: 1, waitingPlayers })).toEqual(['a', 'c']);
  });

  it('splits the four for the smallest grade gap', () => {
    expect(selectSides({ selectionMode, waitingPlayers: GRADED_PLAYERS })).toEqual(['ae', 'bd']);
  });

  it('does not repeat a partnership when another split exists', () => {
    const previousGames = [parseGame('ab-xy'), parseGame('ac-xy')];
    const waitingPlayers = createQueue('abcd');
    expect(selectSides({ selectionMode, waitingPlayers, previousGames })).toEqual(['ad', 'bc']);
  });

  it('keeps placed players first on their side', () => {
    const placedPlayers = { sideA: [], sideB: createTiedPlayers('z') };
    const game = selectGame({ selectionMode, placedPlayers, waitingPlayers: createQueue('abcd') });
    expect(game?.sideB[0]).toBe('z');
  });

  it('balances grades around placed players', () => {
    const placedPlayers = { sideA: GRADED_PLAYERS.slice(0, 1), sideB: GRADED_PLAYERS.slice(1, 2) };
    expect(
      selectGame({ selectionMode, placedPlayers, waitingPlayers: GRADED_PLAYERS.slice(2) }),
    ).toEqual(parseGame('ae-bd'));
  });
});

describe('fewestGamesFirst', () => {
  it('takes the fewest games before the longest wait', () => {
    const waitingPlayers = [
      createPlayer('z', { gamesPlayed: 1, waitingSince: subtractMinutes(30) }),
      ...createQueue('abcd'),
    ];
    expect(selectPlayers({ waitingPlayers })).toBe('abcd');
  });

  it('takes the first four even when they have just played each other', () => {
    const previousGames = [parseGame('ab-cd')];
    expect(selectPlayers({ waitingPlayers: createQueue('abcdefgh'), previousGames })).toBe('abcd');
  });

  it('lets exact ties compete for the remaining slot', () => {
    const waitingPlayers = [
      ...createTiedPlayers('abc'),
      createPlayer('x', { gamesPlayed: 1, grade: 'A' }),
      createPlayer('y', { gamesPlayed: 1, grade: 'C' }),
    ];
    expect(selectPlayers({ waitingPlayers })).toBe('abcy');
  });

  it('accepts a larger grade gap to avoid a repeated partnership', () => {
    const previousGames = [parseGame('ae-xy')];
    expect(selectSides({ waitingPlayers: GRADED_PLAYERS, previousGames })).toEqual(['ad', 'be']);
  });

  it('takes the fewest earlier partnerships when every split repeats one', () => {
    const previousGames = ['ab-xy', 'ab-xy', 'ac-xy', 'ad-xy', 'ad-xy'].map(parseGame);
    const waitingPlayers = createQueue('abcd');
    expect(selectSides({ waitingPlayers, previousGames })).toEqual(['ac', 'bd']);
  });

  it('breaks the last tie by the fewest earlier oppositions', () => {
    const previousGames = [parseGame('ax-dy')];
    const waitingPlayers = createQueue('abcd');
    expect(selectSides({ waitingPlayers, previousGames })).toEqual(['ad', 'bc']);
  });
});

describe('minimizeRepeats', () => {
  const selectionMode = 'minimizeRepeats';

  it('breaks up four who have already played each other', () => {
    const waitingPlayers = createQueue('abcde');
    const previousGames = [parseGame('ab-cd')];
    expect(selectPlayers({ selectionMode, waitingPlayers, previousGames })).toContain('e');
  });

  it('repeats a game sooner than take a player with two more games', () => {
    const waitingPlayers = [...createQueue('abcd'), createPlayer('e', { gamesPlayed: 2 })];
    const previousGames = ['ab-cd', 'ac-bd', 'ad-bc'].map(parseGame);
    expect(selectPlayers({ selectionMode, waitingPlayers, previousGames })).toBe('abcd');
  });

  it('takes the head of the queue even when that makes the game uneven', () => {
    const waitingPlayers = [
      createPlayer('z', { grade: 'A', waitingSince: subtractMinutes(1) }),
      ...createQueue('abcd', { grade: 'E' }),
    ];
    expect(selectPlayers({ selectionMode, waitingPlayers })).toContain('z');
  });

  it('gives a late arrival no priority beyond the offset', () => {
    const waitingPlayers = [
      createPlayer('z', { gameCountOffset: 3 }),
      ...createQueue('abcd', { gamesPlayed: 3 }),
    ];
    expect(selectPlayers({ selectionMode, waitingPlayers })).toBe('abcd');
  });
});
