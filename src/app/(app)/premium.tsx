import { useTranslation } from 'react-i18next';

import { PremiumActions } from '@/components/premium/PremiumActions';
import { PremiumHero } from '@/components/premium/PremiumHero';
import {
  IconTile,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useMe } from '@/hooks/useMe';

const BENEFITS = [
  { name: 'history', icon: 'history' },
  { name: 'trends', icon: 'chart-line' },
  { name: 'records', icon: 'account-multiple-outline' },
] as const;

export default function PremiumScreen() {
  const { t } = useTranslation();
  const me = useMe();

  return (
    <Screen
      header={<ScreenHeader title={t('premium.title')} />}
      footer={me.data && <PremiumActions user={me.data} />}
    >
      <QueryState query={me}>
        {(user) => (
          <>
            <PremiumHero user={user} />
            <SectionHeader title={t('premium.benefitsTitle')} />
            <ListCard>
              {BENEFITS.map(({ name, icon }) => (
                <ListRow
                  key={name}
                  leading={<IconTile icon={icon} tone="premium" />}
                  title={t(`premium.benefits.${name}.title`)}
                  subtitle={t(`premium.benefits.${name}.description`)}
                />
              ))}
            </ListCard>
            <Text variant="caption" color="textSecondary" align="center">
              {t('premium.alwaysFree')} {t('premium.storeNote')}
            </Text>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
