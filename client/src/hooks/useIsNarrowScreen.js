import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 350;

/** True on a 320 dp phone, and on a wider one whose text is enlarged. */
export function useIsNarrowScreen() {
  const {width, fontScale} = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
