import type { ErrorCode } from '../../src/errors.js';
import type { ClientEventName } from '../../src/socket/realtime.js';
import type { OperationInput } from '../support/operations.js';
import { createAssignRequest, createMoveRequest } from '../support/session.js';
import type { Club } from './club.js';

/** From least to most access. */
export const ROLES = [
  'anonymous',
  'outsider',
  'removedMember',
  'viewer',
  'player',
  'coleader',
  'owner',
] as const;

export type Role = (typeof ROLES)[number];

/** A valid request, and the least role that may send it. */
export type AccessRule = [
  name: string,
  minimumRole: Role,
  input: OperationInput,
  exceptions?: Partial<Record<Role, ErrorCode>>,
];

const profile = { displayName: 'Sam', gender: 'M', grade: 'B' };
const groupForm = { name: 'New name', courtCount: 3 };
const score = { scoreA: 21, scoreB: 19 };

function listAccountRules({ users, group }: Club): AccessRule[] {
  const email = 'new@example.com';
  return [
    ['getHealth', 'anonymous', {}],
    ['getReadiness', 'anonymous', {}],
    ['requestCode', 'anonymous', { body: { email } }],
    [
      'verifyCode',
      'anonymous',
      { body: { email: users.owner.email, code: '123456' } },
      Object.fromEntries(ROLES.map((role) => [role, 'CODE_INVALID'])),
    ],
    ['signOut', 'outsider', {}],
    ['getUser', 'outsider', {}],
    ['deleteAccount', 'outsider', {}],
    ['previewDeletion', 'outsider', {}],
    ['updateProfile', 'outsider', { body: profile }],
    [
      'updateNotificationSettings',
      'outsider',
      { body: { isSessionPushEnabled: false, isTurnPushEnabled: false } },
    ],
    ['redeemReceipt', 'outsider', { body: { receipt: 'fake|1|2031-01-01T00:00:00Z' } }],
    ['getAnalysis', 'outsider', {}],
    ['listPlayedGames', 'outsider', { offset: 0 }],
    ['listAnnouncements', 'outsider', { offset: 0 }],
    ['markAnnouncementsRead', 'outsider', { body: { until: '2031-01-01T00:00:00Z' } }],
    [
      'sendFeedback',
      'outsider',
      { body: { id: group.id, category: 'bug', message: 'Ten letters' } },
    ],
    ['listFeedback', 'outsider', { offset: 0 }],
    ['listGroups', 'outsider', {}],
    ['createGroup', 'outsider', { body: groupForm }],
    [
      'joinGroup',
      'outsider',
      { body: { inviteCode: group.inviteCode } },
      { removedMember: 'MEMBER_REMOVED' },
    ],
  ];
}

function listGroupRules({ group, live, guest, season, users }: Club): AccessRule[] {
  const groupId = group.id;
  const userId = live.getPlayer(1).id;
  return [
    ['getGroup', 'viewer', { groupId }],
    ['leaveGroup', 'viewer', { groupId }, { owner: 'OWNER_CANNOT_LEAVE' }],
    ['listSessions', 'viewer', { groupId, period: 'upcoming', offset: 0 }],
    ['listSeasons', 'viewer', { groupId }],
    ['getSeasonRankings', 'viewer', { groupId, seasonId: season.id }],
    ['updateGroup', 'coleader', { groupId, body: groupForm }],
    ['regenerateInviteCode', 'coleader', { groupId }],
    ['changeRole', 'coleader', { groupId, userId, body: { role: 'coleader' } }],
    ['removeMember', 'coleader', { groupId, userId }],
    ['restoreMember', 'coleader', { groupId, userId: users.removedMember.id }],
    ['createGuest', 'coleader', { groupId, body: profile }],
    ['updateGuest', 'coleader', { groupId, userId: guest.id, body: profile }],
    ['anonymiseGuest', 'coleader', { groupId, userId: guest.id }],
    ['startSeason', 'coleader', { groupId, body: { name: 'Spring' } }],
    ['createSession', 'coleader', { groupId, body: { form: live.form, status: 'published' } }],
    ['transferOwnership', 'owner', { groupId, body: { userId } }],
    ['deleteGroup', 'owner', { groupId }],
  ];
}

