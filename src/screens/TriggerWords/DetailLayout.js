import { StyleSheet } from 'react-native';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TapGuard } from '../../components/common/TapGuard';
import { SPACING } from '../../theme/metrics';

/** A header, scrolling content and one button, for a whole screen or a tablet's second pane. */
export function DetailLayout({ button, children, ...headerProps }) {
  return (
    <>
      <ScreenHeader {...headerProps} />
      <ScrollContent>{children}</ScrollContent>
      <TapGuard style={styles.footer}>{button}</TapGuard>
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
