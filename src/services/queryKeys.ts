/**
 * Keys of the resources that several features invalidate. A query that belongs to a group or a
 * session extends that key, so that invalidating the parent refetches it too.
 */
export const queryKeys = {
  me: ['me'],
  analysis: ['analysis'],
  feedback: ['feedback'],
  announcements: ['announcements'],
  groups: ['groups'],
  group: (groupId: string) => ['groups', groupId],
  sessions: ['sessions'],
  session: (sessionId: string) => ['sessions', sessionId],
} as const;
