import type { z } from 'zod';
import type { MoveRequest } from '../../src/modules/board/board.requests.js';
import { getPlayerIds } from '../../src/modules/rotation/lineUp.js';
import type { Profile } from '../../src/modules/player/player.schema.js';
import type { sessionFormSchema } from '../../src/modules/session/session.schema.js';
import { createArray, requireDefined } from './assertions.js';
import type { TestClient, TestUser } from './client.js';
import type { TestClock } from './clock.js';
import { TestGroup } from './group.js';
import type { OperationInput } from './operations.js';
import type { Game, Snapshot } from './responses.js';
import type { TestServer } from './server.js';

type SessionFormInput = z.input<typeof sessionFormSchema>;
type MoveTarget = MoveRequest['payload']['target'];
type Score = [scoreA: number, scoreB: number];

export interface SessionOptions extends Partial<SessionFormInput> {
  group?: TestGroup;
  /** Default: `live`, with every player checked in at the same time. */
  status?: 'draft' | 'published' | 'live';
  /** A number of new members, or their profiles. Default: 4. The owner is not signed up. */
  players?: number | Partial<Profile>[];
}

export function createSessionForm(clock: TestClock, fields: Partial<SessionFormInput> = {}) {
  return {
    startsAt: clock.getTimeAfter({ hours: 1 }).toISOString(),
    endsAt: clock.getTimeAfter({ hours: 4 }).toISOString(),
    timeZone: 'Europe/London',
    venue: 'Riverside Hall',
    courts: [1, 2],
    capacity: 40,
    format: 'single',
    gameType: 'doubles',
    targetPoints: 21,
    isScoreCapped: false,
    selectionMode: 'fewestGamesFirst',
    isAutoFillEnabled: false,
    isRepeatedWeekly: false,
    ...fields,
  } satisfies SessionFormInput;
}

export function listActiveGames({ games }: Snapshot): Game[] {
  return games.filter(
    ({ court, status }) => court !== null && (status === 'queued' || status === 'onCourt'),
  );
}

function findGameOnCourt(snapshot: Snapshot, court: number): Game | undefined {
  return listActiveGames(snapshot).find((game) => game.court === court);
}

export function createAssignRequest(snapshot: Snapshot, court: number, payload: object) {
  const game = findGameOnCourt(snapshot, court);
  return {
    sessionId: snapshot.session.id,
    gameId: game?.id ?? null,
    version: game?.version ?? 0,
    payload: { ...payload, court },
  };
}

export function createMoveRequest(snapshot: Snapshot, userId: string, target: MoveTarget) {
  const targetGame = target.type === 'court' ? findGameOnCourt(snapshot, target.court) : undefined;
  const sourceGame = listActiveGames(snapshot).find((game) => getPlayerIds(game).includes(userId));
  const attendance = snapshot.attendances.find((row) => row.userId === userId);
  return {
    sessionId: snapshot.session.id,
    gameId: targetGame?.id ?? null,
    version: targetGame?.version ?? 0,
    payload: {
      userId,
      attendanceVersion: attendance?.version ?? 0,
      sourceGameVersion: sourceGame?.version ?? 0,
      target,
    },
  };
}

/** A session and its players, who are addressed by index. Writes send the current versions. */
export class TestSession {
  readonly players: TestUser[] = [];

  private constructor(
    readonly group: TestGroup,
    readonly id: string,
    readonly form: SessionFormInput,
  ) {}

  static async create(server: TestServer, options: SessionOptions = {}): Promise<TestSession> {
    const {
      group = await TestGroup.create(server),
      status = 'live',
      players = 4,
      ...fields
    } = options;
    const form = createSessionForm(server.clock, fields);
    const { id } = await group.call('createSession', {
      body: { form, status: status === 'draft' ? status : 'published' },
    });
    const session = new TestSession(group, id, form);
    if (status === 'draft') return session;
    if (status === 'live') await session.call('startSession');
    const profiles = typeof players === 'number' ? createArray(players, () => ({})) : players;
    for (const profile of profiles) await session.addPlayer(profile);
    return session;
  }

  get leader(): TestUser {
    return this.group.owner;
  }

  call<Id extends string>(id: Id, input: OperationInput = {}, client?: TestClient) {
    return this.group.call(id, { sessionId: this.id, ...input }, client);
  }

  async addPlayer(profile: Partial<Profile> = {}): Promise<TestUser> {
    const displayName = `Player ${this.players.length}`;
    return this.addAttendee(await this.group.addMember({ displayName, ...profile }));
  }

  async addAttendee(member: TestUser): Promise<TestUser> {
    await this.call('joinSession', { userId: member.id });
    this.players.push(member);
    return member;
  }

