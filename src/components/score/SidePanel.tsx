import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { GradeBadge, Icon, Pressable, Pulse, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { createStyles } from '@/hooks/useTheme';
import { getTagLabel } from '@/store/board/boardSelectors';
import { MAX_SCORE, type Side } from '@/utils/scoring';

function PlayerName({ sessionId, userId }: { sessionId: string; userId: string }) {
  const styles = useStyles();
  const { label, grade = null } =
    useBoardValue(sessionId, (board) => ({
      label: getTagLabel(board, userId),
      grade: board.players[userId]?.grade,
    })) ?? {};
  return (
    <Row style={styles.shrinking}>
      <View style={styles.gradeOutline}>
        <GradeBadge grade={grade} />
      </View>
      <Text
        variant="heading"
        color="onCourt"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.shrinking}
      >
        {label}
      </Text>
    </Row>
  );
}

interface SidePanelProps {
  sessionId: string;
  side: Side;
  userIds: string[];
  /** The side's players as one phrase, for accessible names. */
  names: string;
  points: number;
  /** Without it the panel has no buttons. */
  onChange?: (pointCount: 1 | -1) => void;
  note: ReactNode;
}

export function SidePanel({
  sessionId,
  side,
  userIds,
  names,
  points,
  onChange,
  note,
}: SidePanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [fontSize, setFontSize] = useState(96);

  function changePoints(pointCount: 1 | -1) {
    onChange?.(pointCount);
    AccessibilityInfo.announceForAccessibility(
      t('score.points', { names, points: points + pointCount }),
    );
  }

  return (
    <View
      style={[styles.panel, side === 'A' ? styles.sideA : styles.sideB]}
      onLayout={({ nativeEvent: { layout } }) =>
        setFontSize(Math.min(layout.height * 0.42, layout.width * 0.27))
      }
    >
      <Row gap="lg" style={styles.names}>
        {userIds.map((userId) => (
          <PlayerName key={userId} sessionId={sessionId} userId={userId} />
        ))}
      </Row>
      <Row gap="xs">
        {onChange && (
          <Pressable
            aria-label={t('score.removePoint', { names })}
            disabled={points === 0}
            hitSlop={spacing.md}
            onPress={() => changePoints(-1)}
            style={[styles.button, styles.minus, points === 0 && styles.disabled]}
          >
            <Icon name="minus" size={30} color="onCourt" />
          </Pressable>
        )}
        <Pulse value={points} peakScale={1.1} style={styles.points}>
          <Text
            isTabular
            role="status"
            aria-label={t('score.points', { names, points })}
            weight="extrabold"
            color="onCourt"
            align="center"
            allowFontScaling={false}
            style={{ fontSize, lineHeight: fontSize * 1.15, letterSpacing: -fontSize * 0.04 }}
          >
            {points}
          </Text>
        </Pulse>
        {onChange && (
          <Pressable
            aria-label={t('score.addPoint', { names })}
            disabled={points === MAX_SCORE}
            hitSlop={spacing.xl}
            onPress={() => changePoints(1)}
            style={[styles.button, styles.plus]}
          >
            <Icon name="plus" size={34} color="onCourtButton" />
          </Pressable>
        )}
      </Row>
      <Row style={styles.note}>{note}</Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.banner,
  },
  sideA: { backgroundColor: colors.court },
  sideB: { backgroundColor: colors.courtAlternate },
  names: { justifyContent: 'center', minHeight: 28 },
  shrinking: { flexShrink: 1 },
  gradeOutline: { borderRadius: 7, borderWidth: 1, borderColor: colors.courtLine },
  points: { flex: 1 },
  button: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  minus: { backgroundColor: colors.courtOverlayLight },
  plus: { backgroundColor: colors.courtButton },
  disabled: { opacity: 0.4 },
  note: { justifyContent: 'center', minHeight: 28 },
}));
