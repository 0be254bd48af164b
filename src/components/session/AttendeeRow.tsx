import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, GradeBadge, ListRow, SwitchRow } from '@/components/ui';
import { useAttendance } from '@/hooks/useAttendance';
import { useUserId } from '@/hooks/useMe';
import type { Attendee } from '@/services/api/types';
import { getPlayerName } from '@/utils/players';
import { isLeaderRole } from '@/utils/roles';

interface AttendeeRowProps {
  sessionId: string;
  attendee: Attendee;
  /** Whether the session is published or live. */
  isOpen: boolean;
  canCheckIn: boolean;
}

export const AttendeeRow = memo(function AttendeeRow({
  sessionId,
  attendee,
  isOpen,
  canCheckIn,
}: AttendeeRowProps) {
  const { t } = useTranslation();
  const name = getPlayerName(attendee, useUserId());
  const { setCheckedIn, isPending } = useAttendance(sessionId);
  const [requestedValue, setRequestedValue] = useState(attendee.checkedIn);

  const rowProps = {
    leading: <GradeBadge grade={attendee.grade} />,
    title: name,
    badge:
      (isLeaderRole(attendee.role) && <Badge label={t('groups.leader')} />) ||
      (attendee.kind === 'guest' && <Badge label={t('common.guest')} />),
  };

  if (!isOpen) return <ListRow {...rowProps} />;
  if (attendee.state === 'left')
    return (
      <ListRow
        {...rowProps}
        trailing={<Badge tone="warning" label={t('sessions.attendees.hasLeft')} />}
      />
    );
  if (!canCheckIn)
    return (
      <ListRow
        {...rowProps}
        trailing={
          attendee.checkedIn && (
            <Badge tone="success" icon="check" label={t('sessions.attendees.checkedIn')} />
          )
        }
      />
    );
  return (
    <SwitchRow
      {...rowProps}
      aria-label={t('sessions.attendees.checkIn', { name })}
      value={isPending ? requestedValue : attendee.checkedIn}
      onChange={(checkedIn) => {
        setRequestedValue(checkedIn);
        void setCheckedIn(attendee.id, checkedIn);
      }}
    />
  );
});
