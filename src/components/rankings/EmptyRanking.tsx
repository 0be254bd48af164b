import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import type { GroupSummary } from '@/services/api/types';

/** `isFinal` means that no more games can count towards the ranking. */
export function EmptyRanking({ isFinal, children }: { isFinal: boolean; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="trophy-outline"
      title={t(isFinal ? 'rankings.empty.noGamesTitle' : 'rankings.empty.gamesTitle')}
      message={t(isFinal ? 'rankings.empty.noGames' : 'rankings.empty.games')}
    >
      {children}
    </EmptyState>
  );
}

/** Leads to where the group's next game is played: its live board, or else its sessions. */
export function NextGameButton({ group: { id, liveSession } }: { group: GroupSummary }) {
  const { t } = useTranslation();
  return (
    <Button
      variant="secondary"
      label={t(liveSession ? 'sessions.openBoard' : 'rankings.empty.openGroup')}
      onPress={() => router.push(liveSession ? `/session/${liveSession.id}/board` : `/group/${id}`)}
    />
  );
}
