import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { Button, ErrorBanner, FormTextField } from '@/components/ui';
import { useRequestCode } from '@/hooks/useSignIn';
import { i18n } from '@/locales';
import { getErrorCode, isConnectionError } from '@/services/api/errors';

/** Catches typing mistakes. The server applies the full rule. */
const EMAIL_PATTERN = /^[^@]+@[^@]+\.[a-z]{2,}$/;

const emailFormSchema = v.object({
  email: v.pipe(
    v.string(),
    v.transform((email) => email.replace(/\s/g, '').toLowerCase()),
    v.regex(EMAIL_PATTERN, i18n.t('auth.emailInvalid')),
  ),
});

export function EmailForm() {
  const { t } = useTranslation();
  const requestCode = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: valibotResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  const openCodeEntry = (email: string) => router.push({ pathname: '/verify', params: { email } });
  const submit = handleSubmit(({ email }) =>
    requestCode.mutate(email, { onSuccess: () => openCodeEntry(email) }),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('auth.signInHint')}
        placeholder={t('auth.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
      <ErrorBanner error={requestCode.error} />
      <Button
        label={t(isConnectionError(requestCode.error) ? 'common.retry' : 'auth.sendCode')}
        isPending={requestCode.isPending}
        onPress={submit}
      />
      {requestCode.isError && getErrorCode(requestCode.error) === 'CODE_REQUEST_LIMIT_REACHED' && (
        <Button
          variant="text"
          label={t('auth.enterLatestCode')}
          onPress={() => openCodeEntry(requestCode.variables)}
        />
      )}
    </>
  );
}
