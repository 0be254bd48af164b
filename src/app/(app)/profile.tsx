import { useTranslation } from 'react-i18next';

import { ProfileForm, useProfileForm } from '@/components/profile/ProfileForm';
import {
  Button,
  ErrorBanner,
  goBack,
  QueryState,
  Screen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useMe, useUpdateProfile } from '@/hooks/useMe';
import type { User } from '@/services/api/types';
import { showToast } from '@/store/overlays';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const me = useMe();
  if (me.data) return <ProfileEditor user={me.data} />;
  return (
    <Screen header={<ScreenHeader title={t('settings.profile.edit')} />}>
      <QueryState query={me}>{() => null}</QueryState>
    </Screen>
  );
}

function ProfileEditor({ user }: { user: User }) {
  const { t } = useTranslation();
  const form = useProfileForm(user);
  const updateProfile = useUpdateProfile();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);

  function leaveAfterSave() {
    showToast(t('settings.profile.saved'));
    allowLeaving();
    goBack();
  }

  return (
    <Screen
      header={<ScreenHeader title={t('settings.profile.edit')} />}
      footer={
        <>
          <ErrorBanner error={updateProfile.error} />
          <Button
            label={t('common.save')}
            isPending={updateProfile.isPending}
            onPress={form.handleSubmit((profile) =>
              updateProfile.mutate(profile, { onSuccess: leaveAfterSave }),
            )}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('settings.profile.introduction')}</Text>
      <ProfileForm form={form} />
    </Screen>
  );
}
