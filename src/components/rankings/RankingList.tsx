import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSlice, QueryState, ScreenList, Text } from '@/components/ui';
import { hasUsableData, type ScreenQuery } from '@/components/ui/QueryState';
import { useCompactLayout } from '@/hooks/useCompactLayout';
import { useUserId } from '@/hooks/useMe';
import type { RankingRow } from '@/services/api/types';
import { getPlayerName } from '@/utils/players';
import { createTagLabels, splitTagLabel } from '@/utils/tagLabels';

import { isRankShared, type RankingScope } from './describeRanking';
import { RankingSkeleton } from './RankingSkeleton';
import { RecordHeader, RecordRow } from './RecordTable';

const NO_ROWS: RankingRow[] = [];

interface RankingListProps {
  query: ScreenQuery<RankingRow[]>;
  scope: RankingScope;
  /** Shown above the table in every state; `rows` is empty until the query has data. */
  renderHeader: (rows: RankingRow[]) => ReactNode;
  emptyState: ReactNode;
  footer?: ReactNode;
}

/** The virtualised table of players, with its loading, error and empty states. */
export function RankingList({ query, scope, renderHeader, emptyState, footer }: RankingListProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { isCompact } = useCompactLayout();
  const rows = hasUsableData(query) ? query.data : NO_ROWS;
  const labels = useMemo(() => createTagLabels(rows.map(({ player }) => player)), [rows]);

  function getRowName({ player }: RankingRow): string {
    const label = labels[player.id] ?? '';
    const fullName = `${getPlayerName(player)} ${splitTagLabel(label).suffix}`.trim();
    return getPlayerName({ id: player.id, displayName: isCompact ? label : fullName }, userId);
  }

  function renderRow({ item: row, index }: { item: RankingRow; index: number }) {
    const rating = Math.round(row.rating);
    const rowCount = rows.length + 1;
    return (
      <>
        {index === 0 && (
          <CardSlice index={0} rowCount={rowCount}>
            <RecordHeader
              nameTitle={t('rankings.columns.player')}
              totalTitle={t('rankings.columns.rating')}
            />
          </CardSlice>
        )}
        <CardSlice index={index + 1} rowCount={rowCount}>
          <RecordRow
            record={row}
            name={getRowName(row)}
            grade={row.player.grade}
            total={rating}
            totalLabel={t('rankings.rating', { rating })}
            isShared={isRankShared(rows, index)}
            isOwn={row.player.id === userId}
          />
        </CardSlice>
      </>
    );
  }

  return (
    <ScreenList
      data={rows}
      keyExtractor={({ player }) => player.id}
      renderItem={renderRow}
      onRefresh={async () => query.refetch()}
      ListHeaderComponent={<>{renderHeader(rows)}</>}
      ListEmptyComponent={
        <QueryState query={query} skeleton={<RankingSkeleton />}>
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={
        rows.length > 0 ? (
          <>
            <Text variant="caption" color="textSecondary" align="center">
              {t(`rankings.notes.${scope}`)}
            </Text>
            {footer}
          </>
        ) : null
      }
    />
  );
}
