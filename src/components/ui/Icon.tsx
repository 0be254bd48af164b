import createIconSet from '@expo/vector-icons/createIconSet';

import glyphs from '@/constants/iconGlyphs.json';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** To add a MaterialCommunityIcons name, use it and run `npm run generate:icon-font`. */
export type IconName = keyof typeof glyphs;

const IconSet = createIconSet(glyphs, 'Icons', require('../../../assets/fonts/Icons.ttf'));

export const iconFont = IconSet.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon: the control around it carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <IconSet aria-hidden name={name} size={size} color={colors[color]} />;
}
