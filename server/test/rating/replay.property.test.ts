import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createArray, getOutcome, requireDefined } from '../support/assertions.js';
import { expectRatingsToEqualReplay } from '../support/ratings.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();
const WRITE_TYPES = ['finish', 'recordGame', 'correctScore', 'reopenGame', 'voidGame'] as const;

const writeArbitrary = fc.record({
  type: fc.constantFrom(...WRITE_TYPES),
  playerIndexes: fc.shuffledSubarray(
    createArray(6, (index) => index),
    { minLength: 4, maxLength: 4 },
  ),
  score: fc.constantFrom<[number, number]>([21, 15], [15, 21], [9, 9]),
  choice: fc.nat(),
});
const writesArbitrary = fc.array(writeArbitrary, { minLength: 30, maxLength: 30 });

type Write = typeof writeArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Two sessions of six players in two groups. Three players are in both. */
async function createOverlappingSessions() {
  const firstSession = await TestSession.create(server, { players: 6 });
  const secondSession = await TestSession.create(server, { players: 3 });
  for (const player of firstSession.players.slice(0, 3)) {
    await secondSession.group.join(player);
    await secondSession.addAttendee(player);
  }
  return [firstSession, secondSession];
}

async function applyWrite(session: TestSession, { type, playerIndexes, score, choice }: Write) {
  if (type === 'finish') {
    return session.finish(
      (await session.findGameOnCourt(1)) ?? (await session.startGame(playerIndexes)),
      score,
    );
  }
  const games = (await session.call('listResults')).games.filter(
    ({ status }) => status === 'finished',
  );
  const game = games[choice % games.length];
  if (type === 'recordGame' || !game) return session.recordGame(playerIndexes, score);
  return session.changeGame(type, game, { scoreA: score[0], scoreB: score[1] });
}

it('keeps ratings equal to a replay after random concurrent writes in two groups that share players', async () => {
  const acceptedTypes = new Set<string>();
  const property = fc.asyncProperty(
    fc.tuple(writesArbitrary, writesArbitrary, writesArbitrary, writesArbitrary),
    async (writesByDevice) => {
      const sessions = await createOverlappingSessions();
      await Promise.all(
        writesByDevice.map(async (writes, deviceIndex) => {
          for (const write of writes) {
            const outcome = await getOutcome(
              applyWrite(requireDefined(sessions[deviceIndex % 2]), write),
            );
            if (outcome === 'OK') acceptedTypes.add(write.type);
          }
        }),
      );
      await expectRatingsToEqualReplay(server.database);
    },
  );
  await fc.assert(property, { seed: 20_300_108, numRuns: 4, endOnFailure: true });
  expect(acceptedTypes).toEqual(new Set(WRITE_TYPES));
});
