import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, CodeField, ErrorBanner, Screen, ScreenHeader, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useRequestCode, useVerifyCode } from '@/hooks/useSignIn';
import { getErrorMessage } from '@/services/api/errors';
import { showToast } from '@/store/overlays';
import { CODE_LENGTH } from '@/utils/validation';

export default function VerifyScreen() {
  const { t } = useTranslation();
  const { email } = useLocalSearchParams<{ email: string }>();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();

  function changeCode(nextCode: string) {
    if (nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) verifyCode.mutate({ email, code: nextCode });
    else verifyCode.reset();
  }

  function resendCode() {
    requestCode.mutate(email, {
      onSuccess() {
        changeCode('');
        showToast(t('auth.codeResent'));
      },
    });
  }

  return (
    <Screen header={<ScreenHeader title={t('auth.signIn')} />} banner={null}>
      <View style={styles.introduction}>
        <Text role="heading" variant="display">
          {t('auth.verifyTitle')}
        </Text>
        <Text color="textSecondary">{t('auth.verifyMessage', { email })}</Text>
      </View>
      <CodeField
        autoFocus
        label={t('auth.code')}
        value={code}
        error={verifyCode.error ? getErrorMessage(verifyCode.error) : undefined}
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={changeCode}
      />
      <Button
        label={t('auth.signIn')}
        isPending={verifyCode.isPending}
        isDisabled={code.length < CODE_LENGTH}
        onPress={() => verifyCode.mutate({ email, code })}
      />
      <Button
        variant="text"
        label={t('auth.resendCode')}
        isPending={requestCode.isPending}
        onPress={resendCode}
      />
      <ErrorBanner error={requestCode.error} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.md },
});
