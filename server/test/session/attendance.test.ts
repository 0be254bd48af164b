import { describe, expect, it } from 'vitest';
import { countOutcomes, createArray, expectError } from '../support/assertions.js';
import type { TestUser } from '../support/client.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();

function createPublishedSession(players: number) {
  return TestSession.create(server, { status: 'published', capacity: 4, players });
}

function signUp(session: TestSession, member: TestUser) {
  return session.call('joinSession', { userId: member.id }, member);
}

describe('signing up', () => {
  it('gives the last seat to one of 20 members who take it at once', async () => {
    const session = await createPublishedSession(3);
    const members = await Promise.all(createArray(20, () => session.group.addMember()));
    expect(await countOutcomes(members.map((member) => signUp(session, member)))).toEqual({
      OK: 1,
      SESSION_FULL: 19,
    });
    expect((await session.call('getSession')).attendeeCount).toBe(4);
  });

  it('twice takes one seat, also in a full session', async () => {
    const session = await createPublishedSession(4);
    await signUp(session, session.getPlayer(0));
    expect((await session.call('getSession')).attendees).toHaveLength(4);
  });

  it('takes a seat that another member freed', async () => {
    const session = await createPublishedSession(4);
    const leavingPlayer = session.getPlayer(0);
    await session.call('leaveSession', { userId: leavingPlayer.id }, leavingPlayer);
    await signUp(session, session.leader);
    expect(await session.call('getSession')).toMatchObject({ isAttending: true, attendeeCount: 4 });
  });

  it('closes when a leader starts the session', async () => {
    const session = await TestSession.create(server, { players: 0 });
    await expectError(signUp(session, await session.group.addMember()), 'SESSION_STARTED');
  });

  it('closes at startsAt, before the job has run', async () => {
    const session = await createPublishedSession(0);
    server.clock.set(session.form.startsAt);
    await expectError(signUp(session, await session.group.addMember()), 'SESSION_STARTED');
  });
});

describe('a leader', () => {
  it('adds a member to a live session, checked in', async () => {
    const session = await TestSession.create(server, { players: 1 });
    expect(await session.listWaitingIds()).toEqual(session.getIds(0));
  });

  it('cannot add a member beyond the capacity', async () => {
    const session = await TestSession.create(server, { capacity: 4 });
    await expectError(session.addPlayer(), 'SESSION_FULL');
  });

  it('cannot add a user from outside the group', async () => {
    const session = await createPublishedSession(0);
    await expectError(session.addAttendee(await server.createUser()), 'NOT_FOUND');
  });

  it('checks in one attendee', async () => {
    const session = await createPublishedSession(2);
    await session.call('checkIn', { userId: session.getPlayer(1).id, body: { checkedIn: true } });
    expect(await session.listWaitingIds()).toEqual(session.getIds(1));
  });

  it('checks in everyone at once', async () => {
    const session = await createPublishedSession(3);
    await session.call('checkInAll');
    expect(await session.listWaitingIds()).toHaveLength(3);
  });

  it('cannot check out or take off a player who is on court', async () => {
    const session = await TestSession.create(server);
    await session.startGame();
    const userId = session.getPlayer(0).id;
    await expectError(
      session.call('checkIn', { userId, body: { checkedIn: false } }),
      'PLAYER_ON_COURT',
    );
    await expectError(session.call('leaveSession', { userId }), 'PLAYER_ON_COURT');
  });

  it('brings back a player who left, with their games played', async () => {
    const session = await TestSession.create(server);
    await session.playGame();
    await session.move(0, { type: 'left' });
    await session.call('joinSession', { userId: session.getPlayer(0).id });
    expect(await session.getAttendance(0)).toMatchObject({ state: 'waiting', gamesPlayed: 1 });
  });
});
