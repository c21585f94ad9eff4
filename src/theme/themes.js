import { darkPalette, lightPalette } from './palettes';

function createTheme(colorScheme, colors) {
  return {
    colorScheme,
    colors,
    shadows: {
      card: `0 4px 14px ${colors.shadow}`,
      overlay: `0 8px 28px ${colors.strongShadow}`,
      glow: `0 6px 18px ${colors.glow}`,
    },
    /** The text and background colours of badges, notices and icon tiles. */
    tones: {
      neutral: { text: colors.textSecondary, background: colors.inset },
      primary: { text: colors.primary, background: colors.primaryTint },
      project: {
        text: colors.projectMatch,
        background: colors.projectMatchTint,
      },
      success: { text: colors.success, background: colors.successTint },
      warning: { text: colors.warning, background: colors.warningTint },
      danger: { text: colors.danger, background: colors.dangerTint },
    },
  };
}

export const THEMES = {
  light: createTheme('light', lightPalette),
  dark: createTheme('dark', darkPalette),
};
