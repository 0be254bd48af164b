import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Icon, ListCard, ListRow } from '@/components/ui';
import { useRestorePurchases } from '@/hooks/usePremium';
import { useTheme } from '@/hooks/useTheme';
import type { User } from '@/services/api/types';
import { describePremium } from '@/utils/premium';

export function PremiumSection({ user }: { user: User }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const restore = useRestorePurchases();

  return (
    <ListCard>
      <ListRow
        leading={
          <Icon name={user.isPremium ? 'crown' : 'crown-outline'} size={22} color="premium" />
        }
        title={t('premium.title')}
        subtitle={describePremium(user).summary}
        onPress={() => router.push('/premium')}
      />
      <ListRow
        leading={<Icon name="restore" size={22} color="premium" />}
        title={t('premium.restore')}
        trailing={restore.isPending && <ActivityIndicator aria-hidden color={colors.premium} />}
        aria-busy={restore.isPending}
        disabled={restore.isPending}
        onPress={restore.mutate}
      />
    </ListCard>
  );
}
