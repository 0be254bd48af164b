import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GuestSheet } from '@/components/group/GuestSheet';
import {
  Badge,
  Button,
  CardSlice,
  EmptyState,
  goBack,
  GradeBadge,
  IconButton,
  ListCard,
  ListRow,
  Row,
  Screen,
  ScreenHeader,
  ScreenList,
  SearchField,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAttendance } from '@/hooks/useAttendance';
import { useUserId } from '@/hooks/useMe';
import type { GroupDetail, Player, SessionDetail } from '@/services/api/types';
import { confirmAction } from '@/store/overlays';
import { filterPlayersByName, getPlayerName } from '@/utils/players';
import { compareText } from '@/utils/text';

import { describeSignUps } from './describeSession';

interface PlayerRosterProps {
  session: SessionDetail;
  group: GroupDetail;
}

/** Lets a leader add the group's members and guests to a session, and take them off it. */
export function PlayerRoster({ session, group }: PlayerRosterProps) {
  const { t } = useTranslation();
  const { addAttendee } = useAttendance(session.id);
  const [searchText, setSearchText] = useState('');
  const [isCreatingGuest, setIsCreatingGuest] = useState(false);
  const attendeeIds = new Set(
    session.attendees.filter(({ state }) => state !== 'left').map(({ id }) => id),
  );
  // Those who can be added come first. The order is fixed on opening, so a tap moves no row.
  const [initialAttendeeIds] = useState(attendeeIds);
  const players = filterPlayersByName([...group.members, ...group.guests], searchText).sort(
    (first, second) =>
      Number(initialAttendeeIds.has(first.id)) - Number(initialAttendeeIds.has(second.id)) ||
      compareText(getPlayerName(first), getPlayerName(second)),
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('sessions.players.title')}
          subtitle={describeSignUps(session)}
          actions={<Button variant="text" size="small" label={t('common.done')} onPress={goBack} />}
        />
      }
    >
      <ScreenList
        data={players}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <>
            <SearchField
              label={t('groups.members.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
            <ListCard>
              <ListRow
                icon="account-plus-outline"
                title={t('sessions.players.newGuest')}
                subtitle={t('sessions.players.newGuestHint')}
                onPress={() => setIsCreatingGuest(true)}
              />
            </ListCard>
          </>
        }
        renderItem={({ item, index }) => (
          <CardSlice index={index} rowCount={players.length}>
            <RosterRow
              sessionId={session.id}
              player={item}
              isAttending={attendeeIds.has(item.id)}
            />
          </CardSlice>
        )}
        ListEmptyComponent={<EmptyState icon="magnify" message={t('sessions.players.noMatch')} />}
      />
      {isCreatingGuest && (
        <GuestSheet
          groupId={group.id}
          onSaved={(guest) =>
            addAttendee(guest.id, t('sessions.players.added', { name: getPlayerName(guest) }))
          }
          onClose={() => setIsCreatingGuest(false)}
        />
      )}
    </Screen>
  );
}

interface RosterRowProps {
  sessionId: string;
  player: Player;
  isAttending: boolean;
}

function RosterRow({ sessionId, player, isAttending }: RosterRowProps) {
  const { t } = useTranslation();
  const { addAttendee, removeAttendee, isPending } = useAttendance(sessionId);
  const name = getPlayerName(player, useUserId());

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('sessions.players.removeTitle', { name }),
      confirmLabel: t('sessions.players.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removeAttendee(player.id);
  }

  return (
    <ListRow
      leading={<GradeBadge grade={player.grade} />}
      title={name}
      badge={player.kind === 'guest' && <Badge label={t('common.guest')} />}
      trailing={
        isAttending ? (
          <Row style={styles.attending}>
            <Badge tone="success" icon="check" label={t('sessions.status.going')} />
            <IconButton
              icon="close"
              color="textSecondary"
              label={t('sessions.players.removeName', { name })}
              isDisabled={isPending}
              onPress={confirmRemoval}
            />
          </Row>
        ) : (
          <Button
            size="small"
            variant="tinted"
            icon="plus"
            label={t('sessions.players.add')}
            accessibilityLabel={t('sessions.players.addName', { name })}
            isPending={isPending}
            onPress={() => addAttendee(player.id)}
          />
        )
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56 },
  attending: { gap: 0, marginRight: -spacing.md },
});
