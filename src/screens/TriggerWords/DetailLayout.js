import { StyleSheet, View } from 'react-native';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { SPACING } from '../../theme/metrics';

/** A header, scrolling content and one button, for a whole screen or a tablet's second pane. */
export function DetailLayout({ button, children, ...headerProps }) {
  return (
    <>
      <ScreenHeader {...headerProps} />
      <ScrollContent>{children}</ScrollContent>
      <View style={styles.footer}>{button}</View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: SPACING.screen,
    paddingTop: 8,
    paddingBottom: 10,
  },
});
