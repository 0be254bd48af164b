import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconTile,
  ListCard,
  ListRow,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '@/components/ui';

const DATA_ITEMS = [
  { name: 'email', icon: 'email-outline' },
  { name: 'profile', icon: 'account-outline' },
  { name: 'games', icon: 'badminton' },
  { name: 'messages', icon: 'message-text-outline' },
  { name: 'premium', icon: 'crown-outline' },
  { name: 'device', icon: 'cellphone' },
] as const;

export default function YourDataScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.data.title')} />}>
      <Text color="textSecondary">{t('settings.data.introduction')}</Text>
      <SectionHeader title={t('settings.data.kept')} />
      <ListCard>
        {DATA_ITEMS.map(({ name, icon }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} />}
            title={t(`settings.data.items.${name}.title`)}
            subtitle={t(`settings.data.items.${name}.description`)}
          />
        ))}
      </ListCard>
      <Button
        variant="dangerOutline"
        icon="trash-can-outline"
        label={t('settings.deletion.title')}
        onPress={() => router.push('/delete-account')}
      />
    </Screen>
  );
}
