import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { RADII } from '../../theme/metrics';
import { AppText } from './AppText';

/** The outline of a field, with its error or hint below. */
export function FieldFrame({
  error,
  hint,
  isFocused = false,
  isUncertain = false,
  style,
  frameStyle,
  children,
}) {
  const styles = useStyles(createStyles);
  const message = error ?? hint;
  const hintColor = isUncertain ? 'warning' : 'textSecondary';
  return (
    <View style={style}>
      <View
        style={[
          styles.frame,
          isUncertain && styles.uncertain,
          isFocused && styles.focused,
          error && styles.invalid,
          frameStyle,
        ]}
      >
        {children}
      </View>
      {Boolean(message) && (
        <AppText
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : hintColor}
          style={styles.message}
        >
          {message}
        </AppText>
      )}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    frame: {
      borderRadius: RADII.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    uncertain: { borderColor: colors.warning },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.danger },
    message: { paddingHorizontal: 4, paddingTop: 6 },
  });
