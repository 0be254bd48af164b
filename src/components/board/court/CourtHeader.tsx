import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Pressable, Row, Text } from '@/components/ui';
import type { TextProps } from '@/components/ui/Text';
import { radii, sizes, spacing } from '@/constants/theme';
import { showCourtMenu } from '@/hooks/boardMenus/courtMenu';
import { useBoardValue, useServerNow } from '@/hooks/useBoard';
import { useBoardAccess } from '@/hooks/useBoardAccess';
import { useTheme } from '@/hooks/useTheme';
import type { Game } from '@/store/board/boardReducer';

import { describeFixture } from '../describeGame';
import { GameTimer } from '../GameTimer';
import { MAX_TAG_FONT_SCALE } from '../PlayerTag';
import { useAutoFillBlocker } from './AutoFillButton';

const HEADER_HEIGHT = 28;
const noteProps = {
  variant: 'small',
  weight: 'regular',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_TAG_FONT_SCALE,
} satisfies TextProps;

function CourtPill({ label, tone }: { label: string; tone: 'success' | 'primary' }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.pill,
        { backgroundColor: tone === 'success' ? colors.successFill : colors.courtButton },
      ]}
    >
      <Text
        variant="small"
        color={tone === 'success' ? 'success' : 'onCourtButton'}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
    </View>
  );
}

function RefillCountdown({ sessionId, dueAt }: { sessionId: string; dueAt: string }) {
  const { t } = useTranslation();
  const seconds = Math.ceil((Date.parse(dueAt) - useServerNow(sessionId, 1000)) / 1000);
  return seconds > 0 ? t('board.autoFill.countdown', { seconds }) : t('board.autoFill.starting');
}

function FreeCourtNote({
  sessionId,
  court,
  isEmpty,
}: {
  sessionId: string;
  court: number;
  isEmpty: boolean;
}) {
  const { canManage, isConnected } = useBoardAccess(sessionId);
  const blocker = useAutoFillBlocker(sessionId, court);
  const dueAt = useBoardValue(sessionId, ({ session }) => session.autoFillDueAt);
  return (
    <Text {...noteProps} color="textSecondary" align="right" style={styles.note}>
      {dueAt && isEmpty && isConnected ? (
        <RefillCountdown sessionId={sessionId} dueAt={dueAt} />
      ) : (
        canManage && blocker
      )}
    </Text>
  );
}

interface CourtHeaderProps {
  sessionId: string;
  court: number;
  game: Game | undefined;
  isOwnGame: boolean;
}

export function CourtHeader({ sessionId, court, game, isOwnGame }: CourtHeaderProps) {
  const { t } = useTranslation();
  const { isLive, canManage } = useBoardAccess(sessionId);
  const fixture = useBoardValue(sessionId, (board) => game && describeFixture(board, game));
  const startedAt = game?.status === 'onCourt' ? game.startedAt : null;

  return (
    <Row style={styles.header}>
      <Text
        variant="caption"
        weight="semibold"
        color={startedAt ? 'onCourt' : 'text'}
        maxFontSizeMultiplier={MAX_TAG_FONT_SCALE}
      >
        {t('board.court', { court })}
      </Text>
      {!game && isLive && <CourtPill tone="success" label={t('board.free')} />}
      {isOwnGame && !fixture && <CourtPill tone="primary" label={t('board.tapToScore')} />}
      {startedAt ? (
        <>
          <Text {...noteProps} color="onCourtSecondary" style={styles.note}>
            {fixture}
          </Text>
          <Row gap="xs">
            <Icon name="timer-outline" size={14} color="onCourtSecondary" />
            <GameTimer
              sessionId={sessionId}
              startedAt={startedAt}
              {...noteProps}
              variant="caption"
              color="onCourtSecondary"
            />
          </Row>
        </>
      ) : (
        <FreeCourtNote sessionId={sessionId} court={court} isEmpty={!game} />
      )}
      {canManage && (
        <Pressable
          aria-label={t('board.courtMenu.label', { court })}
          hitSlop={(sizes.touchTarget - HEADER_HEIGHT) / 2}
          onPress={() => showCourtMenu(sessionId, court)}
          style={styles.menuButton}
        >
          <Icon name="dots-horizontal" color={startedAt ? 'onCourtSecondary' : 'textSecondary'} />
        </Pressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { height: HEADER_HEIGHT, paddingHorizontal: 6 },
  pill: { paddingHorizontal: spacing.sm, paddingVertical: 1, borderRadius: radii.pill },
  note: { flex: 1 },
  menuButton: {
    width: HEADER_HEIGHT,
    height: HEADER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -spacing.xs,
  },
});
