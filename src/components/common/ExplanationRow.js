import { StyleSheet } from 'react-native';
import { ListRow } from './ListRow';

/** A ListRow whose subtitle is a paragraph, so its icon stays beside the title. */
export function ExplanationRow({ style, ...rowProps }) {
  return <ListRow style={[styles.row, style]} {...rowProps} />;
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
