import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 330;
const MIN_REGULAR_HEIGHT = 720;

/** Whether the window is small for the text size, in which case decoration gives way to content. */
export function useWindowSizeClass() {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
  };
}
