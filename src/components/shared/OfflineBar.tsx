import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline, useIsServerReachable } from '@/hooks/useIsOnline';

export function OfflineBar() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isServerReachable = useIsServerReachable();
  if (isOnline && isServerReachable) return null;
  return (
    <Banner
      isFullWidth
      icon="wifi-off"
      message={t(isOnline ? 'common.serverUnreachable' : 'common.offline')}
    />
  );
}
