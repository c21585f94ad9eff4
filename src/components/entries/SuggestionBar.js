import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { MIN_TARGET_SIZE, RADII, SPACING } from '../../theme/metrics';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

/** A row that scrolls sideways across the screen padding, directly above the keyboard's field. */
export function KeyboardBar({ children }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

export function SuggestionBar({ suggestions, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <KeyboardBar>
      {suggestions.map(suggestion => (
        <Touchable
          key={suggestion.insertText}
          onPress={() => onSelect(suggestion)}
          style={styles.suggestion}
        >
          <AppText
            variant="captionBold"
            color={suggestion.type === 'project' ? 'projectMatch' : 'primary'}
            numberOfLines={1}
          >
            {suggestion.label}
          </AppText>
          <AppText variant="small" color="textSecondary" numberOfLines={1}>
            {suggestion.type === 'tag'
              ? t(`log.tags.${suggestion.detail}`)
              : suggestion.detail}
          </AppText>
        </Touchable>
      ))}
    </KeyboardBar>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    bar: { flexGrow: 0, marginHorizontal: -SPACING.screen },
    content: { gap: 8, paddingHorizontal: SPACING.screen },
    suggestion: {
      justifyContent: 'center',
      maxWidth: 240,
      minHeight: MIN_TARGET_SIZE,
      paddingHorizontal: 12,
      paddingVertical: 4,
      borderRadius: RADII.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
