import type { Player, User } from '@/services/api/types';

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-elena',
    email: 'elena@example.com',
    isProfileComplete: true,
    displayName: 'Elena',
    gender: 'F',
    grade: 'B',
    rating: 1500,
    premiumUntil: null,
    isPremium: false,
    isSessionPushEnabled: true,
    isTurnPushEnabled: true,
    createdAt: '2026-09-01T18:00:00.000Z',
    ...overrides,
  };
}

/** The id is `user-<lower-case name>`, so "Elena" is the user that `buildUser` returns. */
export function buildPlayer(displayName: string, overrides: Partial<Player> = {}): Player {
  return {
    id: `user-${displayName.toLowerCase()}`,
    kind: 'member',
    displayName,
    gender: 'unspecified',
    grade: 'C',
    ...overrides,
  };
}
