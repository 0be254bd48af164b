import { useTranslation } from 'react-i18next';

import { ProfileForm, useProfileForm } from '@/components/profile/ProfileForm';
import { BottomSheet, Button, ErrorBanner } from '@/components/ui';
import { useClubMutation } from '@/hooks/useClubMutation';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import type { Player, Profile } from '@/services/api/types';

interface GuestSheetProps {
  groupId: string;
  /** The guest to edit. Without one the sheet creates a guest. */
  guest?: Player;
  onSaved?: (guest: Player) => void;
  onClose: () => void;
}

export function GuestSheet({ groupId, guest, onSaved, onClose }: GuestSheetProps) {
  const { t } = useTranslation();
  const form = useProfileForm(guest);
  const { isDirty } = form.formState;
  const saveGuest = useClubMutation(
    (api, body: Profile) =>
      guest
        ? api.PUT('/groups/{groupId}/guests/{userId}', {
            params: { path: { groupId, userId: guest.id } },
            body,
          })
        : api.POST('/groups/{groupId}/guests', { params: { path: { groupId } }, body }),
    (savedGuest) => {
      onSaved?.(savedGuest);
      onClose();
    },
  );

  async function closeUnlessEditing() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      title={t(guest ? 'groups.guests.edit' : 'sessions.players.newGuest')}
      onClose={closeUnlessEditing}
      footer={
        <>
          <ErrorBanner error={saveGuest.error} />
          <Button
            label={t(guest ? 'common.save' : 'sessions.players.addGuest')}
            isPending={saveGuest.isPending}
            onPress={form.handleSubmit((profile) => saveGuest.mutate(profile))}
          />
        </>
      }
    >
      <ProfileForm isGuest form={form} />
    </BottomSheet>
  );
}
