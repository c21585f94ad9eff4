import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** Stands in for the system picker, which has no web build. */
export function PreviewDateTimePicker({
  mode,
  value,
  themeVariant,
  onValueChange,
}) {
  function handleChange(event) {
    const date = parse(event.target.value, INPUT_FORMATS[mode], value);
    if (isValid(date)) {
      onValueChange(event, date);
    }
  }

  return (
    <input
      aria-label={`Pick ${mode}`}
      type={mode}
      className={`date-input ${themeVariant}`}
      defaultValue={format(value, INPUT_FORMATS[mode])}
      onChange={handleChange}
    />
  );
}
