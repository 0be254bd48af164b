import { describe, expect, it } from 'vitest';
import { computeGameCountOffset } from '../../src/modules/rotation/gameCountOffset.js';
import { sortWaitingPlayers } from '../../src/modules/rotation/queueOrder.js';
import type { SelectionMode, WaitingPlayer } from '../../src/modules/rotation/rotation.types.js';
import { createPlayer, createTiedPlayers, subtractMinutes } from './rotationFixtures.js';

function sortIds(players: WaitingPlayer[], selectionMode: SelectionMode = 'fewestGamesFirst') {
  return sortWaitingPlayers(players, selectionMode).map((player) => player.id);
}

describe('sortWaitingPlayers', () => {
  const lateArrivalQueue = [
    createPlayer('late', { gameCountOffset: 3 }),
    createPlayer('regular', { gamesPlayed: 2 }),
  ];

  it('orders by games played before time waited', () => {
    const players = [
      createPlayer('a', { gamesPlayed: 1, waitingSince: subtractMinutes(20) }),
      createPlayer('b'),
      createPlayer('c', { waitingSince: subtractMinutes(5) }),
    ];
    expect(sortIds(players)).toEqual(['c', 'b', 'a']);
  });

  it('orders exact ties by id', () => {
    expect(sortIds(createTiedPlayers('cab'))).toEqual(['a', 'b', 'c']);
  });

  it('ignores the offset in fewestGamesFirst', () => {
    expect(sortIds(lateArrivalQueue)).toEqual(['late', 'regular']);
  });

  it('adds the offset in minimizeRepeats', () => {
    expect(sortIds(lateArrivalQueue, 'minimizeRepeats')).toEqual(['regular', 'late']);
  });
});

describe('computeGameCountOffset', () => {
  const newPlayer = { gamesPlayed: 0, gameCountOffset: 0 };
  const createPresentPlayer = (gamesPlayed: number, overrides = {}) => ({
    gamesPlayed,
    gameCountOffset: 0,
    isPlaying: false,
    ...overrides,
  });

  it('levels a late arrival with the lowest count present', () => {
    const presentPlayers = [createPresentPlayer(4), createPresentPlayer(3)];
    expect(computeGameCountOffset(newPlayer, presentPlayers)).toBe(3);
  });

  it('counts a game in progress', () => {
    expect(computeGameCountOffset(newPlayer, [createPresentPlayer(3, { isPlaying: true })])).toBe(
      4,
    );
  });

  it('counts the offset of an earlier late arrival', () => {
    const presentPlayers = [createPresentPlayer(4), createPresentPlayer(1, { gameCountOffset: 3 })];
    expect(computeGameCountOffset(newPlayer, presentPlayers)).toBe(4);
  });

  it('subtracts the games played before a rest', () => {
    const player = { gamesPlayed: 2, gameCountOffset: 0 };
    expect(computeGameCountOffset(player, [createPresentPlayer(5)])).toBe(3);
  });

  it('never lowers the offset', () => {
    const player = { gamesPlayed: 3, gameCountOffset: 2 };
    expect(computeGameCountOffset(player, [createPresentPlayer(4)])).toBe(2);
  });

  it('keeps the offset when nobody else is present', () => {
    expect(computeGameCountOffset(newPlayer, [])).toBe(0);
  });
});
