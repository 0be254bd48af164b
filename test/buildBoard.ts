import type { Schemas } from '@/services/api/types';

import { buildSessionDetail } from './buildClub';
import { buildPlayer } from './buildUser';

type Snapshot = Schemas['BoardSnapshot'];

export const SESSION_ID = 'session-1';

export const getUserIds = (...names: string[]) => names.map((name) => buildPlayer(name).id);

/** Elena and Omar play Priya and Wei on court 1, at 0–0. */
export function buildGame(overrides: Partial<Schemas['Game']> = {}): Schemas['Game'] {
  return {
    id: 'game-1',
    court: 1,
    sideA: getUserIds('Elena', 'Omar'),
    sideB: getUserIds('Priya', 'Wei'),
    teamA: null,
    teamB: null,
    scoreA: 0,
    scoreB: 0,
    servingSide: null,
    targetPoints: 21,
    maxPoints: 30,
    status: 'onCourt',
    startedAt: new Date().toISOString(),
    finishedAt: null,
    fixtureRound: null,
    queuePosition: null,
    version: 1,
    ...overrides,
  };
}

export interface SnapshotOptions extends Partial<Pick<Snapshot, 'role' | 'games' | 'teams'>> {
  session?: Partial<Schemas['Session']>;
  queue?: Partial<Schemas['Queue']>;
  /** Checked in. Those who are neither on a court nor resting wait in this order. */
  playerNames?: string[];
  restingNames?: string[];
}

/** A live doubles session on two courts, as its owner receives it. */
export function buildSnapshot({
  role = 'owner',
  games = [],
  teams = [],
  session: sessionOverrides,
  queue,
  playerNames = ['Elena', 'Omar', 'Priya', 'Wei', 'Ana', 'Ben', 'Chloe', 'Dev'],
  restingNames = [],
}: SnapshotOptions = {}): Snapshot {
  const now = new Date().toISOString();
  const session = buildSessionDetail({ status: 'live', courts: [1, 2], ...sessionOverrides });
  const players = playerNames.map((name) => buildPlayer(name));
  const playingIds = games
    .filter(({ court, status }) => court !== null && ['queued', 'onCourt'].includes(status))
    .flatMap(({ sideA, sideB }) => [...sideA, ...sideB]);

  function getState(userId: string): Schemas['AttendanceState'] {
    if (playingIds.includes(userId)) return 'playing';
    return getUserIds(...restingNames).includes(userId) ? 'resting' : 'waiting';
  }

  return {
    sequenceNumber: 1,
    serverTime: now,
    role,
    groupName: session.groupName,
    session,
    players,
    attendances: players.map(({ id }) => ({
      userId: id,
      signedUpAt: now,
      checkedIn: true,
      state: getState(id),
      gamesPlayed: 0,
      waitingSince: now,
      version: 1,
    })),
    games,
    teams,
    queue: {
      waitingUserIds: players.map(({ id }) => id).filter((id) => getState(id) === 'waiting'),
      estimatedStartTimes: {},
      nextQueuedGameId: null,
      isWaitingForFixture: false,
      isRepeatExpected: false,
      ...queue,
    },
  };
}
