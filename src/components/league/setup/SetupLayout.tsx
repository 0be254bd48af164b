import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, Screen, ScreenHeader } from '@/components/ui';
import { useConfirmLeague, type LeagueRequest } from '@/hooks/useLeague';
import type { Session } from '@/services/api/types';
import { joinDetails } from '@/utils/text';

import { LeagueBanner } from '../LeagueBanner';

export interface FormatSetupProps {
  session: Session;
  playerIds: string[];
  playersPerSide: number;
  /** Changes whenever the session would give a different schedule. */
  inputKey: string;
  /** `confirmChange` can veto a change of format. */
  renderFormatControl: (confirmChange?: () => Promise<boolean>) => ReactNode;
}

interface SetupLayoutProps extends Pick<FormatSetupProps, 'session' | 'playerIds'> {
  /** Null until the preview on screen matches the settings. */
  request: LeagueRequest | null;
  isPreviewLoading: boolean;
  children: ReactNode;
}

export function SetupLayout({
  session,
  playerIds,
  request,
  isPreviewLoading,
  children,
}: SetupLayoutProps) {
  const { t } = useTranslation();
  const confirmLeague = useConfirmLeague(session.id);
  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('league.setup.title')}
          subtitle={joinDetails(
            t('sessions.playerCount', { count: playerIds.length }),
            t('sessions.courtCount', { count: session.courts.length }),
          )}
        />
      }
      banner={<LeagueBanner sessionId={session.id} />}
      footer={
        <>
          <ErrorBanner error={confirmLeague.error} />
          <Button
            label={t('league.setup.confirm')}
            isDisabled={!request}
            isPending={isPreviewLoading || confirmLeague.isPending}
            onPress={() => request && confirmLeague.mutate(request)}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
