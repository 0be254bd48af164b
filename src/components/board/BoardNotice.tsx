import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, IconButton, type IconName } from '@/components/ui';
import { updateBoardSettings } from '@/hooks/boardMenus/boardMenu';
import { useBoardValue } from '@/hooks/useBoard';
import type { Board } from '@/store/board/boardReducer';
import {
  countCheckedIn,
  getPlayersPerSide,
  isLeader,
  listFreeCourts,
} from '@/store/board/boardSelectors';

/** Each notice that leads to another screen of the session. */
const LINKED_NOTICES = {
  closed: { icon: 'flag-checkered', path: '/results' },
  notStarted: { icon: 'clock-outline', path: '' },
  checkIn: { icon: 'account-check-outline', path: '' },
  leagueSetup: { icon: 'tournament', path: '/league' },
} satisfies Record<string, { icon: IconName; path: string }>;

function selectNotice(board: Board): keyof typeof LINKED_NOTICES | 'mix' | null {
  const { status, format, leagueRoundCount, isAutoFillEnabled } = board.session;
  if (status === 'closed') return 'closed';
  if (status !== 'live') return 'notStarted';
  if (!isLeader(board)) return null;
  const hasGames = Object.keys(board.games).length > 0;
  if (!hasGames && countCheckedIn(board) < 2 * getPlayersPerSide(board)) return 'checkIn';
  if (format !== 'single' && leagueRoundCount === null) return 'leagueSetup';
  const isFillImminent = isAutoFillEnabled || listFreeCourts(board).length > 0;
  return board.queue.isRepeatExpected && isFillImminent ? 'mix' : null;
}

/** At most one line above the courts, with the next step. */
export function BoardNotice({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const notice = useBoardValue(sessionId, selectNotice);
  const [isMixDismissed, setIsMixDismissed] = useState(false);
  if (!notice || (notice === 'mix' && isMixDismissed)) return null;

  const message = t(`board.notices.${notice}.message`);
  const label = t(`board.notices.${notice}.action`);
  if (notice !== 'mix') {
    const { icon, path } = LINKED_NOTICES[notice];
    return (
      <Banner
        tone="primary"
        icon={icon}
        message={message}
        action={
          <Button
            size="small"
            label={label}
            onPress={() => router.navigate(`/session/${sessionId}${path}`)}
          />
        }
      />
    );
  }
  return (
    <Banner
      tone="primary"
      icon="shuffle-variant"
      message={message}
      action={
        <>
          <Button
            size="small"
            label={label}
            onPress={() =>
              updateBoardSettings(
                sessionId,
                { selectionMode: 'minimizeRepeats' },
                t('board.menu.mixOn'),
              )
            }
          />
          <IconButton
            icon="close"
            color="onPrimaryTint"
            label={t('board.notices.mix.dismiss')}
            onPress={() => setIsMixDismissed(true)}
          />
        </>
      }
    />
  );
}
