import { weakMapMemoize } from '@reduxjs/toolkit';
import { useTheme } from '../context/ThemeContext';

const getStyles = weakMapMemoize((createStyles, theme) => createStyles(theme));

/** Returns createStyles(theme), computed once for all instances of a component. */
export function useStyles(createStyles) {
  return getStyles(createStyles, useTheme());
}
