import { describe, expect, it } from 'vitest';
import { transitionDueSessions } from '../../src/modules/session/session.jobs.js';
import { expectError } from '../support/assertions.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();
const { clock } = server;

describe('a draft', () => {
  const createDraft = () => TestSession.create(server, { status: 'draft' });

  it('is listed for leaders only', async () => {
    const draft = await createDraft();
    const member = await draft.group.addMember();
    expect((await draft.call('listSessions', { period: 'upcoming' })).items).toHaveLength(1);
    expect((await draft.call('listSessions', { period: 'upcoming' }, member)).items).toEqual([]);
    expect(await member.call('listGroups')).toMatchObject([{ nextSession: null }]);
  });

  it('cannot be opened by a member', async () => {
    const draft = await createDraft();
    const member = await draft.group.addMember();
    await expectError(draft.call('getSession', {}, member), 'FORBIDDEN');
    await expectError(draft.getSnapshot(member), 'FORBIDDEN');
  });

  it("becomes the group's next session when published", async () => {
    const draft = await createDraft();
    await draft.call('publishSession');
    expect(await draft.leader.call('listGroups')).toMatchObject([
      { nextSession: { id: draft.id, status: 'published' } },
    ]);
  });

  it('cannot be published after its end', async () => {
    const draft = await createDraft();
    clock.set(draft.form.endsAt);
    await expectError(draft.call('publishSession'), 'SESSION_IN_PAST');
  });

  it('cannot be started', async () => {
    await expectError((await createDraft()).call('startSession'), 'SESSION_NOT_PUBLISHED');
  });

  it('can be deleted', async () => {
    const draft = await createDraft();
    await draft.call('deleteDraft');
    await expectError(draft.call('getSession'), 'NOT_FOUND');
  });
});

describe('a published session', () => {
  it('cannot be deleted as a draft', async () => {
    const session = await TestSession.create(server, { status: 'published', players: 0 });
    await expectError(session.call('deleteDraft'), 'SESSION_ALREADY_PUBLISHED');
  });

  it('can be cancelled', async () => {
    const session = await TestSession.create(server, { status: 'published', players: 0 });
    await session.call('cancelSession', { body: { stopsRepeating: false } });
    expect(await session.call('getSession')).toMatchObject({ status: 'closed', isCancelled: true });
  });
});

describe('an edit', () => {
  it('cannot put the end before the start', async () => {
    const session = await TestSession.create(server, { players: 0 });
    await expectError(session.update({ endsAt: session.form.startsAt }), 'VALIDATION_FAILED');
  });

  it('cannot lower the capacity below the attendee count', async () => {
    const session = await TestSession.create(server, { players: 5 });
    await expectError(session.update({ capacity: 4 }), 'CAPACITY_BELOW_ATTENDEE_COUNT');
  });

  it('cannot change the format or game type once a game exists', async () => {
    const session = await TestSession.create(server);
    await session.playGame();
    await expectError(session.update({ format: 'teamLeague' }), 'FORMAT_LOCKED');
    await expectError(session.update({ gameType: 'singles' }), 'FORMAT_LOCKED');
  });

  it('cannot move a live session to a past day, which would close it and void its games', async () => {
    const session = await TestSession.create(server, { players: 0 });
    const startsAt = clock.getTimeAfter({ hours: -24 }).toISOString();
    const endsAt = clock.getTimeAfter({ hours: -21 }).toISOString();
    await expectError(session.update({ startsAt, endsAt }), 'SESSION_IN_PAST');
  });

  it('is accepted for a live session that runs past its end', async () => {
    const session = await TestSession.create(server, { players: 0 });
    clock.advance({ hours: 5 });
    await session.update({ capacity: 50 });
    expect((await session.call('getSession')).capacity).toBe(50);
  });
});

