import type { GroupDetail, SessionDetail, SessionForm } from '@/services/api/types';

import { getData, type TestUser } from './users';

const HOUR_MS = 3_600_000;

interface GroupOptions {
  name?: string;
  courtCount?: number;
  members?: TestUser[];
  coleaders?: TestUser[];
}

/** Creates a group that `owner` owns and that the others have joined. */
export async function createGroup(
  owner: TestUser,
  { name = 'Tuesday Shuttlers', courtCount = 4, members = [], coleaders = [] }: GroupOptions = {},
): Promise<GroupDetail & { inviteCode: string }> {
  const group = await getData(owner.api.POST('/groups', { body: { name, courtCount } }));
  const { id: groupId, inviteCode } = group;
  if (inviteCode === null) throw new Error(`groupId=${groupId} has no inviteCode for its owner`);

  for (const user of [...coleaders, ...members]) {
    await user.api.POST('/groups/join', { body: { inviteCode } });
  }
  for (const { id: userId } of coleaders) {
    await owner.api.PUT('/groups/{groupId}/members/{userId}/role', {
      params: { path: { groupId, userId } },
      body: { role: 'coleader' },
    });
  }
  return { ...group, inviteCode };
}

interface SessionOptions extends Partial<SessionForm> {
  /** A `live` session has its attendees checked in one by one, so they queue in the given order. */
  status?: 'draft' | 'published' | 'live';
  attendees?: { id: string }[];
}

/** Creates a doubles session to 21 on all of the group's courts, scheduled in one hour. */
export async function createSession(
  leader: TestUser,
  group: Pick<GroupDetail, 'id' | 'courtCount'>,
  { status = 'published', attendees = [], ...overrides }: SessionOptions = {},
): Promise<SessionDetail> {
  const { api } = leader;
  const form: SessionForm = {
    startsAt: new Date(Date.now() + HOUR_MS).toISOString(),
    endsAt: new Date(Date.now() + 4 * HOUR_MS).toISOString(),
    timeZone: 'Europe/London',
    venue: 'Riverside Sports Hall',
    courts: Array.from({ length: group.courtCount }, (_, index) => index + 1),
    capacity: Math.max(24, attendees.length),
    format: 'single',
    gameType: 'doubles',
    targetPoints: 21,
    isScoreCapped: false,
    selectionMode: 'fewestGamesFirst',
    isAutoFillEnabled: false,
    isRepeatedWeekly: false,
    ...overrides,
  };
  const { id: sessionId } = await getData(
    api.POST('/groups/{groupId}/sessions', {
      params: { path: { groupId: group.id } },
      body: { form, status: status === 'draft' ? 'draft' : 'published' },
    }),
  );

  if (status === 'live')
    await api.POST('/sessions/{sessionId}/start', { params: { path: { sessionId } } });
  for (const { id: userId } of attendees) {
    await api.PUT('/sessions/{sessionId}/attendees/{userId}', {
      params: { path: { sessionId, userId } },
    });
  }
  return getData(api.GET('/sessions/{sessionId}', { params: { path: { sessionId } } }));
}
