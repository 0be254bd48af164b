import { useTranslation } from 'react-i18next';

import { Banner, Text } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { i18n } from '@/locales';
import type { LeaguePreview, Session } from '@/services/api/types';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const MINUTE_MS = 60_000;

function describeDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('league.setup.minutes', { minutes });
  return minutes === 0
    ? i18n.t('league.setup.hours', { hours })
    : i18n.t('league.setup.hoursAndMinutes', { hours, minutes });
}

interface PreviewSummaryProps {
  session: Session;
  preview: LeaguePreview;
  /** "3 fixtures" or "7 rounds". */
  sizeLabel: string;
}

/** The size and duration of the schedule, and a warning when it outlasts the session. */
export function PreviewSummary({ session, preview, sizeLabel }: PreviewSummaryProps) {
  const { t } = useTranslation();
  const startTime = Math.max(useNow(MINUTE_MS), Date.parse(session.startsAt));
  const isOverrun = startTime + preview.estimatedMinutes * MINUTE_MS > Date.parse(session.endsAt);
  return (
    <>
      <Text role="heading" variant="label" color="textMuted">
        {joinDetails(
          sizeLabel,
          t('results.gameCount', { count: preview.games.length }),
          describeDuration(preview.estimatedMinutes),
        )}
      </Text>
      {isOverrun && (
        <Banner
          icon="clock-alert-outline"
          message={t('league.setup.overrun', { time: formatTime(session.endsAt) })}
        />
      )}
    </>
  );
}
