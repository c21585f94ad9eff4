import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import {
  addCalendarDays,
  getWeekStart,
  listWeekDates,
} from '../../domain/dates/calendarDate';
import { selectWeekStartsOn } from '../../store/settings/settingsSlice';
import { MOTION_DURATION_MS } from '../../theme/metrics';
import { WeekDay } from './WeekDay';

const DRAG_START_DISTANCE = 12;
const SWIPE_DISTANCE = 48;
const DAYS_BY_ACTION = { previousWeek: -7, nextWeek: 7 };

/** The week of date. Swiping moves to the same weekday of the next or previous week. */
export function WeekStrip({ date, onSelectDate }) {
  const { t } = useTranslation();
  const weekStartsOn = useSelector(selectWeekStartsOn);
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.value }],
  }));

  const changeWeek = actionName =>
    onSelectDate(addCalendarDays(date, DAYS_BY_ACTION[actionName]));

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .failOffsetY([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .onChange(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) > SWIPE_DISTANCE) {
        changeWeek(translationX < 0 ? 'nextWeek' : 'previousWeek');
        // The new week enters from the opposite side.
        offset.set(-translationX);
      }
      offset.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={[styles.strip, slideStyle]}>
        {listWeekDates(getWeekStart(date, weekStartsOn)).map(weekDate => (
          <WeekDay
            key={weekDate}
            date={weekDate}
            isSelected={weekDate === date}
            onPress={() => onSelectDate(weekDate)}
            accessibilityActions={Object.keys(DAYS_BY_ACTION).map(name => ({
              name,
              label: t(`log.${name}`),
            }))}
            onAccessibilityAction={({ nativeEvent }) =>
              changeWeek(nativeEvent.actionName)
            }
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // On a narrow screen the days extend evenly into the screen padding.
  strip: { flexDirection: 'row', justifyContent: 'center' },
});