function listSessionRules({ published, draft, live, guest }: Club, actorId: string): AccessRule[] {
  const sessionId = published.id;
  const userId = published.getPlayer(1).id;
  const league = { format: 'individualLeague', roundCount: 2 };
  const teams = [published.getIds(0, 1), published.getIds(2, 3)];
  return [
    ['getSession', 'viewer', { sessionId }],
    ['joinSession', 'viewer', { sessionId, userId: actorId }],
    ['leaveSession', 'viewer', { sessionId, userId: actorId }],
    ['getSession', 'coleader', { sessionId: draft.id }],
    ['joinSession', 'coleader', { sessionId, userId: guest.id }],
    ['leaveSession', 'coleader', { sessionId, userId }],
    ['checkIn', 'coleader', { sessionId, userId, body: { checkedIn: true } }],
    ['checkInAll', 'coleader', { sessionId }],
    [
      'updateSession',
      'coleader',
      { sessionId: live.id, body: { ...live.form, venue: 'Small hall' } },
    ],
    ['deleteDraft', 'coleader', { sessionId: draft.id }],
    ['publishSession', 'coleader', { sessionId: draft.id }],
    ['startSession', 'coleader', { sessionId }],
    ['cancelSession', 'coleader', { sessionId, body: { stopsRepeating: true } }],
    ['closeSession', 'coleader', { sessionId: live.id, body: { gamesOnCourt: 'void' } }],
    ['updateBoardSettings', 'coleader', { sessionId, body: { isAutoFillEnabled: true } }],
    ['addCourt', 'coleader', { sessionId, court: 3 }],
    ['closeCourt', 'coleader', { sessionId, court: 2 }],
    ['previewLeague', 'coleader', { sessionId, body: league }],
    [
      'previewLeague',
      'coleader',
      { sessionId, body: { format: 'teamLeague', teamCount: 2, teams } },
    ],
    ['confirmLeague', 'coleader', { sessionId, body: league }],
    ['resetLeague', 'coleader', { sessionId }],
  ];
}

function listGameRules(club: Club): AccessRule[] {
  const { live, betweenGames, activeGame, finishedGame } = club;
  const sessionId = live.id;
  const lineUp = live.getLineUp([2, 3]);
  const active = { sessionId, gameId: activeGame.id, body: { version: activeGame.version } };
  const finished = {
    sessionId: betweenGames.id,
    gameId: finishedGame.id,
    body: { version: finishedGame.version },
  };
  const queued = { sessionId, gameId: club.queuedGame.id };
  return [
    ['listResults', 'viewer', { sessionId: betweenGames.id }],
    ['getSessionRankings', 'viewer', { sessionId: betweenGames.id }],
    ['getStandings', 'viewer', { sessionId: betweenGames.id }],
    ['reopenGame', 'player', finished],
    ['voidGame', 'coleader', finished],
    ['correctScore', 'coleader', { ...finished, body: { ...finished.body, ...score } }],
    ['cancelGame', 'coleader', active],
    ['moveGame', 'coleader', { ...active, body: { ...active.body, court: 2 } }],
    ['recordGame', 'coleader', { sessionId, body: { ...lineUp, ...score } }],
    ['prepareGame', 'coleader', { sessionId, body: { mode: 'lineUp', ...lineUp } }],
    ['deleteQueuedGame', 'coleader', queued],
    ['reorderQueuedGame', 'coleader', { ...queued, body: { index: 0 } }],
    ['listPairingConstraints', 'coleader', { sessionId }],
    [
      'addPairingConstraint',
      'coleader',
      { sessionId, body: { type: 'apart', userIds: live.getIds(1, 2) } },
    ],
    ['deletePairingConstraint', 'coleader', { sessionId, constraintId: club.constraint.id }],
  ];
}

/** `actorId` is the user who sends the requests that concern the sender. */
export function listOperationRules(club: Club, actorId: string): AccessRule[] {
  return [
    ...listAccountRules(club),
    ...listGroupRules(club),
    ...listSessionRules(club, actorId),
    ...listGameRules(club),
  ];
}

export function listEventRules({ live, draft, snapshots, activeGame, users }: Club): AccessRule[] {
  const sessionId = live.id;
  const target = { type: 'court', court: 2, side: 'A', replacedUserId: null } as const;
  // Keyed by ClientEventName, so that an event without a rule does not compile.
  const rulesByEvent: Record<ClientEventName, [Role, OperationInput][]> = {
    join: [
      ['viewer', { sessionId }],
      ['coleader', { sessionId: draft.id }],
    ],
    leave: [['outsider', { sessionId }]],
    sync: [['viewer', { sessionId }]],
    score: [['player', live.createScoreRequest(activeGame, [1, 0])]],
    finish: [['player', live.createScoreRequest(activeGame, [5, 3])]],
    move: [
      ['player', createMoveRequest(snapshots.betweenGames, users.player.id, { type: 'resting' })],
      ['coleader', createMoveRequest(snapshots.live, users.player.id, target)],
    ],
    assign: [
      ['coleader', createAssignRequest(snapshots.live, 2, { mode: 'auto', genderMode: 'any' })],
      [
        'coleader',
        createAssignRequest(snapshots.live, 2, { mode: 'lineUp', ...live.getLineUp([2, 3]) }),
      ],
    ],
  };
  return Object.entries(rulesByEvent).flatMap(([name, rules]) =>
    rules.map((rule): AccessRule => [name, ...rule]),
  );
}
