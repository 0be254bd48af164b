import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useBoardStatus } from '@/hooks/useBoard';

/** The offline bar of the league screens, whose data comes from the board's socket. */
export function LeagueBanner({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  if (useBoardStatus(sessionId) !== 'offline') return null;
  return <Banner isFullWidth icon="wifi-off" message={t('common.offline')} />;
}
