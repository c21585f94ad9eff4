import { StyleSheet, useWindowDimensions } from 'react-native';
import { FlatList } from 'react-native-actions-sheet';
import { SPACING } from '../../theme/metrics';
import { Divider } from './Divider';
import { SearchField } from './SearchField';

const HEIGHT_FRACTION = 0.6;

/**
 * A virtualized list inside a SheetPage, under a SearchField when search holds
 * its props. The height is fixed so that the sheet stays still while filtering.
 */
export function SheetList({ search, ...listProps }) {
  const { height } = useWindowDimensions();
  return (
    <>
      {search && <SearchField style={styles.search} {...search} />}
      <FlatList
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        ItemSeparatorComponent={Divider}
        style={[styles.list, { height: height * HEIGHT_FRACTION }]}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: {
    paddingHorizontal: SPACING.screen,
    paddingTop: 2,
    paddingBottom: 6,
  },
  list: { flexGrow: 0, flexShrink: 1 },
});
