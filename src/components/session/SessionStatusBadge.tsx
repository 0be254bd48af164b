import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import type { Session } from '@/services/api/types';

import { describeCountdown } from './describeSession';

function CountdownBadge({ startsAt }: { startsAt: string }) {
  return <Badge tone="primary" label={describeCountdown(startsAt, useNow(30_000))} />;
}

export function SessionStatusBadge({ session }: { session: Session }) {
  const { t } = useTranslation();
  if (session.isCancelled) return <Badge tone="danger" label={t('sessions.status.cancelled')} />;
  switch (session.status) {
    case 'draft':
      return <Badge tone="warning" label={t('sessions.status.draft')} />;
    case 'published':
      return <CountdownBadge startsAt={session.startsAt} />;
    case 'live':
      return <Badge hasDot tone="success" label={t('sessions.status.live')} />;
    case 'closed':
      return <Badge label={t('sessions.status.closed')} />;
  }
}
