import {useWindowDimensions} from 'react-native';

const NARROW_WIDTH = 360;

/** True on a small phone, or with large text, where rows must stack their parts. */
export function useIsNarrow() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
