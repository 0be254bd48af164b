/**
 * Keys of the resources that several features invalidate. A query that belongs to a group or a
 * session extends that key, so that invalidating the parent refetches it too.
 */
export const queryKeys = {
  me: ['me'],
<<<<<<< HEAD
  analysis: ['analysis'],
  feedback: ['feedback'],
=======
>>>>>>> 544f76f (Add the board's socket sync, score queue and drag primitives)
  announcements: ['announcements'],
  groups: ['groups'],
  group: (groupId: string) => ['groups', groupId],
  sessions: ['sessions'],
  session: (sessionId: string) => ['sessions', sessionId],
} as const;
