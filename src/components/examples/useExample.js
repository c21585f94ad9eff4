import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectToday } from '../../store/device/deviceSlice';
import { selectSettings } from '../../store/settings/settingsSlice';
import { parseExample } from './parseExample';

/** Returns `{ text, spans, drafts }` for an example, under the user's rounding. */
export function useExample(name, mode) {
  const settings = useSelector(selectSettings);
  const today = useSelector(selectToday);
  return useMemo(
    () => parseExample(name, { mode, settings, today }),
    [name, mode, settings, today],
  );
}
