import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import {
  getUnitRange,
  includesDate,
  shiftRange,
} from '../../domain/reports/dateRanges';
import { selectToday } from '../../store/device/deviceSlice';
import { selectWeekStartsOn } from '../../store/settings/settingsSlice';

/** The period on screen; unit is 'day', 'week', 'month' or 'custom'. */
export function useReportPeriod() {
  const today = useSelector(selectToday);
  const weekStartsOn = useSelector(selectWeekStartsOn);
  const [unit, setUnit] = useState('week');
  const [customRange, setCustomRange] = useState(null);
  // Null follows today, also across midnight.
  const [anchorDate, setAnchorDate] = useState(null);

  const range = useMemo(
    () =>
      unit === 'custom'
        ? customRange
        : getUnitRange(unit, anchorDate ?? today, weekStartsOn),
    [unit, customRange, anchorDate, today, weekStartsOn],
  );

  function shiftPeriod(step) {
    const shiftedRange = shiftRange(range, step);
    if (!shiftedRange) {
      return;
    }
    if (unit === 'custom') {
      setCustomRange(shiftedRange);
    } else {
      setAnchorDate(
        includesDate(shiftedRange, today) ? null : shiftedRange.startDate,
      );
    }
  }

  function showCustomRange(newRange) {
    setCustomRange(newRange);
    setUnit('custom');
  }

  return {
    unit,
    range,
    includesToday: includesDate(range, today),
    setUnit,
    shiftPeriod,
    showCustomRange,
    returnToToday: () => setAnchorDate(null),
  };
}
