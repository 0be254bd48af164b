import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

import { BottomSheet, Button, ErrorBanner, FormTextField, Text } from '@/components/ui';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import { useStartSeason } from '@/hooks/useSeasons';
import { i18n } from '@/locales';
import type { Season } from '@/services/api/types';
import { showToast } from '@/store/overlays';
import { createTextSchema } from '@/utils/validation';

import { getSeasonName } from './describeRanking';

const MAX_NAME_LENGTH = 30;

const seasonFormSchema = v.object({
  name: createTextSchema(
    0,
    MAX_NAME_LENGTH,
    i18n.t('rankings.newSeason.nameTooLong', { count: MAX_NAME_LENGTH }),
  ),
});

interface NewSeasonSheetProps {
  groupId: string;
  currentSeason: Season;
  onStarted: () => void;
  onClose: () => void;
}

export function NewSeasonSheet({
  groupId,
  currentSeason,
  onStarted,
  onClose,
}: NewSeasonSheetProps) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: valibotResolver(seasonFormSchema),
    defaultValues: { name: '' },
  });
  const { isDirty } = form.formState;
  const startSeason = useStartSeason(groupId, (season) => {
    showToast(t('rankings.newSeason.started', { season: getSeasonName(season) }));
    onStarted();
    onClose();
  });

  async function closeUnlessEditing() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      title={t('rankings.newSeason.title')}
      onClose={closeUnlessEditing}
      footer={
        <>
          <ErrorBanner error={startSeason.error} />
          <Button
            label={t('rankings.newSeason.submit')}
            isPending={startSeason.isPending}
            onPress={form.handleSubmit((values) => startSeason.mutate(values))}
          />
        </>
      }
    >
      <Text color="textSecondary">
        {t('rankings.newSeason.message', { season: getSeasonName(currentSeason) })}
      </Text>
      <FormTextField
        control={form.control}
        name="name"
        label={t('rankings.newSeason.name')}
        placeholder={t('rankings.newSeason.placeholder')}
        counterLimit={MAX_NAME_LENGTH}
        returnKeyType="done"
      />
    </BottomSheet>
  );
}
