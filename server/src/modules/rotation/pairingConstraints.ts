import type { LineUp, PairingConstraint } from './rotation.types.js';

function isConstraintMet({ sideA, sideB }: LineUp, { type, userIds }: PairingConstraint): boolean {
  const countOnSideA = userIds.filter((userId) => sideA.includes(userId)).length;
  const countOnSideB = userIds.filter((userId) => sideB.includes(userId)).length;
  return type === 'apart'
    ? countOnSideA + countOnSideB < 2
    : countOnSideA !== 1 && countOnSideB !== 1;
}

export function findUnmetConstraints<T extends PairingConstraint>(
  lineUp: LineUp,
  constraints: T[],
): T[] {
  return constraints.filter((constraint) => !isConstraintMet(lineUp, constraint));
}

/** The ids that a `together` constraint pairs with `userId`. */
export function getRequestedPartnerIds(userId: string, constraints: PairingConstraint[]): string[] {
  return constraints
    .filter(({ type, userIds }) => type === 'together' && userIds.includes(userId))
    .flatMap(({ userIds }) => userIds.filter((otherId) => otherId !== userId));
}
