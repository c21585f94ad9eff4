import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { toCalendarDate, toLocalDate } from '../../domain/dates/calendarDate';
import {
  selectLocale,
  selectWeekStartsOn,
} from '../../store/settings/settingsSlice';
import { Dialog } from './Dialog';

// A clock time is placed on a date without a daylight saving change, so that every time exists.
const MODES = {
  date: {
    display: 'inline',
    toPickerDate: toLocalDate,
    toValue: toCalendarDate,
  },
  time: {
    display: 'spinner',
    toPickerDate: time => new Date(`2000-01-15T${time}:00`),
    toValue: date => date.toTimeString().slice(0, 5),
  },
};

/** The library reopens its dialog and resets the user's choice when a handler changes, so these stay the same. */
function AndroidPicker({ mode, value, ...handlers }) {
  const { DateTimePicker } = useServices();
  const weekStartsOn = useSelector(selectWeekStartsOn);
  const handlersRef = useRef(handlers);
  handlersRef.current = handlers;
  const [stableHandlers] = useState({
    onValueChange: (event, date) => handlersRef.current.onConfirm(date),
    onDismiss: () => handlersRef.current.onClose(),
  });
  return (
    <DateTimePicker
      mode={mode}
      value={value}
      firstDayOfWeek={weekStartsOn}
      {...stableHandlers}
    />
  );
}

/** The system picker, shown while mounted. value is `YYYY-MM-DD`, or `HH:mm` when mode is 'time'. */
export function DatePickerDialog({
  title,
  mode = 'date',
  value,
  onChange,
  onClose,
}) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const locale = useSelector(selectLocale);

  const { display, toPickerDate, toValue } = MODES[mode];
  const [pickerDate, setPickerDate] = useState(() => toPickerDate(value));

  function confirmDate(date) {
    onClose();
    onChange(toValue(date));
  }

  // On Android the component opens its own dialog; on iOS it is a view.
  if (Platform.OS === 'android') {
    return (
      <AndroidPicker
        mode={mode}
        value={pickerDate}
        onConfirm={confirmDate}
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title={title}
      confirmLabel={t('common.done')}
      onConfirm={() => confirmDate(pickerDate)}
      onCancel={onClose}
    >
      <DateTimePicker
        mode={mode}
        display={display}
        value={pickerDate}
        locale={locale}
        themeVariant={colorScheme}
        accentColor={colors.primary}
        onValueChange={(event, date) => setPickerDate(date)}
        style={styles.picker}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
