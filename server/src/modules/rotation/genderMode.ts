import type { Gender, GenderMode, WaitingPlayer } from './rotation.types.js';

const ALLOWED_GENDERS: Record<GenderMode, Gender[]> = {
  any: ['M', 'F', 'unspecified'],
  mixed: ['M', 'F'],
  men: ['M'],
  women: ['F'],
};

export function isGenderAllowed({ gender }: WaitingPlayer, genderMode: GenderMode): boolean {
  return ALLOWED_GENDERS[genderMode].includes(gender);
}

/** Whether a full side meets `genderMode`. A `mixed` side is one M and one F. */
export function isSideAllowed(side: WaitingPlayer[], genderMode: GenderMode): boolean {
  return genderMode === 'mixed'
    ? ALLOWED_GENDERS.mixed.every((gender) => side.some((player) => player.gender === gender))
    : side.every((player) => isGenderAllowed(player, genderMode));
}
