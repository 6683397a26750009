import { useWindowDimensions } from 'react-native';

const MIN_SIDE_BY_SIDE_WIDTH = 360;

/** True when two fields no longer fit side by side: on a small phone or with large text. */
export function useIsNarrowLayout(minWidth = MIN_SIDE_BY_SIDE_WIDTH): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < minWidth;
}
