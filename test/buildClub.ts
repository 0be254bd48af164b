import type {
  Attendee,
  GroupDetail,
  GroupSummary,
  Member,
  SessionDetail,
} from '@/services/api/types';

import { buildPlayer } from './buildUser';

export function buildMember(displayName: string, role: Member['role'] = 'member'): Member {
  return { ...buildPlayer(displayName), role, joinedAt: '2026-09-01T18:00:00.000Z' };
}

export function buildAttendee(displayName: string, overrides: Partial<Attendee> = {}): Attendee {
  return {
    ...buildPlayer(displayName),
    role: 'member',
    checkedIn: false,
    state: 'waiting',
    ...overrides,
  };
}

const group = { id: 'group-1', name: 'Tuesday Shuttlers', courtCount: 4, role: 'owner' } as const;

export function buildGroupSummary(overrides: Partial<GroupSummary> = {}): GroupSummary {
  return {
    ...group,
    memberCount: 2,
    liveSession: null,
    playerStatus: null,
    nextSession: null,
    ...overrides,
  };
}

export function buildGroupDetail(overrides: Partial<GroupDetail> = {}): GroupDetail {
  return {
    ...group,
    inviteCode: 'K7M2QX',
    members: [buildMember('Elena', 'owner'), buildMember('Omar')],
    removedMembers: [],
    guests: [],
    ...overrides,
  };
}

export function buildSessionDetail(overrides: Partial<SessionDetail> = {}): SessionDetail {
  return {
    id: 'session-1',
    groupId: group.id,
    groupName: group.name,
    role: 'owner',
    startsAt: new Date(2099, 0, 20, 19).toISOString(),
    endsAt: new Date(2099, 0, 20, 22).toISOString(),
    timeZone: 'Europe/London',
    venue: 'Riverside Sports Hall',
    courts: [1, 2, 3, 4],
    capacity: 24,
    format: 'single',
    gameType: 'doubles',
    targetPoints: 21,
    maxPoints: 30,
    status: 'published',
    isCancelled: false,
    isRepeatedWeekly: false,
    selectionMode: 'fewestGamesFirst',
    isAutoFillEnabled: false,
    autoFillDueAt: null,
    leagueRoundCount: null,
    isScheduleStale: false,
    attendeeCount: overrides.attendees?.length ?? 0,
    isAttending: false,
    hasGames: false,
    onCourtGameCount: 0,
    attendees: [],
    ...overrides,
  };
}
