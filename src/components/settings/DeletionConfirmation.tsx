import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorBanner, TextField } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/useAccount';

export function DeletionConfirmation({ userId }: { userId: string }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const deleteAccount = useDeleteAccount();
  const word = t('settings.deletion.confirmationWord');

  return (
    <>
      <ErrorBanner error={deleteAccount.error} />
      <TextField
        label={t('settings.deletion.confirmationLabel', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        variant="danger"
        label={t('settings.deletion.submit')}
        isDisabled={typedText.trim().toUpperCase() !== word}
        isPending={deleteAccount.isPending}
        onPress={() => deleteAccount.mutate(userId)}
      />
    </>
  );
}
