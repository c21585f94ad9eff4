import { useState } from 'react';
import { useSelector } from 'react-redux';
import { computeDeadline } from '../../domain/deadlines/computeDeadline';
import { validatePeriod } from '../../domain/deadlines/period';
import { getServiceMethodForPreset } from '../../domain/deadlines/presets';
import { hasErrors } from '../../domain/records/validation';
import { useFormatter } from '../../hooks/useFormatter';
import { selectToday } from '../../store/device/deviceSlice';
import { selectSettings } from '../../store/settings/settingsSlice';
import { describePreset } from './calculationText';
import { describeSteps } from './stepText';

const INITIAL_FIELDS = {
  // Null follows the current date until the first edit, so that midnight never moves a chosen deadline.
  triggerDate: null,
  triggerTime: '09:00',
  amountText: '14',
  unit: 'days',
  direction: 'after',
  serviceMethod: 'electronic',
  preset: null,
};

function parseAmount(amountText) {
  return /^\d+$/.test(amountText.trim()) ? Number(amountText) : NaN;
}

function createCalculation(input, preset, formatter) {
  const result = computeDeadline(input);
  return {
    ...input,
    ...result,
    title: preset ? describePreset(preset).title : '',
    steps: describeSteps(result.steps, formatter),
  };
}

/** The calculator's fields and their result. calculation is null while errors has an entry. */
export function useCalculator() {
  const formatter = useFormatter();
  const today = useSelector(selectToday);
  const { courtState, closures } = useSelector(selectSettings);
  const [fields, setFields] = useState(INITIAL_FIELDS);

  const input = {
    triggerAt: `${fields.triggerDate ?? today}T${fields.triggerTime}`,
    amount: parseAmount(fields.amountText),
    unit: fields.unit,
    direction: fields.direction,
    serviceMethod: fields.serviceMethod,
    allowsServiceDays: fields.preset?.allowsServiceDays ?? true,
    state: courtState,
    closures,
  };
  const errors = validatePeriod(input);
  const calculation = hasErrors(errors)
    ? null
    : createCalculation(input, fields.preset, formatter);

  function changeFields(changes) {
    setFields(previous => ({
      ...previous,
      triggerDate: previous.triggerDate ?? today,
      ...changes,
    }));
  }

  function applyPreset(preset) {
    changeFields({
      preset,
      amountText: String(preset.amount),
      unit: 'days',
      direction: preset.direction,
      serviceMethod: getServiceMethodForPreset(preset, fields.serviceMethod),
    });
  }

  return { fields, input, errors, calculation, changeFields, applyPreset };
}
