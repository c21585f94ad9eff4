import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CardRow } from '../../../components/common/CardRow';
import { Touchable } from '../../../components/common/Touchable';
import { ClientAvatar } from '../../../components/projects/ClientAvatar';
import { useLayout } from '../../../hooks/useLayout';
import { useStyles } from '../../../hooks/useStyles';

// A narrower screen gives the avatar's space to the names.
const MIN_WIDTH_FOR_AVATAR = 350;

/** The layout of a project or client row: an avatar, names, and figures that move below them at large text. */
export function SummaryRow({
  client,
  names,
  figures,
  isFirst,
  isLast,
  isSelected,
  ...touchableProps
}) {
  const styles = useStyles(createStyles);
  const { isStacked } = useLayout();
  const { width } = useWindowDimensions();
  const hasAvatar = !isStacked && width >= MIN_WIDTH_FOR_AVATAR;
  return (
    <CardRow isFirst={isFirst} isLast={isLast}>
      <Touchable
        aria-selected={isSelected}
        style={[styles.row, isSelected && styles.selected]}
        {...touchableProps}
      >
        {hasAvatar && <ClientAvatar client={client} />}
        <View style={[styles.content, !isStacked && styles.sideBySide]}>
          <View style={!isStacked && styles.names}>{names}</View>
          <View style={[styles.figures, !isStacked && styles.endAligned]}>
            {figures}
          </View>
        </View>
      </Touchable>
    </CardRow>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      minHeight: 62,
      paddingHorizontal: 16,
      paddingVertical: 11,
    },
    selected: { backgroundColor: colors.primaryTint },
    content: { flex: 1, gap: 8 },
    sideBySide: { flexDirection: 'row', alignItems: 'center' },
    names: { flex: 1 },
    figures: { alignItems: 'flex-start', gap: 3 },
    endAligned: { alignItems: 'flex-end' },
  });
