import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DragArea } from '@/components/drag/DragArea';
import { DragScrollView } from '@/components/drag/DragScrollView';
import { createRoster } from '@/components/results/roster';
import { Banner, Button, ListCard, QueryState, Stepper } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { confirmDiscard, useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useLeaguePreview } from '@/hooks/useLeague';
import type { LeaguePreview, Session } from '@/services/api/types';

import { FixtureHeading } from '../FixtureRows';
import { groupFixtures, listPreviewGames } from '../fixtures';
import { PreviewSummary } from './PreviewSummary';
import { SetupLayout, type FormatSetupProps } from './SetupLayout';
import { TeamEditor } from './TeamEditor';

const MIN_TEAM_COUNT = 2;
const MAX_TEAM_COUNT = 8;
/** Teams of four in doubles, and of two in singles. */
const DEFAULT_SIDES_PER_TEAM = 2;

/** A swap changes line-ups only, so the fixtures of the drafted teams stay valid. */
function FixturePreview({ session, preview }: { session: Session; preview: LeaguePreview }) {
  const { t } = useTranslation();
  const fixtures = groupFixtures(listPreviewGames(preview));
  const getTeamName = (teamId: string | null) =>
    t('league.teamName', { number: Number(teamId) + 1 });
  return (
    <>
      <PreviewSummary
        session={session}
        preview={preview}
        sizeLabel={t('league.fixtureCount', { count: fixtures.length })}
      />
      <ListCard>
        {fixtures.map(({ key, round, teamA, teamB, games }) => (
          <FixtureHeading
            key={key}
            round={round}
            teamNames={{ teamA: getTeamName(teamA), teamB: getTeamName(teamB) }}
            detail={t('results.gameCount', { count: games.length })}
          />
        ))}
      </ListCard>
    </>
  );
}

export function TeamSetup({
  session,
  playerIds,
  playersPerSide,
  inputKey,
  renderFormatControl,
}: FormatSetupProps) {
  const { t } = useTranslation();
  const sideCount = Math.floor(playerIds.length / playersPerSide);
  const maxTeamCount = Math.min(sideCount, MAX_TEAM_COUNT);
  const [chosenTeamCount, setChosenTeamCount] = useState(
    Math.max(Math.floor(sideCount / DEFAULT_SIDES_PER_TEAM), MIN_TEAM_COUNT),
  );
  const teamCount = Math.min(chosenTeamCount, maxTeamCount);
  // By team count, so that trying another count loses no swap.
  const [adjustments, setAdjustments] = useState<Record<number, string[][] | undefined>>({});
  const previewQuery = useLeaguePreview(session.id, inputKey, { format: 'teamLeague', teamCount });
  const preview = previewQuery.data;
  const roster = useMemo(() => createRoster(preview?.players ?? []), [preview]);

  const adjustment = adjustments[teamCount];
  const isAdjusted = adjustment?.flat().sort().join() === playerIds.join();
  const teams = isAdjusted ? adjustment : preview?.teams.map(({ memberIds }) => memberIds);
  const isCurrent = preview && teams && !previewQuery.isPlaceholderData;
  const setTeams = (nextTeams?: string[][]) =>
    setAdjustments({ ...adjustments, [teamCount]: nextTeams });
  useDiscardGuard(isAdjusted);

  return (
    <SetupLayout
      session={session}
      playerIds={playerIds}
      request={isCurrent ? { format: 'teamLeague', teams } : null}
      isPreviewLoading={!isCurrent && !previewQuery.error}
    >
      <DragArea>
        <DragScrollView contentContainerStyle={styles.content}>
          {renderFormatControl(isAdjusted ? confirmDiscard : undefined)}
          <Stepper
            label={t('league.setup.teams')}
            hint={t('league.setup.swapHint')}
            value={teamCount}
            min={MIN_TEAM_COUNT}
            max={maxTeamCount}
            onChange={setChosenTeamCount}
          />
          {adjustment && !isAdjusted && (
            <Banner icon="account-sync-outline" message={t('league.setup.redrafted')} />
          )}
          <QueryState query={previewQuery}>
            {(data) => (
              <>
                <TeamEditor
                  teams={teams ?? []}
                  roster={roster}
                  isDisabled={!isCurrent}
                  onChange={setTeams}
                />
                {isAdjusted && (
                  <Button
                    variant="text"
                    size="small"
                    icon="restore"
                    label={t('league.setup.resetTeams')}
                    onPress={() => setTeams(undefined)}
                  />
                )}
                <FixturePreview session={session} preview={data} />
              </>
            )}
          </QueryState>
        </DragScrollView>
      </DragArea>
    </SetupLayout>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    flexGrow: 1,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
});
