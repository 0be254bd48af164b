import { i18n } from '@/locales';
import type { Schemas } from '@/services/api/types';

const MINUTE_MS = 60_000;

function describeWait(estimatedStartAt: string | null, now: number) {
  if (estimatedStartAt === null) return i18n.t('groups.live.waitUnknown');
  const minutes = Math.round((Date.parse(estimatedStartAt) - now) / MINUTE_MS);
  return minutes < 1 ? i18n.t('groups.live.anyMoment') : i18n.t('groups.live.wait', { minutes });
}

/** Returns the headline and the line below it. */
export function describePlayerStatus(
  status: Schemas['PlayerStatus'] | null,
  now: number,
): [string, string] {
  const { t } = i18n;
  if (!status || status.state === 'left')
    return [t('groups.live.watching'), t('groups.live.watchingHint')];
  if (!status.checkedIn) return [t('groups.live.notCheckedIn'), t('groups.live.notCheckedInHint')];
  if (status.court !== null)
    return [t('groups.live.goToCourt', { court: status.court }), t('groups.live.yourTurn')];
  if (status.queuePosition === null)
    return [t('groups.live.resting'), t('groups.live.restingHint')];
  const position = status.queuePosition;
  return [
    position === 1 ? t('groups.live.next') : t('groups.live.position', { position }),
    describeWait(status.estimatedStartAt, now),
  ];
}
