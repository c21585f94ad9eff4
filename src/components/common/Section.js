import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { SectionLabel } from './SectionLabel';

/** Content under a SectionLabel, with an optional footnote. */
export function Section({ footnote, children, ...labelProps }) {
  return (
    <View>
      <SectionLabel {...labelProps} />
      {children}
      {Boolean(footnote) && (
        <AppText
          variant="caption"
          color="textSecondary"
          style={styles.footnote}
        >
          {footnote}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 4, paddingTop: 8 },
});
