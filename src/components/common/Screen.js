import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStyles } from '../../hooks/useStyles';
import { COLUMN_STYLE, SPACING } from '../../theme/metrics';
import { WriteFailureNotice } from '../app/WriteFailureNotice';
import { ScreenHeader } from './ScreenHeader';

/**
 * The frame of a screen: safe areas, keyboard avoidance, the header, a centred
 * column (unless isFullWidth) and a footer that stays above the keyboard.
 * children are usually one ScrollContent or VirtualList. A screen passes either
 * the props of ScreenHeader or its own header.
 */
export function Screen({
  isFullWidth = false,
  header,
  footer,
  children,
  ...headerProps
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInTab ? 0 : insets.bottom;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: bottomInset,
  };

  return (
    // The keyboard covers the bottom inset, so the offset takes that padding back.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.fill, safeAreaStyle]}>
        <View style={[styles.fill, !isFullWidth && styles.column]}>
          {Boolean(headerProps.title) && <ScreenHeader {...headerProps} />}
          {header}
          <WriteFailureNotice />
          {children}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    fill: { flex: 1 },
    column: COLUMN_STYLE,
    footer: {
      gap: 8,
      paddingHorizontal: SPACING.screen,
      paddingTop: 8,
      paddingBottom: 10,
    },
  });
