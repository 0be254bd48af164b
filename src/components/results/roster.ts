import { i18n } from '@/locales';
import type { Player } from '@/services/api/types';
import { createTagLabels } from '@/utils/tagLabels';

/** Players by id, each with a short label that is distinct among them. */
export type Roster = Record<string, (Player & { label: string }) | undefined>;

export function createRoster(players: Player[]): Roster {
  const labels = createTagLabels(players);
  return Object.fromEntries(
    players.map((player) => [player.id, { ...player, label: labels[player.id] ?? '' }]),
  );
}

/** A player who has just withdrawn is missing from `roster` until their games are regenerated. */
export function getRosterLabel(roster: Roster, userId: string): string {
  return roster[userId]?.label ?? i18n.t('results.undecidedPlayer');
}

/** "Daniel O. & Mei Lin" */
export function describeSide(roster: Roster, userIds: string[]): string {
  const [first = '', second] = userIds.map((userId) => getRosterLabel(roster, userId));
  return second ? i18n.t('results.pair', { first, second }) : first;
}

interface DescribedGame {
  sideA: string[];
  sideB: string[];
  /** Such as "21–17". Without it the sides are joined by "v". */
  score?: string;
}

/** "Daniel O. & Mei Lin 21–17 Priya & Tom H." */
export function describeGame(roster: Roster, { sideA, sideB, score }: DescribedGame): string {
  return [
    describeSide(roster, sideA),
    score ?? i18n.t('results.versus'),
    describeSide(roster, sideB),
  ].join(' ');
}
