import { useWindowDimensions } from 'react-native';
import { TWO_PANE_MIN_WIDTH } from '../theme/metrics';

// The width, in points of unscaled text, that side-by-side content needs.
const MIN_SIDE_BY_SIDE_WIDTH = 290;

/** hasTwoPanes is true on a tablet. isStacked is true when enlarged text needs rows to become columns. */
export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    hasTwoPanes: width >= TWO_PANE_MIN_WIDTH,
    isStacked: width / fontScale < MIN_SIDE_BY_SIDE_WIDTH,
  };
}
