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
