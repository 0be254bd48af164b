import { useWindowDimensions } from 'react-native';

/** The largest text scale in rows that hold several columns. */
export const MAX_ROW_FONT_SCALE = 1.3;
const COMPACT_WIDTH = 360;

/** `isCompact` means that a row has no room for both a grade badge and a full name. */
export function useCompactLayout() {
  const dimensions = useWindowDimensions();
  const fontScale = Math.min(dimensions.fontScale, MAX_ROW_FONT_SCALE);
  return { fontScale, isCompact: dimensions.width / fontScale < COMPACT_WIDTH };
}
