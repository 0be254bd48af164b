import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconButton, Row, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { showQueuedGameMenu } from '@/hooks/boardMenus/queuedGameMenu';
import { useBoardValue } from '@/hooks/useBoard';
import { useUserId } from '@/hooks/useMe';
import type { Game } from '@/store/board/boardReducer';
import { getTagLabel, isLeader, listUnavailableUserIds } from '@/store/board/boardSelectors';
import { joinDetails } from '@/utils/text';

import { describeFixture } from '../describeGame';
import { PlayerOption } from '../PlayerGrid';
import { TAG_GAP } from '../PlayerTag';

export function QueuedGameCard({
  sessionId,
  game,
  index,
}: {
  sessionId: string;
  game: Game;
  index: number;
}) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { fixture, unavailableNames, isNext, canEdit } =
    useBoardValue(sessionId, (board) => ({
      fixture: describeFixture(board, game),
      unavailableNames: listUnavailableUserIds(board, game)
        .map((id) => getTagLabel(board, id))
        .join(', '),
      isNext: board.queue.nextQueuedGameId === game.id,
      canEdit: isLeader(board),
    })) ?? {};
  const title = t('board.upNext.game', { number: index + 1 });

  function renderSide(userIds: string[]) {
    return (
      <View style={styles.side}>
        {userIds.map((id) => (
          <PlayerOption
            key={id}
            sessionId={sessionId}
            userId={id}
            emphasis={id === userId ? 'own' : undefined}
          />
        ))}
      </View>
    );
  }

  return (
    <Card isPadded={false} role="group" aria-label={title} style={styles.card}>
      <Row style={styles.header}>
        <View style={styles.titles}>
          <Text variant="caption" weight="semibold" numberOfLines={1}>
            {joinDetails(title, fixture)}
          </Text>
          {unavailableNames ? (
            <Text variant="small" weight="regular" color="textSecondary" numberOfLines={1}>
              {t('board.upNext.waitingFor', { names: unavailableNames })}
            </Text>
          ) : null}
        </View>
        {isNext && <Badge tone="success" label={t('board.upNext.next')} />}
        {canEdit && (
          <IconButton
            icon="dots-horizontal"
            color="textSecondary"
            label={t('board.upNext.menu', { number: index + 1 })}
            onPress={() => showQueuedGameMenu(sessionId, game, index)}
          />
        )}
      </Row>
      <Row gap="md">
        {renderSide(game.sideA)}
        <Text variant="small" color="textSecondary">
          {t('board.lineUp.versus')}
        </Text>
        {renderSide(game.sideB)}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 6, paddingBottom: 6 },
  header: { minHeight: sizes.touchTarget, paddingLeft: 6, paddingRight: 2 },
  titles: { flex: 1, paddingVertical: spacing.xs },
  side: { flex: 1, gap: TAG_GAP },
});
