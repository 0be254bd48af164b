import { i18n } from '@/locales';

interface NamedPlayer {
  id: string;
  displayName: string | null;
}

/** Returns "Former member" for an erased name, and adds "(you)" when the player is `userId`. */
export function getPlayerName({ id, displayName }: NamedPlayer, userId?: string): string {
  const name = displayName ?? i18n.t('common.formerMember');
  return id === userId ? i18n.t('common.nameWithYou', { name }) : name;
}

function foldForSearch(text: string): string {
  return text
    .trim()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the players whose name contains `searchText`, ignoring case and accents. */
export function filterPlayersByName<Player extends NamedPlayer>(
  players: Player[],
  searchText: string,
): Player[] {
  const foldedText = foldForSearch(searchText);
  return players.filter((player) => foldForSearch(getPlayerName(player)).includes(foldedText));
}
