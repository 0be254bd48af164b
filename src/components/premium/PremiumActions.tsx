import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ErrorBanner, type IconName, type Tone } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePurchase, useRestorePurchases, type PurchaseOutcome } from '@/hooks/usePremium';
import type { User } from '@/services/api/types';

const APPEARANCE_BY_OUTCOME: Record<
  Exclude<PurchaseOutcome, 'purchased'>,
  { icon: IconName; tone: Tone }
> = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  unconfirmed: { icon: 'clock-outline', tone: 'warning' },
  cancelled: { icon: 'information-outline', tone: 'neutral' },
  unavailable: { icon: 'information-outline', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};

export function PremiumActions({ user }: { user: User }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const purchase = usePurchase();
  const restore = useRestorePurchases();
  const outcome = purchase.data;

  if (user.isPremium) {
    return (
      <Button
        variant="premium"
        icon="chart-line"
        label={t('premium.openAnalysis')}
        onPress={() => router.dismissTo('/analysis')}
      />
    );
  }
  return (
    <>
      <ErrorBanner error={purchase.error} />
      {outcome && outcome !== 'purchased' && (
        <Banner {...APPEARANCE_BY_OUTCOME[outcome]} message={t(`premium.outcomes.${outcome}`)} />
      )}
      <Button
        variant="premium"
        label={t(user.premiumUntil ? 'premium.renew' : 'premium.purchase')}
        isPending={purchase.isPending}
        isDisabled={outcome === 'pending' || outcome === 'unconfirmed'}
        disabledReason={isOnline ? null : t('premium.offline')}
        onPress={purchase.mutate}
      />
      <Button
        variant="text"
        size="small"
        label={t('premium.restore')}
        isPending={restore.isPending}
        onPress={restore.mutate}
      />
    </>
  );
}
