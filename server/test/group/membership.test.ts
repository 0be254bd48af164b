import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import type { TestUser } from '../support/client.js';
import { TestGroup } from '../support/group.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();

async function createGroup() {
  const group = await TestGroup.create(server);
  return {
    group,
    coleader: await group.addColeader(),
    member: await group.addMember(),
    getRole: async (user: TestUser) => (await group.call('getGroup', {}, user)).role,
    changeRole: (user: TestUser, role: string, actor?: TestUser) =>
      group.call('changeRole', { userId: user.id, body: { role } }, actor),
  };
}

describe('roles', () => {
  it('let a co-leader promote a member', async () => {
    const { coleader, member, changeRole, getRole } = await createGroup();
    await changeRole(member, 'coleader', coleader);
    expect(await getRole(member)).toBe('coleader');
  });

  it('let the owner demote a co-leader', async () => {
    const { coleader, changeRole, getRole } = await createGroup();
    await changeRole(coleader, 'member');
    expect(await getRole(coleader)).toBe('member');
  });

  it('keep a co-leader from demoting or removing another', async () => {
    const { group, coleader, changeRole } = await createGroup();
    const actor = await group.addColeader();
    await expectError(changeRole(coleader, 'member', actor), 'FORBIDDEN');
    await expectError(group.call('removeMember', { userId: coleader.id }, actor), 'FORBIDDEN');
  });

  it('keep the owner from being demoted or removed', async () => {
    const { group, changeRole } = await createGroup();
    await expectError(changeRole(group.owner, 'member'), 'FORBIDDEN');
    await expectError(group.call('removeMember', { userId: group.owner.id }), 'FORBIDDEN');
  });

  it("close a demoted co-leader's socket on a draft", async () => {
    const { group, coleader, changeRole } = await createGroup();
    await (await TestSession.create(server, { group, status: 'draft' })).getSnapshot(coleader);
    await changeRole(coleader, 'member');
    await expect.poll(() => coleader.isConnected).toBe(false);
  });
});

describe('the owner', () => {
  it('cannot leave', async () => {
    const { group } = await createGroup();
    await expectError(group.call('leaveGroup'), 'OWNER_CANNOT_LEAVE');
  });

  it('becomes a co-leader by transferring ownership', async () => {
    const { group, member, getRole } = await createGroup();
    await group.call('transferOwnership', { body: { userId: member.id } });
    expect([await getRole(member), await getRole(group.owner)]).toEqual(['owner', 'coleader']);
  });

  it('cannot transfer ownership to a removed member', async () => {
    const { group, member } = await createGroup();
    await group.call('removeMember', { userId: member.id });
    await expectError(
      group.call('transferOwnership', { body: { userId: member.id } }),
      'NOT_FOUND',
    );
  });
});

describe('rejoining', () => {
  it('is open to a member who left', async () => {
    const { group, coleader } = await createGroup();
    await group.call('leaveGroup', {}, coleader);
    expect((await group.join(coleader)).role).toBe('member');
  });

  it('is closed to a removed member until a leader restores them', async () => {
    const { group, coleader, getRole } = await createGroup();
    await group.call('removeMember', { userId: coleader.id });
    await expectError(group.join(coleader), 'MEMBER_REMOVED');
    await group.call('restoreMember', { userId: coleader.id });
    expect(await getRole(coleader)).toBe('member');
  });
});

describe.each(['leaveGroup', 'removeMember', 'deleteAccount'])('%s', (operationId) => {
  function withdrawFirstPlayer(session: TestSession) {
    const player = session.getPlayer(0);
    const actor = operationId === 'removeMember' ? session.leader : player;
    return session.call(operationId, { userId: player.id }, actor);
  }

  it("closes the member's socket", async () => {
    const session = await TestSession.create(server, { players: 1 });
    await session.getSnapshot(session.getPlayer(0));
    await withdrawFirstPlayer(session);
    await expect.poll(() => session.getPlayer(0).isConnected).toBe(false);
  });

  it('frees their future seat', async () => {
    const session = await TestSession.create(server, { status: 'published', players: 1 });
    await withdrawFirstPlayer(session);
    expect((await session.call('getSession')).attendees).toEqual([]);
  });

  it('cancels their active game and keeps their results', async () => {
    const session = await TestSession.create(server);
    await session.playGame();
    const game = await session.score(await session.startGame(), [5, 5]);
    await withdrawFirstPlayer(session);
    expect((await session.getGame(game.id)).status).toBe('void');
    expect((await session.getAttendance(0)).state).toBe('left');
    expect(await session.call('getSessionRankings')).toMatchObject(Array(4).fill({ gameCount: 1 }));
  });
});
