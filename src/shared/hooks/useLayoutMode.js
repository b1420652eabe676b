import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

/** `isLargeText` means side-by-side content should stack; `isNarrow` means a small phone. */
export function useLayoutMode() {
  const { width, fontScale } = useWindowDimensions();
  return { isNarrow: width < NARROW_WIDTH, isLargeText: fontScale >= LARGE_FONT_SCALE };
}
