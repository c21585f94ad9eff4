import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { useTranscriberEvent } from '../../hooks/useTranscriberEvent';

const BAR_COUNT = 38;
const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 38;

/** The recent input levels, oldest on the left. */
export function LevelMeter() {
  const styles = useStyles(createStyles);
  const [levels, setLevels] = useState(() => Array(BAR_COUNT).fill(0));
  useTranscriberEvent('level', level =>
    setLevels(previousLevels => [...previousLevels.slice(1), level]),
  );

  return (
    <View aria-hidden style={styles.meter}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT) },
          ]}
        />
      ))}
    </View>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    meter: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
      height: MAX_BAR_HEIGHT,
    },
    bar: { width: 3, borderRadius: 2, backgroundColor: colors.chartBillable },
  });
