import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, type ButtonProps } from '@/components/ui';
import { useAttendance } from '@/hooks/useAttendance';
import { useUserId } from '@/hooks/useMe';
import { useSessionActions } from '@/hooks/useSessionActions';
import type { SessionDetail } from '@/services/api/types';
import { confirmAction } from '@/store/overlays';
import { isLeaderRole } from '@/utils/roles';

export function SessionFooter({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const attendance = useAttendance(session.id);
  const { publishSession, startSession, isPending } = useSessionActions(session);
  const openScreen = (name: 'board' | 'results' | 'edit') => () =>
    router.push(`/session/${session.id}/${name}`);

  async function toggleAttendance() {
    if (!userId) return;
    if (!session.isAttending) return attendance.addAttendee(userId, t('sessions.joined'));
    const isSpotContested = session.attendeeCount >= session.capacity;
    const isConfirmed =
      !isSpotContested ||
      (await confirmAction({
        title: t('sessions.leaveTitle'),
        message: t('sessions.leaveMessage'),
        confirmLabel: t('sessions.leave'),
        isDestructive: true,
      }));
    if (isConfirmed) await attendance.removeAttendee(userId, t('sessions.left'));
  }

  const signUp: ButtonProps = {
    label: t(session.isAttending ? 'sessions.leave' : 'sessions.join'),
    isPending: attendance.isPending,
    onPress: toggleAttendance,
  };

  function getButtons(): { main: ButtonProps; secondary?: ButtonProps } {
    if (session.isCancelled) {
      return {
        main: {
          variant: 'secondary',
          label: t('sessions.otherSessions'),
          onPress: () => router.dismissTo(`/group/${session.groupId}`),
        },
      };
    }
    switch (session.status) {
      case 'draft':
        return {
          main: { label: t('sessions.publish'), isPending, onPress: publishSession },
          secondary: { label: t('sessions.editShort'), onPress: openScreen('edit') },
        };
      case 'published':
        return isLeaderRole(session.role)
          ? {
              main: { icon: 'play', label: t('sessions.start'), isPending, onPress: startSession },
              secondary: signUp,
            }
          : { main: { ...signUp, variant: session.isAttending ? 'secondary' : 'primary' } };
      case 'live':
        return {
          main: { label: t('sessions.openBoard'), onPress: openScreen('board') },
          secondary: { label: t('sessions.results'), onPress: openScreen('results') },
        };
      case 'closed':
        return {
          main: { label: t('sessions.results'), onPress: openScreen('results') },
          secondary: { label: t('sessions.viewBoard'), onPress: openScreen('board') },
        };
    }
  }

  const { main, secondary } = getButtons();
  return (
    <Row>
      {secondary && <Button {...secondary} variant="secondary" style={styles.secondary} />}
      <Button {...main} style={styles.main} />
    </Row>
  );
}

const styles = StyleSheet.create({ main: { flex: 1 }, secondary: { minWidth: 84 } });
