import { useTheme } from './useTheme';

/** Options for every stack navigator. Screens draw their own header. */
export function useStackOptions() {
  const { colors } = useTheme();
  return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
