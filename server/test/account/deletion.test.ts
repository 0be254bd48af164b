import { describe, expect, it } from 'vitest';
import { expectError } from '../support/assertions.js';
import { dumpTables } from '../support/database.js';
import { TestGroup } from '../support/group.js';
import { startTestServer } from '../support/server.js';
import { TestSession } from '../support/session.js';

const server = await startTestServer();
const FORMER_MEMBER = { kind: 'former', displayName: null, gender: 'unspecified', grade: null };

describe('deleting an account', () => {
  it('leaves the email, name, feedback and subscription in no table', async () => {
    const session = await TestSession.create(server, { players: 3 });
    const user = await session.addPlayer({ displayName: 'Zephyrine' });
    await session.playGame();
    await session.startGame();
    await session.update({ venue: 'Small hall' });
    await server.createClient().call('requestCode', { body: { email: user.email } });
    await user.call('sendFeedback', { body: { category: 'bug', message: 'A private message' } });
    await user.call('redeemReceipt', { body: { receipt: 'fake|store-42|2031-01-01T00:00:00Z' } });
    const findPersonalData = async () => {
      const dump = await dumpTables(server.database);
      return [user.email, 'Zephyrine', 'A private message', 'store-42'].filter((text) =>
        dump.includes(text),
      );
    };
    expect(await findPersonalData()).toHaveLength(4);

    await user.call('deleteAccount');

    expect(await findPersonalData()).toEqual([]);
  });

  it('ends the tokens and sockets of every device', async () => {
    const user = await server.createUser();
    const otherDevice = await server.signInAs(user.email);
    await otherDevice.connect();
    await user.call('deleteAccount');
    await expect.poll(() => otherDevice.isConnected).toBe(false);
    await expectError(otherDevice.call('getUser'), 'UNAUTHENTICATED');
  });

  it('shows a former member in past games', async () => {
    const session = await TestSession.create(server);
    await session.playGame();
    await session.close();
    await session.getPlayer(0).call('deleteAccount');
    expect((await session.call('listResults')).players).toContainEqual({
      id: session.getPlayer(0).id,
      ...FORMER_MEMBER,
    });
  });

  it("changes no other player's rating or record", async () => {
    const session = await TestSession.create(server);
    await session.playGame([0, 1, 2, 3]);
    await session.playGame([0, 2, 1, 3]);
    const listOtherRows = async () =>
      new Set(
        (await session.call('getSessionRankings')).filter(
          ({ player }) => player.id !== session.getPlayer(0).id,
        ),
      );
    const rowsBefore = await listOtherRows();
    await session.getPlayer(0).call('deleteAccount');
    expect(await listOtherRows()).toEqual(rowsBefore);
  });

  it('keeps two former partners of one player as separate rows', async () => {
    const session = await TestSession.create(server);
    await session.playGame([0, 1, 2, 3]);
    await session.playGame([0, 2, 1, 3]);
    await session.getPlayer(1).call('deleteAccount');
    await session.getPlayer(2).call('deleteAccount');
    expect((await session.getPlayer(0).call('getAnalysis')).partners).toMatchObject(
      Array(2).fill({ player: FORMER_MEMBER, gameCount: 1 }),
    );
  });

  it('lets the same email start a new account', async () => {
    const user = await server.createUser();
    await user.call('deleteAccount');
    const newUser = await (await server.signInAs(user.email)).call('getUser');
    expect(newUser.id).not.toBe(user.id);
    expect(newUser.isProfileComplete).toBe(false);
  });
});

describe("deleting an owner's account", () => {
  async function addMemberLater(group: TestGroup, role: 'member' | 'coleader') {
    server.clock.advance({ days: 1 });
    return group.addMember({}, role);
  }

  it.each(['coleader', 'member'] as const)(
    'names the longest-serving %s, who becomes the owner',
    async (role) => {
      const group = await TestGroup.create(server);
      const firstMember = await addMemberLater(group, 'member');
      const secondMember = await addMemberLater(group, role);
      await addMemberLater(group, role);
      const successor = role === 'coleader' ? secondMember : firstMember;

      expect((await group.call('previewDeletion')).ownedGroups).toMatchObject([
        { id: group.id, successor: { id: successor.id } },
      ]);
      await group.call('deleteAccount');
      expect((await group.call('getGroup', {}, successor)).role).toBe('owner');
    },
  );

  it('deletes a group that has only removed members', async () => {
    const group = await TestGroup.create(server, 'Solo Smashers');
    await group.call('removeMember', { userId: (await group.addMember()).id });
    expect((await group.call('previewDeletion')).ownedGroups).toMatchObject([{ successor: null }]);
    await group.call('deleteAccount');
    expect(await dumpTables(server.database)).not.toContain('Solo Smashers');
  });

  it('leaves an owner when the successor deletes their account at the same time', async () => {
    const group = await TestGroup.create(server);
    const successor = await group.addColeader();
    const member = await group.addMember();
    await Promise.all([group.call('deleteAccount'), successor.call('deleteAccount')]);
    expect((await group.call('getGroup', {}, member)).members).toMatchObject([{ role: 'owner' }]);
  });
});
