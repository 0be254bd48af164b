import Svg, { G, Path } from 'react-native-svg';

import { logo } from '@/constants/logo';
import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

interface LogoProps {
  size: number;
  color: ColorName;
  bandColor?: ColorName;
}

export function Logo({ size, color, bandColor = color }: LogoProps) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="10 -4 100 100">
      <G transform={logo.transform} fill={colors[color]}>
        {logo.featherTransforms.map((transform) => (
          <Path key={transform} d={logo.featherPath} transform={transform} />
        ))}
        <Path d={logo.bandPath} fill={colors[bandColor]} />
        <Path d={logo.corkPath} />
      </G>
    </Svg>
  );
}
