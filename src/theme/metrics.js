export const SPACING = { screen: 16, gap: 12 };
export const RADII = { card: 20, field: 14, sheet: 28, pill: 999 };
export const MIN_TARGET_SIZE = 44;
export const MAX_COLUMN_WIDTH = 640;
export const TWO_PANE_MIN_WIDTH = 740;
export const MOTION_DURATION_MS = 160;

/** Centres content in one column on a tablet. */
export const COLUMN_STYLE = {
  width: '100%',
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: 'center',
};
