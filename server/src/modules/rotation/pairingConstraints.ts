import type { LineUp, PairingConstraint } from './rotation.types.js';

function findSide({ sideA, sideB }: LineUp, userId: string): 'A' | 'B' | undefined {
  if (sideA.includes(userId)) return 'A';
  return sideB.includes(userId) ? 'B' : undefined;
}

function isConstraintMet(lineUp: LineUp, { type, userIds }: PairingConstraint): boolean {
  const firstSide = findSide(lineUp, userIds[0]);
  const secondSide = findSide(lineUp, userIds[1]);
  return type === 'together' ? firstSide === secondSide : !firstSide || !secondSide;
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