  update(fields: Partial<SessionFormInput>) {
    return this.call('updateSession', { body: { ...this.form, ...fields } });
  }

  close() {
    return this.call('closeSession', { body: { gamesOnCourt: 'void' } });
  }

  getPlayer(index: number): TestUser {
    return requireDefined(this.players[index]);
  }

  getIds(...indexes: number[]): string[] {
    return indexes.map((index) => this.getPlayer(index).id);
  }

  /** The first half of `indexes` is side A. */
  getLineUp(indexes = [0, 1, 2, 3]) {
    const sideA = this.getIds(...indexes);
    return { sideB: sideA.splice(indexes.length / 2), sideA };
  }

  /** Also subscribes `client` to the broadcasts. */
  getSnapshot(client: TestClient = this.leader): Promise<Snapshot> {
    return client.emit('join', { sessionId: this.id });
  }

  async getAttendance(playerIndex: number) {
    const { attendances } = await this.getSnapshot();
    return requireDefined(
      attendances.find(({ userId }) => userId === this.getPlayer(playerIndex).id),
    );
  }

  async getGame(gameId: string): Promise<Game> {
    return requireDefined((await this.getSnapshot()).games.find(({ id }) => id === gameId));
  }

  async findGameOnCourt(court: number): Promise<Game | undefined> {
    return findGameOnCourt(await this.getSnapshot(), court);
  }

  async listWaitingIds(): Promise<string[]> {
    return (await this.getSnapshot()).queue.waitingUserIds;
  }

  /** Games without a court, in playing order. */
  async listQueuedGames(): Promise<Game[]> {
    return (await this.getSnapshot()).games
      .filter(({ court, status }) => court === null && status === 'queued')
      .sort((a, b) => Number(a.queuePosition) - Number(b.queuePosition));
  }

  async assign(court: number, payload: object) {
    const request = createAssignRequest(await this.getSnapshot(), court, payload);
    const { event, report } = await this.leader.emit('assign', request);
    const game = event.payload.games?.find((row) => row.court === court);
    return { game: requireDefined(game), report: requireDefined(report) };
  }

  async autoFill(court = 1): Promise<Game> {
    return (await this.assign(court, { mode: 'auto' })).game;
  }

  async startGame(indexes?: number[], court = 1): Promise<Game> {
    return (await this.assign(court, { mode: 'lineUp', ...this.getLineUp(indexes) })).game;
  }

  prepareGame(indexes?: number[]) {
    return this.call('prepareGame', { body: { mode: 'lineUp', ...this.getLineUp(indexes) } });
  }

  async move(playerIndex: number, target: MoveTarget, client: TestClient = this.leader) {
    const userId = this.getPlayer(playerIndex).id;
    return client.emit('move', createMoveRequest(await this.getSnapshot(), userId, target));
  }

  /** Moves a player to an empty slot, or swaps them with the player at `replacedIndex`. */
  moveToCourt(playerIndex: number, court: number, side: 'A' | 'B', replacedIndex?: number) {
    const replacedUserId = replacedIndex === undefined ? null : this.getPlayer(replacedIndex).id;
    return this.move(playerIndex, { type: 'court', court, side, replacedUserId });
  }

  createScoreRequest({ id: gameId, version }: Game, [scoreA, scoreB]: Score) {
    return { sessionId: this.id, gameId, version, payload: { scoreA, scoreB } };
  }

  /** Sends the version of `game`, and returns the game afterwards. */
  async score(game: Game, score: Score, client: TestClient = this.leader): Promise<Game> {
    await client.emit('score', this.createScoreRequest(game, score));
    return this.getGame(game.id);
  }

  async finish(game: Game, score: Score = [21, 15]): Promise<Game> {
    const { event } = await this.leader.emit('finish', this.createScoreRequest(game, score));
    return requireDefined(event.payload.games?.find(({ id }) => id === game.id));
  }

  /** Plays one game on court 1, then advances the clock by a second. */
  async playGame(indexes?: number[], score?: Score): Promise<Game> {
    const game = await this.finish(await this.startGame(indexes), score);
    this.group.server.clock.advance({ seconds: 1 });
    return game;
  }

  /** Adds a result without a court, then advances the clock by a second. */
  async recordGame(indexes?: number[], [scoreA, scoreB]: Score = [21, 15]): Promise<void> {
    await this.call('recordGame', { body: { ...this.getLineUp(indexes), scoreA, scoreB } });
    this.group.server.clock.advance({ seconds: 1 });
  }

  /** Calls an operation whose body carries the version of `game`. */
  changeGame(operationId: string, game: Game, body: object = {}, client?: TestClient) {
    return this.call(
      operationId,
      { gameId: game.id, body: { version: game.version, ...body } },
      client,
    );
  }
}
