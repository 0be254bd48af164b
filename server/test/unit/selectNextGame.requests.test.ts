import { describe, expect, it } from 'vitest';
import { findUnmetConstraints } from '../../src/modules/rotation/pairingConstraints.js';
import type { PairingConstraint } from '../../src/modules/rotation/rotation.types.js';
import {
  createQueue,
  createTiedPlayers,
  parseGame,
  selectGame,
  selectPlayers,
  selectSides,
} from './rotationFixtures.js';

function keepTogether(firstId: string, secondId: string): PairingConstraint {
  return { type: 'together', userIds: [firstId, secondId] };
}

function keepApart(firstId: string, secondId: string): PairingConstraint {
  return { type: 'apart', userIds: [firstId, secondId] };
}

describe('findUnmetConstraints', () => {
  it.each([
    ['together as partners', keepTogether('a', 'b'), true],
    ['together as opponents', keepTogether('a', 'c'), false],
    ['together with one playing', keepTogether('a', 'z'), false],
    ['together with neither playing', keepTogether('y', 'z'), true],
    ['apart as partners', keepApart('a', 'b'), false],
    ['apart as opponents', keepApart('a', 'c'), false],
    ['apart with one playing', keepApart('a', 'z'), true],
  ])('%s', (_description, constraint, isMet) => {
    const unmetConstraints = findUnmetConstraints(parseGame('ab-cd'), [constraint]);
    expect(unmetConstraints).toEqual(isMet ? [] : [constraint]);
  });
});

describe.each(['fewestGamesFirst', 'minimizeRepeats'] as const)('%s', (selectionMode) => {
  describe('genderMode', () => {
    const men = createQueue('abcdefghijklmn', { gender: 'M' });
    const women = createQueue('wxyz', { gender: 'F', gamesPlayed: 3 });
    const waitingPlayers = [...men, ...women];

    it('finds four women beyond the first 12 of the queue', () => {
      expect(selectPlayers({ selectionMode, waitingPlayers, genderMode: 'women' })).toBe('wxyz');
    });

    it('puts one man and one woman on each side for mixed', () => {
      expect(selectSides({ selectionMode, waitingPlayers, genderMode: 'mixed' })).toEqual([
        expect.stringMatching(/^a[wx]$/),
        expect.stringMatching(/^b[wx]$/),
      ]);
    });

    it('returns null for mixed with one woman', () => {
      const players = [...men, ...women.slice(0, 1), ...createQueue('u')];
      expect(
        selectGame({ selectionMode, waitingPlayers: players, genderMode: 'mixed' }),
      ).toBeNull();
    });

    it('returns null when a placed player breaks the mode', () => {
      const placedPlayers = { sideA: createQueue('v', { gender: 'F' }), sideB: [] };
      expect(
        selectGame({ selectionMode, waitingPlayers, placedPlayers, genderMode: 'men' }),
      ).toBeNull();
    });
  });

  describe('pairingConstraints', () => {
    const createInput = (queueIds: string, ...pairingConstraints: PairingConstraint[]) => ({
      selectionMode,
      waitingPlayers: createQueue(queueIds),
      pairingConstraints,
    });

    it('keeps two players out of the same game', () => {
      expect(selectPlayers(createInput('abcde', keepApart('a', 'b')))).toBe('acde');
    });

    it('fills the court when a constraint cannot be met', () => {
      expect(selectPlayers(createInput('abcd', keepApart('a', 'b')))).toBe('abcd');
    });

    it('takes a requested partner from beyond the first 12', () => {
      expect(selectSides(createInput('abcdefghijklmnz', keepTogether('a', 'z')))).toContain('az');
    });

    it('keeps requested partners together although they have partnered before', () => {
      const input = createInput('abcd', keepTogether('a', 'b'));
      expect(selectSides({ ...input, previousGames: [parseGame('ab-cd')] })).toContain('ab');
    });

    it('holds back a player whose partner is on another court', () => {
      expect(selectPlayers(createInput('abcde', keepTogether('a', 'z')))).toBe('bcde');
    });

    it('takes that player when the court would otherwise stay empty', () => {
      expect(selectPlayers(createInput('abcd', keepTogether('a', 'z')))).toBe('abcd');
    });

    it('completes the side of a placed player with the requested partner', () => {
      const placedPlayers = { sideA: createTiedPlayers('y'), sideB: createTiedPlayers('wx') };
      const input = { ...createInput('abcz', keepTogether('y', 'z')), placedPlayers };
      expect(selectGame(input)).toEqual(parseGame('yz-wx'));
    });

    it('does not starve the head of the queue over contradictory constraints', () => {
      const input = createInput('abcdefgh', keepTogether('a', 'b'), keepTogether('a', 'c'));
      expect(selectPlayers(input)).toContain('a');
    });

    it('ignores together in singles', () => {
      const input = { ...createInput('abc', keepTogether('a', 'z')), playersPerSide: 1 };
      expect(selectPlayers(input)).toBe('ab');
    });
  });
});
