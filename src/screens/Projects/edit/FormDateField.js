import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';
import { DatePickerDialog } from '../../../components/common/DatePickerDialog';
import { IconButton } from '../../../components/common/IconButton';
import { SelectField } from '../../../components/common/SelectField';
import { useFormatter } from '../../../hooks/useFormatter';
import { selectToday } from '../../../store/device/deviceSlice';

const INITIAL_TIME = '17:00';

/** A date, or with mode 'time' a clock time, bound to a nullable form field. clearLabel adds a clear button. */
export function FormDateField({
  control,
  name,
  mode = 'date',
  label,
  clearLabel,
  ...fieldProps
}) {
  const { formatDate, formatTime } = useFormatter();
  const today = useSelector(selectToday);
  const { field, fieldState } = useController({ control, name });
  const [isPicking, setIsPicking] = useState(false);
  const isDate = mode === 'date';
  const formatValue = isDate ? date => formatDate(date, 'full') : formatTime;

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <>
      <SelectField
        label={label}
        value={field.value && formatValue(field.value)}
        icon={isDate ? CalendarDays : Clock}
        error={fieldState.error?.message}
        trailing={
          clearLabel && field.value ? (
            <IconButton
              icon={X}
              variant="plainMuted"
              label={clearLabel}
              onPress={() => field.onChange(null)}
            />
          ) : null
        }
        onPress={openPicker}
        {...fieldProps}
      />
      {isPicking && (
        <DatePickerDialog
          title={label}
          mode={mode}
          value={field.value ?? (isDate ? today : INITIAL_TIME)}
          onChange={field.onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
