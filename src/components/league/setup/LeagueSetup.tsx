import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  goBack,
  Screen,
  ScreenHeader,
  SegmentedControl,
} from '@/components/ui';
import type { Board } from '@/store/board/boardReducer';
import { getPlayersPerSide, isLeader } from '@/store/board/boardSelectors';

import { IndividualSetup } from './IndividualSetup';
import { TeamSetup } from './TeamSetup';

const FORMATS = ['teamLeague', 'individualLeague'] as const;

/** Every attendee who has not left, checked in or not. */
function listLeaguePlayerIds({ attendances }: Board): string[] {
  return Object.values(attendances)
    .filter(({ state }) => state !== 'left')
    .map(({ userId }) => userId)
    .sort();
}

function hasGames(board: Board): boolean {
  return Object.keys(board.games).length > 0;
}

function getUnavailableReason(board: Board, playerCount: number) {
  const { status, format } = board.session;
  if (status === 'closed') return 'closed';
  if (status === 'draft') return 'draft';
  if (format === 'single' && (hasGames(board) || !isLeader(board))) return 'singleGames';
  if (!isLeader(board)) return 'waiting';
  return playerCount < 2 * getPlayersPerSide(board) ? 'tooFewPlayers' : null;
}

/** The setup form for a leader, or the reason why there is nothing to set up. */
export function LeagueSetup({ board }: { board: Board }) {
  const { t } = useTranslation();
  const { session } = board;
  const sessionFormat = session.format === 'single' ? 'teamLeague' : session.format;
  const [chosenFormat, setChosenFormat] = useState(sessionFormat);
  const playerIds = listLeaguePlayerIds(board);
  const playersPerSide = getPlayersPerSide(board);
  const reason = getUnavailableReason(board, playerIds.length);

  if (reason) {
    return (
      <Screen header={<ScreenHeader title={t('league.title')} subtitle={board.groupName} />}>
        <EmptyState
          icon={reason === 'tooFewPlayers' ? 'account-group-outline' : 'tournament'}
          title={t(`league.unavailable.${reason}.title`)}
          message={t(`league.unavailable.${reason}.message`, {
            minCount: 2 * playersPerSide,
            playerCount: playerIds.length,
          })}
        >
          {reason === 'tooFewPlayers' ? (
            <Button
              icon="account-plus-outline"
              label={t('sessions.players.manage')}
              onPress={() => router.push(`/session/${session.id}/add-players`)}
            />
          ) : (
            <Button variant="secondary" label={t('league.unavailable.back')} onPress={goBack} />
          )}
        </EmptyState>
      </Screen>
    );
  }

  const isFormatLocked = hasGames(board);
  const format = isFormatLocked ? sessionFormat : chosenFormat;
  const FormatSetup = format === 'teamLeague' ? TeamSetup : IndividualSetup;
  return (
    <FormatSetup
      session={session}
      playerIds={playerIds}
      playersPerSide={playersPerSide}
      inputKey={[session.gameType, session.courts.length, ...playerIds].join()}
      renderFormatControl={(confirmChange) =>
        !isFormatLocked && (
          <SegmentedControl
            label={t('league.setup.format')}
            options={FORMATS.map((value) => ({ value, label: t(`sessions.formats.${value}`) }))}
            value={format}
            onChange={async (value) => {
              if (value !== format && (!confirmChange || (await confirmChange())))
                setChosenFormat(value);
            }}
          />
        )
      }
    />
  );
}
