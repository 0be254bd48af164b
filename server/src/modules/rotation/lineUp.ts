import type { LineUp } from './rotation.types.js';

export function getPlayerIds({ sideA, sideB }: LineUp): string[] {
  return [...sideA, ...sideB];
}
