import type { ColorName } from '@/constants/theme';

/** Text and fill pairs shared by badges and banners. */
export const TONES = {
  neutral: { text: 'textMuted', fill: 'surfaceMuted' },
  primary: { text: 'onPrimaryTint', fill: 'primaryTint' },
  success: { text: 'success', fill: 'successFill' },
  warning: { text: 'warning', fill: 'warningFill' },
  danger: { text: 'danger', fill: 'dangerFill' },
  premium: { text: 'premiumText', fill: 'premiumFill' },
  onCourt: { text: 'onCourt', fill: 'courtOverlayDark' },
} satisfies Record<string, { text: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;
