import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';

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
