// Entry point of the worker threads: CPU-bound work that would stall every live board.
import { compareSync, hashSync } from 'bcryptjs';

export { generateIndividualSchedule } from '../modules/league/generateIndividualSchedule.js';
export { generateTeamFixtures } from '../modules/league/generateTeamFixtures.js';

const BCRYPT_COST = 10;

export function hashCode({ code }: { code: string }): string {
  return hashSync(code, BCRYPT_COST);
}

export function compareCode({ code, codeHash }: { code: string; codeHash: string }): boolean {
  return compareSync(code, codeHash);
}
