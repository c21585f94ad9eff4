import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { toCalendarDate, toLocalDate } from '../../domain/dates/calendarDate';
import { useStableCallback } from '../../hooks/useStableCallback';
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
  const weekStartsOn = useSelector(selectWeekStartsOn);

  const { display, toPickerDate, toValue } = MODES[mode];
  const [pickerDate, setPickerDate] = useState(() => toPickerDate(value));

  function confirmDate(date) {
    onClose();
    onChange(toValue(date));
  }

  // The Android dialog reopens and resets the user's choice whenever a handler changes.
  const handleAndroidChange = useStableCallback((event, date) =>
    confirmDate(date),
  );
  const handleAndroidDismiss = useStableCallback(onClose);

  // On Android the component opens its own dialog; on iOS it is a view.
  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode={mode}
        value={pickerDate}
        firstDayOfWeek={weekStartsOn}
        onValueChange={handleAndroidChange}
        onDismiss={handleAndroidDismiss}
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
