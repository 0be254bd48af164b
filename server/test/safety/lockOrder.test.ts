import { describe, expect, it } from 'vitest';
import { AdvisoryLock } from '../../src/db/advisoryLocks.js';
import { getOutcome } from '../support/assertions.js';
import { expectRatingsToEqualReplay } from '../support/ratings.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();
const pool = server.database.$client;

async function countBlockedConnections(): Promise<number> {
  const { rows } = await pool.query(
    'select from pg_stat_activity where datname = current_database() and cardinality(pg_blocking_pids(pid)) > 0',
  );
  return rows.length;
}

/**
 * Holds the lock that `lockStatement` takes, starts each request once the one before it is blocked
 * or done, and releases the lock. Returns the outcomes.
 */
async function runBehindLock(lockStatement: string, requests: (() => Promise<unknown>)[]) {
  const connection = await pool.connect();
  const outcomes: Promise<string>[] = [];
  let settledCount = 0;
  try {
    await connection.query(`begin; ${lockStatement}`);
    for (const sendRequest of requests) {
      outcomes.push(getOutcome(sendRequest()).finally(() => settledCount++));
      await expect
        .poll(async () => (await countBlockedConnections()) + settledCount)
        .toBe(outcomes.length);
    }
  } finally {
    await connection.query('rollback');
    connection.release();
  }
  return Promise.all(outcomes);
}

const createSessionLock = ({ id }: TestSession) =>
  `select from sessions where id = '${id}' for no key update`;

describe('deleting a group', () => {
  it("does not deadlock with a void that replays a guest's rating", async () => {
    const session = await TestSession.create(server, { gameType: 'singles', players: 1 });
    await session.call('joinSession', { userId: (await session.group.createGuest()).id });
    const game = await session.finish(await session.autoFill());
    await session.close();

    const outcomes = await runBehindLock(
      `select pg_advisory_xact_lock(${AdvisoryLock.ratings}, 0)`,
      [() => session.changeGame('voidGame', game), () => session.call('deleteGroup')],
    );

    expect(outcomes).toEqual(['OK', 'OK']);
    await expectRatingsToEqualReplay(server.database);
  });

  it('closes the occurrence that a weekly session publishes meanwhile', async () => {
    const session = await TestSession.create(server, {
      status: 'published',
      isRepeatedWeekly: true,
      players: 0,
    });
    await runBehindLock(createSessionLock(session), [
      () => session.call('startSession'),
      () => session.call('deleteGroup'),
    ]);
    const { rows } = await pool.query('select status from sessions where group_id = $1', [
      session.group.id,
    ]);
    expect(rows).toEqual([{ status: 'closed' }, { status: 'closed' }]);
  });
});

describe('deleting an account', () => {
  it('does not deadlock with a sign-in, and leaves it no token', async () => {
    const user = await server.createUser();
    const { email } = user;
    await user.call('requestCode', { body: { email } });
    const code = server.mailer.getLastCode();

    const outcomes = await runBehindLock('lock table auth_tokens in share mode', [
      () => user.call('verifyCode', { body: { email, code } }),
      () => user.call('deleteAccount'),
    ]);

    expect(outcomes).toEqual(['OK', 'OK']);
    expect(
      (await pool.query('select from auth_tokens where user_id = $1', [user.id])).rows,
    ).toEqual([]);
  });
});

describe('a result in another group', () => {
  it('waits for a replay that affects one of its players', async () => {
    const options = { gameType: 'singles', players: 2 } as const;
    const session = await TestSession.create(server, options);
    const otherSession = await TestSession.create(server, options);
    await otherSession.group.join(session.getPlayer(0));
    await otherSession.addAttendee(session.getPlayer(0));
    const voidedGame = await session.playGame([0, 1]);
    const laterGame = await session.playGame([0, 1]);

    await runBehindLock(`select from game_ratings where game_id = '${laterGame.id}' for update`, [
      () => session.changeGame('voidGame', voidedGame),
      () => otherSession.recordGame([2, 0]),
    ]);

    await expectRatingsToEqualReplay(server.database);
  });
});

describe('a sign-up', () => {
  it('that waits behind the removal of the member is refused', async () => {
    const session = await TestSession.create(server, { status: 'published', players: 0 });
    const member = await session.group.addMember();
    const outcomes = await runBehindLock(createSessionLock(session), [
      () => session.call('removeMember', { userId: member.id }),
      () => session.call('joinSession', { userId: member.id }, member),
    ]);
    expect(outcomes).toEqual(['OK', 'NOT_A_MEMBER']);
  });

  it('during a change of name shows the new name on the board', async () => {
    const session = await TestSession.create(server, { status: 'published', players: 0 });
    const member = await session.group.addMember();
    await session.getSnapshot();
    const body = { displayName: 'Renamed', gender: 'F', grade: 'A' };
    await runBehindLock(`select from users where id = '${member.id}' for no key update`, [
      () => member.call('updateProfile', { body }),
      () => session.call('joinSession', { userId: member.id }),
    ]);
    await expect
      .poll(() => session.leader.listBroadcasts().at(-1)?.payload.players)
      .toMatchObject([body]);
  });
});
