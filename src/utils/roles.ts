type Role = 'owner' | 'coleader' | 'member';

const ROLE_RANKS: Record<Role, number> = { owner: 2, coleader: 1, member: 0 };

export function isLeaderRole(role: Role | null): boolean {
  return role === 'owner' || role === 'coleader';
}

/** The owner manages everyone else, and a co-leader manages members. */
export function canManageRole(role: Role, targetRole: Role): boolean {
  return ROLE_RANKS[role] > ROLE_RANKS[targetRole];
}
