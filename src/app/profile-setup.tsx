import { useTranslation } from 'react-i18next';

import { ProfileForm, useProfileForm } from '@/components/profile/ProfileForm';
import { Button, ErrorBanner, IconButton, Screen, TabHeader, Text } from '@/components/ui';
import { useUpdateProfile } from '@/hooks/useMe';
import { signOut } from '@/store/auth';

export default function ProfileSetupScreen() {
  const { t } = useTranslation();
  const form = useProfileForm();
  const updateProfile = useUpdateProfile();

  return (
    <Screen
      header={
        <TabHeader
          eyebrow={t('auth.profile.eyebrow')}
          title={t('auth.profile.title')}
          actions={
            <IconButton
              isFilled
              icon="logout"
              label={t('auth.profile.switchAccount')}
              onPress={signOut}
            />
          }
        />
      }
      footer={
        <>
          <ErrorBanner error={updateProfile.error} />
          <Button
            label={t('auth.profile.submit')}
            isPending={updateProfile.isPending}
            onPress={form.handleSubmit((profile) => updateProfile.mutate(profile))}
          />
        </>
      }
    >
      <Text color="textSecondary">{t('auth.profile.introduction')}</Text>
      <ProfileForm form={form} />
    </Screen>
  );
}
