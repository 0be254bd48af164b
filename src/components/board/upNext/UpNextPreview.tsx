import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { listQueuedGames } from '@/store/board/boardSelectors';

import { QueuedGameCard } from './QueuedGameCard';

const PREVIEW_GAME_COUNT = 2;

export function UpNextPreview({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const games = useBoardValue(sessionId, listQueuedGames) ?? [];
  if (games.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('board.upNext.title')}
        action={{
          label: t('board.upNext.seeAll', { count: games.length }),
          onPress: () => router.push(`/session/${sessionId}/up-next`),
        }}
      />
      {games.slice(0, PREVIEW_GAME_COUNT).map((game, index) => (
        <QueuedGameCard key={game.id} sessionId={sessionId} game={game} index={index} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, paddingTop: spacing.sm } });
