import type { Page } from '@playwright/test';

import type { Profile } from '@/services/api/types';

import { createGroup, createSession } from './arrange';
import type { CreateUser } from './fixtures';

const NAMES = ['Priya', 'Wei', 'Sofia', 'Arjun', 'Omar', 'Yuki', 'Grace'];
const GRADES: Profile['grade'][] = ['A', 'B', 'C', 'C', 'D', 'D', 'E'];

/** A live league session on two courts, whose `playerCount` attendees include the leader. */
export async function createLeagueSession(
  createUser: CreateUser,
  format: 'teamLeague' | 'individualLeague',
  playerCount: number,
) {
  const leader = await createUser('Elena', { grade: 'A' });
  const viewer = await createUser('Noor');
  const members = await Promise.all(
    NAMES.slice(0, playerCount - 1).map((name, index) =>
      createUser(name, { grade: GRADES[index] }),
    ),
  );
  const group = await createGroup(leader, { courtCount: 2, members: [viewer, ...members] });
  const session = await createSession(leader, group, {
    format,
    status: 'live',
    attendees: [leader, ...members],
  });
  return { leader, viewer, sessionId: session.id };
}

/** The name tags of one team on League setup. */
export function getTeamTags(page: Page, teamName: string) {
  return page.getByRole('group', { name: teamName, exact: true }).getByRole('button');
}
