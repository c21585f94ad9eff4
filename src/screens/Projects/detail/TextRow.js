import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';

/** A longer name may be cut off in the header, so the detail repeats it in a TextRow. */
export const MAX_HEADER_NAME_LENGTH = 28;

/** A field whose text needs the full width of its card. */
export function TextRow({ title, text }) {
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption" color="textSecondary">
        {title}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: 16, paddingVertical: 11 },
});
