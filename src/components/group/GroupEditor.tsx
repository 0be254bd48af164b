import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import {
  Button,
  Card,
  ErrorBanner,
  FormTextField,
  goBack,
  Screen,
  ScreenHeader,
  Stepper,
  Text,
} from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSaveGroup } from '@/hooks/useGroups';
import { i18n } from '@/locales';
import type { GroupDetail } from '@/services/api/types';
import { createTextSchema } from '@/utils/validation';

import { CourtPreview } from './CourtPreview';

const MAX_NAME_LENGTH = 40;
const MAX_COURT_COUNT = 20;
const DEFAULT_COURT_COUNT = 3;

const groupFormSchema = v.object({
  name: createTextSchema(
    2,
    MAX_NAME_LENGTH,
    i18n.t('groups.form.nameInvalid', { max: MAX_NAME_LENGTH }),
  ),
  courtCount: v.number(),
});

/** Edits `group`, or creates a group when there is none. */
export function GroupEditor({ group }: { group?: GroupDetail }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: valibotResolver(groupFormSchema),
    defaultValues: {
      name: group?.name ?? '',
      courtCount: group?.courtCount ?? DEFAULT_COURT_COUNT,
    },
  });
  const { field: courtCount } = useController({ control, name: 'courtCount' });
  const markSaved = useDiscardGuard(formState.isDirty);
  const saveGroup = useSaveGroup(group?.id, ({ id }) => {
    markSaved();
    if (group) goBack();
    else router.replace(`/group/${id}`);
  });

  return (
    <Screen
      header={
        <ScreenHeader title={t(group ? 'groups.form.editTitle' : 'groups.form.createTitle')} />
      }
      footer={
        <>
          <ErrorBanner error={saveGroup.error} />
          <Button
            label={t(group ? 'common.save' : 'groups.form.createTitle')}
            isPending={saveGroup.isPending}
            onPress={handleSubmit((values) => saveGroup.mutate(values))}
          />
        </>
      }
    >
      {!group && <Text color="textSecondary">{t('groups.form.introduction')}</Text>}
      <FormTextField
        control={control}
        name="name"
        label={t('groups.form.name')}
        placeholder={t('groups.form.namePlaceholder')}
        counterLimit={MAX_NAME_LENGTH}
        autoFocus={!group}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Card>
        <Stepper
          label={t('groups.form.courtCount')}
          hint={t('groups.form.courtCountHint')}
          min={1}
          max={MAX_COURT_COUNT}
          value={courtCount.value}
          onChange={courtCount.onChange}
        />
        <CourtPreview courtCount={courtCount.value} />
      </Card>
    </Screen>
  );
}
