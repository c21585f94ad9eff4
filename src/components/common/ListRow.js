import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row with an icon or a leading element, a title, a subtitle and a value.
 * With onPress it is a button and ends in a chevron, unless trailing replaces it.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleVariant = 'bodyMedium',
  titleColor = 'text',
  subtitle,
  value,
  valueVariant = 'body',
  valueColor = 'textSecondary',

  maxLines,
  trailing,
  onPress,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { isStacked } = useLayout();
  const Container = onPress ? Touchable : View;
  const chevron = onPress && (
    <ChevronRight size={18} color={colors.textSecondary} />
  );

  return (
    <Container
      style={[styles.row, style]}
      {...(onPress && { onPress })}
      {...touchableProps}
    >
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <View style={[styles.content, !isStacked && styles.sideBySide]}>
        <View style={!isStacked && styles.titles}>
          <AppText
            variant={titleVariant}
            color={titleColor}
            numberOfLines={maxLines}
          >
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={maxLines}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {Boolean(value) && (
          <AppText
            variant={valueVariant}
            color={valueColor}
            style={!isStacked && styles.value}
          >
            {value}
          </AppText>
        )}
      </View>
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

/** A muted label with a prominent value, as for the inputs of the calculator. */
export function ValueRow(props) {
  return (
    <ListRow
      titleVariant="body"
      titleColor="textSecondary"
      valueVariant="bodyMedium"
      valueColor="text"
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 48,
    paddingHorizontal: 16,
    paddingVertical: 11,
  },
  content: { flex: 1 },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  titles: { flexGrow: 1, flexShrink: 1 },
  value: { maxWidth: '62%', flexShrink: 0, textAlign: 'right' },
});
