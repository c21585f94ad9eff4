import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../../hooks/useLayout';

// The back button, two actions and their padding.
const HEADER_CONTROLS_WIDTH = 196;
// Includes the space that wrapping at words leaves unused.
const CHARACTER_WIDTH = 11;
const LINE_COUNT = 2;
// A pane's larger title holds about as much as a phone's title of this width.
const PANE_TITLE_WIDTH = 240;

/** Estimates the longest name that a detail's header shows whole. The detail repeats a longer one. */
export function useMaxHeaderNameLength() {
  const { width, fontScale } = useWindowDimensions();
  const titleWidth = useLayout().hasTwoPanes
    ? PANE_TITLE_WIDTH
    : width - HEADER_CONTROLS_WIDTH;
  return (LINE_COUNT * titleWidth) / (CHARACTER_WIDTH * fontScale);
}
