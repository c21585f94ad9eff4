import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useStyles } from '../../hooks/useStyles';
import { MOTION_DURATION_MS, RADII } from '../../theme/metrics';
import { ListRow } from './ListRow';

const THUMB_TRAVEL = 18;

/** A ListRow whose whole area is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles(createStyles);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbStyle]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    track: {
      width: 46,
      padding: 3,
      borderRadius: RADII.pill,
      backgroundColor: colors.chartNonBillable,
    },
    trackOn: { backgroundColor: colors.primary },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: RADII.pill,
      backgroundColor: colors.toggleThumb,
    },
  });
