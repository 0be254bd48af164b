import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CodeField, Screen, ScreenHeader, Text } from '@/components/ui';
import { useJoinGroup } from '@/hooks/useGroups';
import { getErrorMessage } from '@/services/api/errors';
import { showToast } from '@/store/overlays';
import { CODE_LENGTH } from '@/utils/validation';

export default function JoinGroupScreen() {
  const { t } = useTranslation();
  const { code: linkedCode } = useLocalSearchParams<{ code?: string }>();
  const [code, setCode] = useState(linkedCode ?? '');
  const joinGroup = useJoinGroup(({ id, name }) => {
    showToast(t('groups.join.joined', { name }));
    router.replace(`/group/${id}`);
  });
  const isComplete = code.length === CODE_LENGTH;
  const submit = () => isComplete && joinGroup.mutate(code);

  return (
    <Screen
      header={<ScreenHeader title={t('groups.join.title')} />}
      footer={
        <Button
          label={t('groups.join.submit')}
          isPending={joinGroup.isPending}
          isDisabled={!isComplete}
          onPress={submit}
        />
      }
    >
      <Text color="textSecondary">
        {t(linkedCode ? 'groups.join.invited' : 'groups.join.introduction')}
      </Text>
      <CodeField
        autoFocus={!linkedCode}
        label={t('groups.join.code')}
        value={code}
        error={joinGroup.error ? getErrorMessage(joinGroup.error) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={submit}
        onChangeText={(nextCode) => {
          setCode(nextCode);
          joinGroup.reset();
        }}
      />
    </Screen>
  );
}
