import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** A tab's large title or, with onBack, a pushed screen's title beside a back button. */
export function ScreenHeader({ title, eyebrow, onBack, actions }) {
  const { t } = useTranslation();
  const { isStacked } = useLayout();
  return (
    <View style={[styles.header, isStacked && !onBack && styles.wrapping]}>
      {onBack && (
        <IconButton
          icon={ChevronLeft}
          label={t('common.back')}
          onPress={onBack}
        />
      )}
      <View style={styles.titles}>
        {Boolean(eyebrow) && (
          <AppText variant="label" color="textSecondary" numberOfLines={1}>
            {eyebrow}
          </AppText>
        )}
        <AppText
          role="heading"
          variant={onBack ? 'heading' : 'title'}
          numberOfLines={2}
        >
          {title}
        </AppText>
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: SPACING.gap,
    minHeight: 64,
    paddingHorizontal: SPACING.screen,
    paddingTop: 8,
    paddingBottom: 10,
  },
  wrapping: { flexWrap: 'wrap' },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
