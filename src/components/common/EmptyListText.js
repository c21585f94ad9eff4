import { StyleSheet } from 'react-native';
import { AppText } from './AppText';

/** The sentence that an empty SheetList shows. */
export function EmptyListText({ children }) {
  return (
    <AppText color="textSecondary" isCentered style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { padding: 32 } });
