import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Dot } from './Dot';

/** The small uppercase heading above a card. */
export function SectionLabel({ title, dotColor, trailing, style }) {
  return (
    <View style={[styles.row, style]}>
      {dotColor && <Dot color={dotColor} />}
      <AppText
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
    paddingTop: 4,
    paddingBottom: 8,
  },
  title: { flex: 1 },
});
