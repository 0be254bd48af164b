import { memberships } from '../../src/db/schema.js';
import type { Profile } from '../../src/modules/player/player.schema.js';
import { requireDefined } from './assertions.js';
import type { TestClient, TestUser } from './client.js';
import type { OperationInput } from './operations.js';
import type { TestServer } from './server.js';

export class TestGroup {
  private constructor(
    readonly server: TestServer,
    readonly owner: TestUser,
    readonly id: string,
    readonly inviteCode: string,
  ) {}

  static async create(server: TestServer, name = 'Tuesday Shuttlers'): Promise<TestGroup> {
    const owner = await server.createUser({ displayName: 'Owner' });
    const { id, inviteCode } = await owner.call('createGroup', { body: { name, courtCount: 4 } });
    return new TestGroup(server, owner, id, requireDefined(inviteCode));
  }

  /** Calls an operation of this group, as the owner unless `client` is given. */
  call<Id extends string>(id: Id, input: OperationInput = {}, client: TestClient = this.owner) {
    return client.call(id, { groupId: this.id, ...input });
  }

  join(user: TestClient, inviteCode = this.inviteCode) {
    return user.call('joinGroup', { body: { inviteCode } });
  }

  async addMember(
    profile?: Partial<Profile>,
    role: 'member' | 'coleader' = 'member',
  ): Promise<TestUser> {
    const user = await this.server.createUser(profile);
    await this.server.database
      .insert(memberships)
      .values({ groupId: this.id, userId: user.id, role, joinedAt: this.server.clock.now() });
    return user;
  }

  addColeader(): Promise<TestUser> {
    return this.addMember({ displayName: 'Co-leader' }, 'coleader');
  }

  /** `seasonIndex` counts back from the current season. */
  async getSeasonRankings(seasonIndex = 0) {
    const seasons = await this.call('listSeasons');
    return this.call('getSeasonRankings', { seasonId: seasons[seasonIndex]?.id });
  }

  createGuest(displayName = 'Guest') {
    return this.call('createGuest', { body: { displayName, gender: 'F', grade: 'B' } });
  }
}
