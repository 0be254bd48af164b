import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createRoster } from '@/components/results/roster';
import { Banner, QueryState, ScreenList, Stepper } from '@/components/ui';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useLeaguePreview } from '@/hooks/useLeague';
import type { LeaguePreview } from '@/services/api/types';
import { getPlayerIds } from '@/store/board/boardSelectors';

import { FixtureGameRow, FixtureHeading, FixtureSlice } from '../FixtureRows';
import { flattenFixtures, groupFixtures, listPreviewGames } from '../fixtures';
import { PreviewSummary } from './PreviewSummary';
import { SetupLayout, type FormatSetupProps } from './SetupLayout';

const MAX_ROUND_COUNT = 40;
/** A large schedule takes seconds to generate, so a run of taps requests only the last count. */
const PREVIEW_DELAY_MS = 300;

function GameCountNote({ preview: { players, games } }: { preview: LeaguePreview }) {
  const { t } = useTranslation();
  const gameCounts = new Map(players.map(({ id }) => [id, 0]));
  for (const id of games.flatMap(getPlayerIds)) gameCounts.set(id, (gameCounts.get(id) ?? 0) + 1);
  const counts = [...gameCounts.values()];
  const min = Math.min(...counts);
  const max = Math.max(...counts);

  if (min === 0) {
    const count = counts.filter((gameCount) => gameCount === 0).length;
    return <Banner icon="alert-outline" message={t('league.setup.tooFewRounds', { count })} />;
  }
  return (
    <Banner
      tone="primary"
      icon="scale-balance"
      message={
        min === max
          ? t('league.setup.gamesEach', { count: min })
          : t('league.setup.gamesEachRange', { min, max })
      }
    />
  );
}

export function IndividualSetup({
  session,
  playerIds,
  inputKey,
  renderFormatControl,
}: FormatSetupProps) {
  const { t } = useTranslation();
  const [chosenRoundCount, setChosenRoundCount] = useState<number>();
  const requestedRoundCount = useDebouncedValue(chosenRoundCount, PREVIEW_DELAY_MS);
  const previewQuery = useLeaguePreview(session.id, inputKey, {
    format: 'individualLeague',
    roundCount: requestedRoundCount,
  });
  const preview = previewQuery.data;
  const roundCount = chosenRoundCount ?? preview?.roundCount;
  const isCurrent =
    preview && !previewQuery.isPlaceholderData && requestedRoundCount === chosenRoundCount;
  const roster = useMemo(() => createRoster(preview?.players ?? []), [preview]);
  const items = useMemo(
    () => (preview ? flattenFixtures(groupFixtures(listPreviewGames(preview))) : []),
    [preview],
  );

  return (
    <SetupLayout
      session={session}
      playerIds={playerIds}
      request={isCurrent ? { format: 'individualLeague', roundCount: preview.roundCount } : null}
      isPreviewLoading={!isCurrent && !previewQuery.error}
    >
      <ScreenList
        data={items}
        renderItem={({ item }) => (
          <FixtureSlice item={item}>
            {item.game ? (
              <FixtureGameRow game={item.game} roster={roster} />
            ) : (
              <FixtureHeading
                round={item.fixture.round}
                detail={t('results.gameCount', { count: item.fixture.games.length })}
              />
            )}
          </FixtureSlice>
        )}
        ListHeaderComponent={
          <>
            {renderFormatControl()}
            {roundCount !== undefined && (
              <Stepper
                label={t('league.setup.rounds')}
                hint={t(`league.setup.roundsHint.${session.gameType}`)}
                value={roundCount}
                min={1}
                max={MAX_ROUND_COUNT}
                onChange={setChosenRoundCount}
              />
            )}
            {preview && (
              <>
                <GameCountNote preview={preview} />
                <PreviewSummary
                  session={session}
                  preview={preview}
                  sizeLabel={t('league.roundCount', { count: preview.roundCount })}
                />
              </>
            )}
          </>
        }
        ListEmptyComponent={<QueryState query={previewQuery}>{() => null}</QueryState>}
      />
    </SetupLayout>
  );
}
