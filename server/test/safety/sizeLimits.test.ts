import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import {
  attendances,
  games,
  guests,
  memberships,
  pairingConstraints,
  seasons,
  users,
} from '../../src/db/schema.js';
import { MAX_BODY_BYTES, MAX_SOCKET_MESSAGE_BYTES } from '../../src/limits.js';
import { countOutcomes, createArray, expectError } from '../support/assertions.js';
import { TestGroup } from '../support/group.js';
import { startTestServer } from '../support/server.js';
import { createSessionForm, TestSession } from '../support/session.js';

const server = await startTestServer();
const { database } = server;
const now = server.clock.now();

async function insertUsers(userCount: number): Promise<string[]> {
  const rows = await database
    .insert(users)
    .values(createArray(userCount, () => ({ createdAt: now })))
    .returning();
  return rows.map(({ id }) => id);
}

function createSessions(group: TestGroup, sessionCount: number) {
  const body = { form: createSessionForm(server.clock), status: 'draft' };
  return createArray(sessionCount, () => group.call('createSession', { body }));
}

describe('the size limits', () => {
  it('refuse a body above 64 KiB', async () => {
    const user = await server.createUser();
    const body = { category: 'bug', message: 'x'.repeat(MAX_BODY_BYTES) };
    await expectError(user.call('sendFeedback', { body }), 'BODY_TOO_LARGE');
  });

  it('close a socket that sends a message above 16 KiB', async () => {
    const user = await server.createUser();
    const socket = await user.connect();
    const disconnection = new Promise((resolve) =>
      socket.once('disconnect', (_reason, details) => resolve(details)),
    );
    socket.emit('join', { sessionId: 'x'.repeat(MAX_SOCKET_MESSAGE_BYTES) });
    expect(await disconnection).toMatchObject({ context: { code: 1009 } });
  });

  it('refuse a list that is too long', async () => {
    const session = await TestSession.create(server, { players: 0 });
    await expectError(session.update({ courts: createArray(21, () => 1) }), 'VALIDATION_FAILED');
  });

  it('split a growing list into pages', async () => {
    const group = await TestGroup.create(server);
    await Promise.all(createSessions(group, 31));
    const listPage = (offset: number) => group.call('listSessions', { period: 'upcoming', offset });
    expect(await listPage(0)).toMatchObject({ items: { length: 30 }, nextOffset: 30 });
    expect(await listPage(30)).toMatchObject({ items: { length: 1 }, nextOffset: null });
  });
});

describe('the count limits allow', () => {
  it('50 groups per user', async () => {
    const user = await server.createUser();
    const body = { name: 'Club', courtCount: 2 };
    const createGroup = () => user.call('createGroup', { body });
    for (let index = 0; index < 49; index++) await createGroup();
    expect(await countOutcomes(createArray(3, createGroup))).toEqual({
      OK: 1,
      GROUP_LIMIT_REACHED: 2,
    });
  });

  it('1,000 members per group', async () => {
    const group = await TestGroup.create(server);
    const membership = { groupId: group.id, role: 'member', joinedAt: now } as const;
    await database
      .insert(memberships)
      .values((await insertUsers(998)).map((userId) => ({ ...membership, userId })));
    await group.join(await server.createUser());
    await expectError(group.join(await server.createUser()), 'MEMBER_LIMIT_REACHED');
  });

  it('500 guests per group', async () => {
    const group = await TestGroup.create(server);
    await database
      .insert(guests)
      .values((await insertUsers(499)).map((userId) => ({ groupId: group.id, userId })));
    await group.createGuest();
    await expectError(group.createGuest(), 'GUEST_LIMIT_REACHED');
  });

  it('100 open sessions per group', async () => {
    const group = await TestGroup.create(server);
    for (let index = 0; index < 10; index++) await Promise.all(createSessions(group, 10));
    expect(await countOutcomes(createSessions(group, 1))).toEqual({ SESSION_LIMIT_REACHED: 1 });
  });

  it('500 seasons per group', async () => {
    const group = await TestGroup.create(server);
    await database.update(seasons).set({ number: 499 }).where(eq(seasons.groupId, group.id));
    await group.call('startSeason', { body: { name: '' } });
    await expectError(group.call('startSeason', { body: { name: '' } }), 'SEASON_LIMIT_REACHED');
  });

  it('400 attendees per session, those who left included', async () => {
    const session = await TestSession.create(server, { status: 'published', players: 0 });
    const attendance = {
      sessionId: session.id,
      state: 'left',
      checkedIn: false,
      signedUpAt: now,
      waitingSince: now,
      gamesPlayed: 0,
      gameCountOffset: 0,
      version: 1,
    } as const;
    await database
      .insert(attendances)
      .values((await insertUsers(399)).map((userId) => ({ ...attendance, userId })));
    await session.addPlayer();
    await expectError(session.addPlayer(), 'ATTENDEE_LIMIT_REACHED');
  });

  it('5,000 games per session', async () => {
    const session = await TestSession.create(server);
    const game = {
      sessionId: session.id,
      ...session.getLineUp(),
      scoreA: 0,
      scoreB: 0,
      targetPoints: 21,
      notifiedUserIds: [],
      version: 1,
    };
    await database
      .insert(games)
      .values(createArray(4_999, () => ({ ...game, status: 'void' as const })));
    server.context.boardCache.clear();
    await session.recordGame();
    await expectError(session.recordGame(), 'GAME_LIMIT_REACHED');
  });

  it('40 prepared games per session', async () => {
    const session = await TestSession.create(server);
    for (let index = 0; index < 40; index++) await session.prepareGame();
    await expectError(session.prepareGame(), 'QUEUED_GAME_LIMIT_REACHED');
  });

  it('100 pairing requests per session', async () => {
    const session = await TestSession.create(server);
    const userIds: [string, string] = [randomUUID(), randomUUID()];
    await database
      .insert(pairingConstraints)
      .values(createArray(99, () => ({ sessionId: session.id, type: 'apart' as const, userIds })));
    server.context.boardCache.clear();
    const addRequest = (otherIndex: number) =>
      session.call('addPairingConstraint', {
        body: { type: 'apart', userIds: session.getIds(0, otherIndex) },
      });
    await addRequest(1);
    await expectError(addRequest(2), 'PAIRING_LIMIT_REACHED');
  });

  it('20 boards per socket', async () => {
    const group = await TestGroup.create(server);
    const sessions = await Promise.all(createSessions(group, 21));
    const joins = sessions.map(({ id: sessionId }) => group.owner.emit('join', { sessionId }));
    expect(await countOutcomes(joins)).toEqual({ OK: 20, BOARD_LIMIT_REACHED: 1 });
  });
});
