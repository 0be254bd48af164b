import { getPlayerIds } from '../../src/modules/rotation/lineUp.js';
import type {
  LineUp,
  SelectionInput,
  WaitingPlayer,
} from '../../src/modules/rotation/rotation.types.js';
import { selectNextGame } from '../../src/modules/rotation/selectNextGame.js';

const CURRENT_TIME = new Date('2027-01-12T20:00:00Z');

export function subtractMinutes(minutes: number): Date {
  return new Date(CURRENT_TIME.getTime() - minutes * 60_000);
}

export function createPlayer(id: string, overrides: Partial<WaitingPlayer> = {}): WaitingPlayer {
  return {
    id,
    grade: 'C',
    gender: 'unspecified',
    gamesPlayed: 0,
    gameCountOffset: 0,
    waitingSince: CURRENT_TIME,
    ...overrides,
  };
}

/** One player per character of `ids`, all exactly tied in the queue. */
export function createTiedPlayers(ids: string, overrides: Partial<WaitingPlayer> = {}) {
  return ids.split('').map((id) => createPlayer(id, overrides));
}

/** One player per character of `ids`, in that queue order. */
export function createQueue(ids: string, overrides: Partial<WaitingPlayer> = {}) {
  return ids
    .split('')
    .map((id, index) =>
      createPlayer(id, { waitingSince: subtractMinutes((ids.length - index) / 10), ...overrides }),
    );
}

/** Parses `'ab-cd'` into a and b against c and d. */
export function parseGame(text: string): LineUp {
  const [sideA = '', sideB = ''] = text.split('-');
  return { sideA: sideA.split(''), sideB: sideB.split('') };
}

export function selectGame(input: Partial<SelectionInput>): LineUp | null {
  return selectNextGame({
    selectionMode: 'fewestGamesFirst',
    playersPerSide: 2,
    currentTime: CURRENT_TIME,
    waitingPlayers: [],
    previousGames: [],
    ...input,
  });
}

/** The selected ids, sorted and joined: `'abcd'`. */
export function selectPlayers(input: Partial<SelectionInput>): string | null {
  const game = selectGame(input);
  return game && getPlayerIds(game).sort().join('');
}

/** The selected sides, each sorted and joined, in sorted order: `['ab', 'cd']`. */
export function selectSides(input: Partial<SelectionInput>): string[] | null {
  const game = selectGame(input);
  return game && [game.sideA, game.sideB].map((side) => side.toSorted().join('')).sort();
}
