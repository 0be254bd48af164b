import { i18n } from '@/locales';

import { formatDateWithYear } from './dates';

interface PremiumFields {
  isPremium: boolean;
  premiumUntil: string | null;
}

function getPremiumStatus({ isPremium, premiumUntil }: PremiumFields) {
  if (isPremium) return 'active';
  return premiumUntil ? 'expired' : 'free';
}

/** Returns the user's plan, as the server last reported it, with its wording. */
export function describePremium(user: PremiumFields) {
  const status = getPremiumStatus(user);
  const date = user.premiumUntil ? formatDateWithYear(user.premiumUntil) : '';
  return {
    status,
    title: i18n.t(`premium.${status}.title`),
    message: i18n.t(`premium.${status}.message`, { date }),
    summary: i18n.t(`premium.${status}.summary`, { date }),
  } as const;
}
