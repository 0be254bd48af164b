import { describe, expect, it } from 'vitest';
import { fillDueCourts } from '../../src/modules/session/session.jobs.js';
import { startTestServer } from '../support/server.js';
import { listActiveGames, TestSession, type SessionOptions } from '../support/session.js';

const server = await startTestServer();

function createAutomaticSession(options: SessionOptions = {}) {
  return TestSession.create(server, { isAutoFillEnabled: true, ...options });
}

async function listOccupiedCourtsAfter(session: TestSession, seconds: number) {
  server.clock.advance({ seconds });
  await fillDueCourts(server.context);
  return listActiveGames(await session.getSnapshot())
    .map(({ court }) => court)
    .sort();
}

describe('automatic courts', () => {
  it('are off by default', async () => {
    const session = await TestSession.create(server);
    expect(await listOccupiedCourtsAfter(session, 60)).toEqual([]);
  });

  it('fill as many free courts as there are players for', async () => {
    const session = await createAutomaticSession({ courts: [1, 2, 3], players: 9 });
    expect(await listOccupiedCourtsAfter(session, 20)).toEqual([1, 2]);
  });

  it('refill a court 20 seconds after it frees', async () => {
    const session = await createAutomaticSession();
    await session.finish(await session.startGame());
    expect(await listOccupiedCourtsAfter(session, 19)).toEqual([]);
    expect(await listOccupiedCourtsAfter(session, 1)).toEqual([1]);
  });

  it('give each court its own 20 seconds', async () => {
    const session = await createAutomaticSession({ players: 8 });
    const secondGame = await session.startGame([4, 5, 6, 7], 2);
    await session.finish(await session.startGame());
    server.clock.advance({ seconds: 15 });
    await session.finish(secondGame);
    expect(await listOccupiedCourtsAfter(session, 5)).toEqual([1]);
    expect(await listOccupiedCourtsAfter(session, 15)).toEqual([1, 2]);
  });

  it('leave time to reopen a game whose players another free court could take', async () => {
    const session = await createAutomaticSession({ selectionMode: 'minimizeRepeats', players: 8 });
    const secondGame = await session.startGame([4, 5, 6, 7], 2);
    await session.finish(await session.startGame());
    server.clock.advance({ seconds: 15 });
    const finishedGame = await session.finish(secondGame);
    await listOccupiedCourtsAfter(session, 5);
    await session.changeGame('reopenGame', finishedGame);
    expect(await session.findGameOnCourt(2)).toMatchObject({ id: secondGame.id });
  });

  it('start when switched on during the session', async () => {
    const session = await TestSession.create(server);
    await session.call('updateBoardSettings', { body: { isAutoFillEnabled: true } });
    expect(await listOccupiedCourtsAfter(session, 20)).toEqual([1]);
  });

  it('stop when switched off', async () => {
    const session = await createAutomaticSession();
    await session.call('updateBoardSettings', { body: { isAutoFillEnabled: false } });
    expect(await listOccupiedCourtsAfter(session, 20)).toEqual([]);
  });

  it("stop at the session's end time", async () => {
    const session = await createAutomaticSession();
    server.clock.set(session.form.endsAt);
    expect(await listOccupiedCourtsAfter(session, 0)).toEqual([]);
  });

  it('start one game when two processes run the job at once', async () => {
    const session = await createAutomaticSession();
    server.clock.advance({ seconds: 20 });
    await Promise.all([fillDueCourts(server.context), fillDueCourts(server.context)]);
    expect((await session.getSnapshot()).games).toHaveLength(1);
  });
});
