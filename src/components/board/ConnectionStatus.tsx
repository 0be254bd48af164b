import { useTranslation } from 'react-i18next';

import { Badge, Banner } from '@/components/ui';
import { useBoardStatus, useBoardValue, useUnsentScoreCount } from '@/hooks/useBoard';

export function ConnectionBadge({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const status = useBoardStatus(sessionId);
  const sessionStatus = useBoardValue(sessionId, ({ session }) => session.status);
  if (status === 'offline') return <Badge tone="warning" label={t('board.badges.offline')} />;
  if (!sessionStatus) return null;
  if (status === 'connecting') return <Badge label={t('board.badges.connecting')} />;
  if (sessionStatus === 'live')
    return <Badge hasDot tone="success" label={t('board.badges.live')} />;
  return (
    <Badge
      label={t(sessionStatus === 'closed' ? 'board.badges.closed' : 'board.badges.notStarted')}
    />
  );
}

export function ConnectionBanner({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const status = useBoardStatus(sessionId);
  const count = useUnsentScoreCount(sessionId);
  if (status !== 'offline') return null;
  return (
    <Banner
      isFullWidth
      icon="wifi-off"
      message={count > 0 ? t('board.offline.unsent', { count }) : t('board.offline.banner')}
    />
  );
}
