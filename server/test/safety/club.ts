import { requireDefined } from '../support/assertions.js';
import { dumpTables, saveTables } from '../support/database.js';
import { TestGroup } from '../support/group.js';
import type { TestServer } from '../support/server.js';
import { TestSession, type SessionOptions } from '../support/session.js';

export type Club = Awaited<ReturnType<typeof createClub>>;

/** A group in which every operation can succeed, and a second group that the outsider owns. */
export async function createClub(server: TestServer) {
  const group = await TestGroup.create(server);
  const player = await group.addMember();
  const removedMember = await group.addMember();
  await group.call('removeMember', { userId: removedMember.id });

  async function createSession(options: SessionOptions) {
    const session = await TestSession.create(server, {
      group,
      gameType: 'singles',
      players: 0,
      ...options,
    });
    await session.addAttendee(player);
    for (let index = 1; index < 4; index++) await session.addPlayer();
    return session;
  }

  const live = await createSession({});
  const activeGame = await live.startGame([0, 1]);
  await live.prepareGame([2, 3]);
  await live.call('addPairingConstraint', { body: { type: 'apart', userIds: live.getIds(0, 2) } });
  const betweenGames = await createSession({});
  const finishedGame = await betweenGames.playGame([0, 1]);

  const otherGroup = await TestGroup.create(server, 'Other Club');
  const club = {
    group,
    live,
    betweenGames,
    published: await createSession({ status: 'published', format: 'individualLeague' }),
    draft: await TestSession.create(server, { group, status: 'draft' }),
    otherSession: await TestSession.create(server, {
      group: otherGroup,
      venue: 'Other Hall',
      players: 0,
    }),
    activeGame,
    finishedGame,
    queuedGame: requireDefined((await live.listQueuedGames())[0]),
    constraint: requireDefined((await live.call('listPairingConstraints'))[0]),
    season: requireDefined((await group.call('listSeasons'))[0]),
    guest: await group.createGuest(),
    snapshots: { live: await live.getSnapshot(), betweenGames: await betweenGames.getSnapshot() },
    users: {
      anonymous: Object.assign(server.createClient(), { id: player.id, email: '' }),
      outsider: otherGroup.owner,
      removedMember,
      viewer: await group.addMember(),
      player,
      coleader: await group.addColeader(),
      owner: group.owner,
    },
  };

  const initialDump = await dumpTables(server.database);
  const restoreTables = await saveTables(server.database);
  return {
    ...club,
    /** Undoes every write since the club was created. Returns whether there was one. */
    async reset(): Promise<boolean> {
      if ((await dumpTables(server.database)) === initialDump) return false;
      await restoreTables();
      server.context.boardCache.clear();
      return true;
    },
  };
}
