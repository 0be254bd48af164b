import { router, useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, IconButton, Pressable, ScreenHeader, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { showBoardMenu } from '@/hooks/boardMenus/boardMenu';
import { showTagMenu } from '@/hooks/boardMenus/tagMenu';
import { useBackButton } from '@/hooks/useBackButton';
import { useBoardStatus, useBoardValue } from '@/hooks/useBoard';
import { useScreenReaderMessage } from '@/hooks/useScreenReaderMessage';
import { createStyles } from '@/hooks/useTheme';
import { countCheckedIn, getTagLabel } from '@/store/board/boardSelectors';
import { releaseTag, useHeldTag } from '@/store/board/heldTag';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { ConnectionBadge } from './ConnectionStatus';

/** Covers the header while a tag is held, so that nothing on the board shifts. */
function HeldTagBar({ sessionId, userId }: { sessionId: string; userId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDragging = useHeldTag((held) => held.isDragging);
  const name = useBoardValue(sessionId, (board) => getTagLabel(board, userId)) ?? '';
  const message = t(isDragging ? 'board.held.drop' : 'board.held.tap', { name });

  useScreenReaderMessage(message);
  useBackButton(releaseTag, useIsFocused());

  function openTagMenu() {
    releaseTag();
    showTagMenu(sessionId, userId);
  }

  return (
    <View
      style={[
        styles.heldBar,
        {
          top: insets.top,
          paddingLeft: insets.left + spacing.lg,
          paddingRight: insets.right + spacing.xs,
        },
      ]}
    >
      <Text
        variant="label"
        color="onCourt"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.heldMessage}
      >
        {message}
      </Text>
      <Pressable onPress={releaseTag} style={styles.cancelButton}>
        <Text weight="extrabold" color="onCourt" maxFontSizeMultiplier={1.3}>
          {t('common.cancel')}
        </Text>
      </Pressable>
      <IconButton
        icon="dots-vertical"
        color="onCourt"
        label={t('board.tagMenu.label', { name })}
        onPress={openTagMenu}
      />
    </View>
  );
}

export function BoardHeader({
  sessionId,
  hasShortcuts,
}: {
  sessionId: string;
  hasShortcuts: boolean;
}) {
  const { t } = useTranslation();
  const isOffline = useBoardStatus(sessionId) === 'offline';
  const heldUserId = useHeldTag((held) => held.userId);
  const {
    title = '',
    subtitle,
    hasLeague,
  } = useBoardValue(sessionId, (board) => ({
    title: board.groupName,
    hasLeague: board.session.leagueRoundCount !== null,
    subtitle: isOffline
      ? t('board.offline.lastUpdated', { time: formatTime(board.confirmedAt) })
      : joinDetails(
          t('board.courtCount', { count: board.session.courts.length }),
          t('board.checkedInCount', { count: countCheckedIn(board) }),
          t('board.target', { target: board.session.targetPoints }),
        ),
  })) ?? {};

  return (
    <View>
      <View aria-hidden={heldUserId !== null}>
        <ScreenHeader
          title={title}
          subtitle={subtitle}
          actions={
            <>
              <ConnectionBadge sessionId={sessionId} />
              {hasShortcuts && (
                <>
                  <Button
                    variant="text"
                    size="small"
                    icon="monitor"
                    label={t('board.menu.wall')}
                    onPress={() => router.push(`/session/${sessionId}/wall`)}
                  />
                  <Button
                    variant="text"
                    size="small"
                    icon="trophy-outline"
                    label={t(hasLeague ? 'board.menu.league' : 'board.menu.results')}
                    onPress={() =>
                      router.push(`/session/${sessionId}/${hasLeague ? 'league' : 'results'}`)
                    }
                  />
                </>
              )}
              <IconButton
                icon="dots-vertical"
                label={t('common.moreOptions')}
                onPress={() => showBoardMenu(sessionId)}
              />
            </>
          }
        />
      </View>
      {heldUserId !== null && <HeldTagBar sessionId={sessionId} userId={heldUserId} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heldBar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.hero,
  },
  heldMessage: { flex: 1 },
  cancelButton: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
}));
