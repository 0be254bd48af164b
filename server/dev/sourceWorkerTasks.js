// Worker threads do not inherit the TypeScript loader, so this module registers it first.
import { register } from 'tsx/esm/api';

register();

export const { compareCode, generateIndividualSchedule, generateTeamFixtures, hashCode } =
  await import('../src/workers/tasks.ts');
