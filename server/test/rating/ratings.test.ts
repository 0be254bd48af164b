import { describe, expect, it } from 'vitest';
import { computeRatingDelta } from '../../src/modules/rating/elo.js';
import { requireDefined } from '../support/assertions.js';
import { expectRatingsToEqualReplay } from '../support/ratings.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();

async function listRatings(session: TestSession) {
  const users = await Promise.all(session.players.map((player) => player.call('getUser')));
  return users.map(({ rating }) => rating);
}

describe('Elo, with averages of 1600 against 1500,', () => {
  it('gives 8.6384 for a win', () => {
    expect(computeRatingDelta([1700, 1500], [1450, 1550])).toBeCloseTo(8.6384, 4);
  });

  it('takes 15.3616 for a loss', () => {
    expect(computeRatingDelta([1450, 1550], [1700, 1500])).toBeCloseTo(15.3616, 4);
  });
});

describe('ratings', () => {
  it('change when a game finishes', async () => {
    const session = await TestSession.create(server);
    await session.playGame([0, 1, 2, 3], [15, 21]);
    expect(await listRatings(session)).toEqual([1488, 1488, 1512, 1512]);
  });

  it('equal those of the other two games after the first of three is voided', async () => {
    const session = await TestSession.create(server, { players: 5 });
    const referenceSession = await TestSession.create(server, { players: 5 });
    const firstGame = await session.playGame([0, 1, 2, 3]);
    for (const target of [session, referenceSession]) {
      await target.recordGame([0, 4, 2, 3]);
      await target.recordGame([1, 2, 3, 4]);
    }
    await session.changeGame('voidGame', firstGame);
    expect(await listRatings(session)).toEqual(await listRatings(referenceSession));
  });

  it('follow a correction into the later games of another group', async () => {
    const session = await TestSession.create(server, { gameType: 'singles', players: 2 });
    const otherSession = await TestSession.create(server, { gameType: 'singles', players: 2 });
    await otherSession.group.join(session.getPlayer(0));
    await otherSession.addAttendee(session.getPlayer(0));
    const game = await session.playGame([0, 1]);
    await otherSession.recordGame([2, 0]);
    await otherSession.recordGame([0, 1]);
    const [, indirectRating] = await listRatings(otherSession);

    await session.changeGame('correctScore', game, { scoreA: 3, scoreB: 21 });

    expect((await listRatings(otherSession))[1]).not.toBe(indirectRating);
    await expectRatingsToEqualReplay(server.database);
  });

  it('keep the order of finishing when the clock goes back', async () => {
    const session = await TestSession.create(server, { gameType: 'singles', players: 2 });
    await session.recordGame([0, 1]);
    server.clock.advance({ minutes: -1 });
    await session.recordGame([1, 0]);
    await expectRatingsToEqualReplay(server.database);
  });
});

describe('rankings', () => {
  async function listRanks(results: [indexes: number[], score: [number, number]][]) {
    const session = await TestSession.create(server, { gameType: 'singles' });
    for (const [indexes, score] of results) await session.recordGame(indexes, score);
    return (await session.call('getSessionRankings')).map(({ player, rank, pointDifference }) => [
      rank,
      player.displayName,
      pointDifference,
    ]);
  }

  it('sort by wins, then point difference', async () => {
    expect(
      await listRanks([
        [
          [0, 1],
          [21, 19],
        ],
        [
          [0, 1],
          [21, 19],
        ],
        [
          [2, 3],
          [21, 0],
        ],
      ]),
    ).toEqual([
      [1, 'Player 0', 4],
      [2, 'Player 2', 21],
      [3, 'Player 1', -4],
      [4, 'Player 3', -21],
    ]);
  });

  it('give equal rows one rank and skip the next', async () => {
    const rows = await listRanks([
      [
        [0, 1],
        [21, 19],
      ],
      [
        [2, 3],
        [21, 19],
      ],
    ]);
    expect(rows.map(([rank]) => rank)).toEqual([1, 1, 3, 3]);
  });
});

describe('a season', () => {
  it("adds up the group's sessions", async () => {
    const session = await TestSession.create(server, { gameType: 'singles', players: 2 });
    const { group } = session;
    const laterSession = await TestSession.create(server, {
      group,
      gameType: 'singles',
      players: 1,
    });
    await laterSession.addAttendee(session.getPlayer(0));
    await session.recordGame([0, 1]);
    await laterSession.recordGame([1, 0]);
    expect((await group.getSeasonRankings())[0]).toMatchObject({ wins: 2, pointDifference: 12 });
  });

  it('restarts the totals, keeps the ratings and leaves the last season readable', async () => {
    const session = await TestSession.create(server, { gameType: 'singles', players: 2 });
    await session.recordGame([0, 1]);
    await session.call('startSeason', { body: { name: 'Spring' } });
    await session.recordGame([0, 1]);
    const leadingRow = requireDefined((await session.group.getSeasonRankings())[0]);
    expect(leadingRow.wins).toBe(1);
    expect(leadingRow.rating).toBeCloseTo(1512 + leadingRow.ratingChange);
    expect(await session.group.getSeasonRankings(1)).toMatchObject([{ wins: 1 }, { losses: 1 }]);
  });

  it('is numbered in order when two leaders start one at once', async () => {
    const { group } = await TestSession.create(server, { players: 0 });
    await Promise.all(['', ''].map((name) => group.call('startSeason', { body: { name } })));
    expect(await group.call('listSeasons')).toMatchObject([
      { number: 3, name: null, endedAt: null },
      { number: 2 },
      { number: 1 },
    ]);
  });
});
