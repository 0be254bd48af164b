import { createGroup, createSession } from './arrange';
import type { CreateUser } from './fixtures';
import type { TestUser } from './users';

type Scoreline = [scoreA: number, scoreB: number];

/** Records finished doubles games, in order, of Elena and Priya against Daniel and Sofia. */
export async function recordDoublesGames(createUser: CreateUser, scorelines: Scoreline[]) {
  const [elena, priya, daniel, sofia] = await Promise.all([
    createUser('Elena', { grade: 'B' }),
    createUser('Priya', { grade: 'B' }),
    createUser('Daniel', { grade: 'A' }),
    createUser('Sofia', { grade: 'D' }),
  ]);
  const members: TestUser[] = [priya, daniel, sofia];
  const group = await createGroup(elena, { members });
  const { id: sessionId } = await createSession(elena, group, {
    status: 'live',
    attendees: [elena, ...members],
  });
  for (const [scoreA, scoreB] of scorelines) {
    await elena.api.POST('/sessions/{sessionId}/results', {
      params: { path: { sessionId } },
      body: { sideA: [elena.id, priya.id], sideB: [daniel.id, sofia.id], scoreA, scoreB },
    });
  }
  return { elena, priya, daniel, sofia, group };
}