describe('closing', () => {
  async function createSessionWithScore() {
    const session = await TestSession.create(server);
    return { session, game: await session.score(await session.startGame(), [12, 9]) };
  }

  it('asks what to do with games on court', async () => {
    const { session } = await createSessionWithScore();
    await expectError(session.call('closeSession', { body: {} }), 'GAMES_ON_COURT');
  });

  it.each([
    { gamesOnCourt: 'finish', status: 'finished', rating: 1512 },
    { gamesOnCourt: 'void', status: 'void', rating: 1500 },
  ])(
    'with gamesOnCourt=$gamesOnCourt leaves the game $status',
    async ({ gamesOnCourt, status, rating }) => {
      const { session, game } = await createSessionWithScore();
      await session.call('closeSession', { body: { gamesOnCourt } });
      expect((await session.getGame(game.id)).status).toBe(status);
      expect((await session.getPlayer(0).call('getUser')).rating).toBe(rating);
    },
  );

  it('makes the session read-only', async () => {
    const session = await TestSession.create(server);
    const game = await session.playGame();
    await session.close();
    const userId = session.getPlayer(0).id;
    const writes = [
      () => session.autoFill(),
      () => session.move(0, { type: 'resting' }),
      () => session.score(game, [1, 0]),
      () => session.update({ venue: 'Elsewhere' }),
      () => session.prepareGame(),
      () => session.changeGame('correctScore', game, { scoreA: 21, scoreB: 1 }),
      () => session.changeGame('reopenGame', game),
      () => session.call('recordGame', { body: { ...session.getLineUp(), scoreA: 21, scoreB: 1 } }),
      () => session.call('joinSession', { userId }),
      () => session.call('leaveSession', { userId }),
      () => session.call('checkInAll'),
      () => session.call('addCourt', { court: 3 }),
      () => session.call('updateBoardSettings', { body: { isAutoFillEnabled: true } }),
      () => session.call('startSession'),
      () => session.call('resetLeague'),
    ];
    for (const write of writes) await expectError(write(), 'SESSION_CLOSED');
  });

  it('still lets a leader void a game', async () => {
    const session = await TestSession.create(server);
    const game = await session.playGame();
    await session.close();
    await session.changeGame('voidGame', game);
    expect((await session.getPlayer(0).call('getUser')).rating).toBe(1500);
  });
});

describe('the periodic job', () => {
  async function getStatusAt(session: TestSession, time: Date) {
    clock.set(time);
    await transitionDueSessions(server.context);
    return (await session.call('getSession')).status;
  }

  it('starts a published session at startsAt', async () => {
    const session = await TestSession.create(server, { status: 'published', players: 0 });
    const startsAt = new Date(session.form.startsAt);
    expect(await getStatusAt(session, new Date(+startsAt - 1))).toBe('published');
    expect(await getStatusAt(session, startsAt)).toBe('live');
  });

  it('closes a live session three hours after endsAt', async () => {
    const session = await TestSession.create(server, { players: 0 });
    const closesAt = clock.getTimeAfter({ hours: 7 });
    expect(await getStatusAt(session, new Date(+closesAt - 1))).toBe('live');
    expect(await getStatusAt(session, closesAt)).toBe('closed');
  });

  it('voids the games that are still on court', async () => {
    const session = await TestSession.create(server);
    const game = await session.score(await session.startGame(), [12, 9]);
    await getStatusAt(session, clock.getTimeAfter({ hours: 7 }));
    expect((await session.getGame(game.id)).status).toBe('void');
  });

  it('catches up in one run after downtime', async () => {
    const session = await TestSession.create(server, { status: 'published', players: 0 });
    expect(await getStatusAt(session, clock.getTimeAfter({ days: 2 }))).toBe('closed');
  });

  it('leaves a draft alone', async () => {
    const draft = await TestSession.create(server, { status: 'draft' });
    expect(await getStatusAt(draft, clock.getTimeAfter({ days: 2 }))).toBe('draft');
  });
});
