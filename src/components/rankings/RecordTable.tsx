import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeBadge, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { MAX_ROW_FONT_SCALE, useCompactLayout } from '@/hooks/useCompactLayout';
import { createStyles } from '@/hooks/useTheme';
import type { Grade, RankingRow } from '@/services/api/types';
import { formatSigned } from '@/utils/numbers';

import { RANK_BADGE_WIDTH, RankBadge } from './RankBadge';

/** Wins, losses, point difference and total. */
const COLUMN_WIDTHS = [28, 30, 46, 52];
const COMPACT_COLUMN_WIDTHS = [24, 26, 42, 48];

function Cells({ values, isHeader }: { values: (string | number)[]; isHeader?: boolean }) {
  const styles = useStyles();
  const { fontScale, isCompact } = useCompactLayout();
  return (
    <View style={styles.cells}>
      {(isCompact ? COMPACT_COLUMN_WIDTHS : COLUMN_WIDTHS).map((width, index) => {
        const isEmphasised = index === 0 || index === COLUMN_WIDTHS.length - 1;
        return (
          <Text
            key={index}
            isTabular
            align="right"
            variant={isHeader ? 'small' : isEmphasised ? 'label' : 'caption'}
            color={isHeader ? 'textSecondary' : isEmphasised ? 'text' : 'textMuted'}
            maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
            style={{ minWidth: width * fontScale }}
          >
            {values[index]}
          </Text>
        );
      })}
    </View>
  );
}

/** Hidden from screen readers, because each row's label names its values. */
export function RecordHeader({ nameTitle, totalTitle }: { nameTitle: string; totalTitle: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const textProps = {
    variant: 'small',
    color: 'textSecondary',
    maxFontSizeMultiplier: MAX_ROW_FONT_SCALE,
  } as const;
  return (
    <View aria-hidden style={[styles.row, styles.header]}>
      <Text {...textProps} align="center" style={styles.rankTitle}>
        {t('rankings.columns.rank')}
      </Text>
      <Text {...textProps} style={styles.name}>
        {nameTitle}
      </Text>
      <Cells
        isHeader
        values={[
          t('rankings.columns.wins'),
          t('rankings.columns.losses'),
          t('rankings.columns.difference'),
          totalTitle,
        ]}
      />
    </View>
  );
}

interface RecordRowProps {
  record: Pick<RankingRow, 'rank' | 'gameCount' | 'wins' | 'losses' | 'pointDifference'>;
  name: string;
  /** Omitted for a team; null for a former member. */
  grade?: Grade | null;
  /** The last column: a rating or league points. */
  total: number;
  /** `total` in words, for screen readers. */
  totalLabel: string;
  /** Text under the row, truncated unless the row is the user's. */
  detail?: string;
  isShared: boolean;
  isOwn: boolean;
}

export function RecordRow({
  record: { rank, gameCount, wins, losses, pointDifference },
  name,
  grade,
  total,
  totalLabel,
  detail,
  isShared,
  isOwn,
}: RecordRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isCompact } = useCompactLayout();
  const difference = formatSigned(pointDifference);
  const label = t('rankings.rowLabel', {
    rank: t(isShared ? 'rankings.sharedRank' : 'rankings.rank', { rank }),
    name,
    wins: t('rankings.wins', { count: wins }),
    losses: t('rankings.losses', { count: losses }),
    difference,
    total: totalLabel,
  });

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      accessibilityHint={detail}
      style={isOwn && styles.own}
    >
      <View style={styles.row}>
        <RankBadge rank={rank} isShared={isShared} hasMedal={gameCount > 0} />
        {grade !== undefined && !isCompact && <GradeBadge grade={grade} />}
        <Text
          variant="label"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_ROW_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
        <Cells values={[wins, losses, difference, total]} />
      </View>
      {detail ? (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={isOwn ? undefined : 3}
          style={styles.detail}
        >
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const ROW_PADDING = 10;
const ROW_GAP = 6;

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: ROW_GAP,
    paddingVertical: spacing.xs,
    paddingLeft: ROW_PADDING,
    paddingRight: spacing.md,
  },
  header: { minHeight: 36 },
  own: { backgroundColor: colors.highlight },
  rankTitle: { width: RANK_BADGE_WIDTH },
  name: { flex: 1 },
  cells: { flexDirection: 'row', alignItems: 'baseline', marginLeft: -ROW_GAP },
  detail: {
    marginTop: -spacing.sm,
    paddingBottom: ROW_PADDING,
    paddingLeft: ROW_PADDING + RANK_BADGE_WIDTH + ROW_GAP,
    paddingRight: spacing.md,
  },
}));
