import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** One page of a Sheet. With isScrollable false, children bring their own SheetList. */
export function SheetPage({
  title,
  onBack,
  action,
  footer,
  isScrollable = true,
  children,
}) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.header}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label={t('common.back')}
            onPress={onBack}
            style={styles.back}
          />
        )}
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        children
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 48,
    paddingHorizontal: SPACING.screen,
  },
  back: { marginLeft: -12 },
  title: { flex: 1 },
  scrollView: { flexGrow: 0, flexShrink: 1 },
  content: {
    gap: SPACING.gap,
    paddingHorizontal: SPACING.screen,
    paddingTop: 2,
    paddingBottom: SPACING.gap,
  },
  footer: {
    gap: 8,
    paddingHorizontal: SPACING.screen,
    paddingTop: 4,
    paddingBottom: SPACING.gap,
  },
});
