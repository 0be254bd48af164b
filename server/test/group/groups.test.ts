import { describe, expect, it } from 'vitest';
import { countOutcomes, createArray, expectError } from '../support/assertions.js';
import { dumpTables } from '../support/database.js';
import { TestGroup } from '../support/group.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();

describe('a new group', () => {
  it('is listed for its owner', async () => {
    const group = await TestGroup.create(server);
    expect(await group.call('listGroups')).toMatchObject([
      { name: 'Tuesday Shuttlers', courtCount: 4, role: 'owner', memberCount: 1 },
    ]);
  });

  it('has a six-character invite code without look-alike characters', async () => {
    const groups = await Promise.all(createArray(10, () => TestGroup.create(server)));
    for (const { inviteCode } of groups) expect(inviteCode).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
  });

  it.each([0, 21])('cannot have %i courts', async (courtCount) => {
    const user = await server.createUser();
    await expectError(
      user.call('createGroup', { body: { name: 'Club', courtCount } }),
      'VALIDATION_FAILED',
    );
  });
});

describe('joining by code', () => {
  it('ignores case and spaces', async () => {
    const group = await TestGroup.create(server);
    const typedCode =
      ` ${group.inviteCode.slice(0, 3)} ${group.inviteCode.slice(3)} `.toLowerCase();
    expect(await group.join(await server.createUser(), typedCode)).toMatchObject({
      id: group.id,
      role: 'member',
    });
  });

  it('twice changes nothing', async () => {
    const group = await TestGroup.create(server);
    const coleader = await group.addColeader();
    const before = await group.call('getGroup');
    server.clock.advance({ days: 1 });
    await group.join(coleader);
    expect(await group.call('getGroup')).toEqual(before);
  });

  it('takes only the new code after regeneration', async () => {
    const group = await TestGroup.create(server);
    const user = await server.createUser();
    const { inviteCode } = await group.call('regenerateInviteCode');
    await expectError(group.join(user), 'INVITE_CODE_INVALID');
    expect((await group.join(user, inviteCode ?? '')).id).toBe(group.id);
  });

  it('allows ten wrong codes, parallel ones included', async () => {
    const group = await TestGroup.create(server);
    const user = await server.createUser();
    expect(await countOutcomes(createArray(12, () => group.join(user, '222222')))).toEqual({
      INVITE_CODE_INVALID: 10,
      INVITE_ATTEMPT_LIMIT_REACHED: 2,
    });
  });

  it('does not count correct codes against the limit', async () => {
    const group = await TestGroup.create(server);
    for (let index = 0; index < 10; index++) await group.join(group.owner);
    expect((await group.join(group.owner)).id).toBe(group.id);
  });

  it('keeps two members of one name apart, with equal names after NFC', async () => {
    const session = await TestSession.create(server, { players: 2 });
    for (const [index, form] of ['NFC', 'NFD'].entries()) {
      const body = { displayName: 'Kím'.normalize(form), gender: 'F', grade: 'C' };
      await session.getPlayer(index).call('updateProfile', { body });
    }
    const { players } = await session.getSnapshot();
    expect(players.map(({ displayName }) => displayName)).toEqual(['Kím', 'Kím']);
  });
});

describe('deleting a group', () => {
  it('erases its text', async () => {
    const group = await TestGroup.create(server, 'Erased Club');
    await TestSession.create(server, {
      group,
      venue: 'Erased Hall',
      isRepeatedWeekly: true,
      players: 1,
    });
    await group.createGuest('Erased Guest');
    await group.call('startSeason', { body: { name: 'Erased Season' } });
    await group.call('deleteGroup');
    expect(await dumpTables(server.database)).not.toMatch(new RegExp(`Erased|${group.inviteCode}`));
  });

  it("ends its members' access, open sockets included", async () => {
    const session = await TestSession.create(server, { players: 1 });
    const player = session.getPlayer(0);
    await session.getSnapshot(player);
    await session.call('deleteGroup');
    await expect.poll(() => player.isConnected).toBe(false);
    expect(await player.call('listGroups')).toEqual([]);
    await expectError(session.call('getSession', {}, player), 'NOT_A_MEMBER');
  });

  it('keeps the finished games and the ratings', async () => {
    const session = await TestSession.create(server);
    await session.playGame();
    await session.score(await session.startGame(), [3, 19]);
    await session.call('deleteGroup');
    expect((await session.getPlayer(0).call('getUser')).rating).toBe(1512);
    expect((await session.getPlayer(0).call('listPlayedGames')).items).toHaveLength(1);
  });
});

describe('a guest', () => {
  async function playWithGuest() {
    const session = await TestSession.create(server, { gameType: 'singles', players: 1 });
    const guest = await session.group.createGuest();
    await session.call('joinSession', { userId: guest.id });
    await session.finish(await session.autoFill());
    return { session, guest };
  }

  it('is rated from 1500 in the session rankings', async () => {
    const { session, guest } = await playWithGuest();
    const row = (await session.call('getSessionRankings')).find(
      ({ player }) => player.id === guest.id,
    );
    expect([1488, 1512]).toContain(row?.rating);
  });

  it('stays out of the season rankings', async () => {
    const { session } = await playWithGuest();
    expect(await session.group.getSeasonRankings()).toMatchObject([{ player: { kind: 'member' } }]);
  });

  it('can be reused in a later session', async () => {
    const { session, guest } = await playWithGuest();
    const laterSession = await TestSession.create(server, { group: session.group, players: 0 });
    await laterSession.call('joinSession', { userId: guest.id });
    expect(await laterSession.listWaitingIds()).toEqual([guest.id]);
  });

  it('can be edited', async () => {
    const { session, guest } = await playWithGuest();
    const body = { displayName: 'Sam', gender: 'M', grade: 'E' };
    await session.call('updateGuest', { userId: guest.id, body });
    expect((await session.getSnapshot()).players).toContainEqual({ ...guest, ...body });
  });

  it('can be anonymised, which keeps the results', async () => {
    const { session, guest } = await playWithGuest();
    await session.call('anonymiseGuest', { userId: guest.id });
    const { players } = await session.call('listResults');
    expect(players.find(({ id }) => id === guest.id)).toMatchObject({
      kind: 'former',
      displayName: null,
    });
    expect(await session.listWaitingIds()).toEqual(session.getIds(0));
  });

  it('belongs to one group', async () => {
    const { id: userId } = await (await TestGroup.create(server)).createGuest();
    const otherSession = await TestSession.create(server, { players: 0 });
    await expectError(otherSession.call('joinSession', { userId }), 'NOT_FOUND');
    await expectError(otherSession.call('anonymiseGuest', { userId }), 'NOT_FOUND');
  });

  it('route cannot edit or anonymise a member', async () => {
    const group = await TestGroup.create(server);
    const { id: userId } = await group.addMember();
    const body = { displayName: 'Sam', gender: 'M', grade: 'E' };
    await expectError(group.call('updateGuest', { userId, body }), 'NOT_FOUND');
    await expectError(group.call('anonymiseGuest', { userId }), 'NOT_FOUND');
  });
});
