import { getDatePart, getTimePart } from '../../domain/deadlines/courtClock';
import { COVERED_YEARS } from '../../domain/deadlines/holidays';
import { i18n } from '../../locales/i18n';
import { formatMoment } from './formatMoment';

function describePeriod({ amount, unit, direction }) {
  if (Number.isNaN(amount)) {
    return i18n.t('deadlines.period.invalid');
  }
  const length = i18n.t(`deadlines.period.${unit}`, { count: amount });
  return i18n.t(`deadlines.period.${direction}`, { length });
}

export function describePreset(preset) {
  const { title, trigger, rule } = i18n.t(`deadlines.presets.${preset.id}`, {
    returnObjects: true,
  });
  const period = describePeriod({ ...preset, unit: 'days' });
  return {
    title,
    subtitle: i18n.t('deadlines.period.presetDetail', {
      period,
      trigger,
      rule,
    }),
  };
}

export function getStateName(state) {
  return state
    ? i18n.t(`deadlines.states.${state}`)
    : i18n.t('deadlines.state.notChosen');
}

function describeClosures(closures, { formatDate }) {
  if (closures.length === 0) {
    return i18n.t('common.none');
  }
  return closures.length === 1
    ? formatDate(closures[0], 'shortWithYear')
    : i18n.t('deadlines.period.days', { count: closures.length });
}

/** Returns `[{ name, label, value }]`. The trigger time is listed only where it affects the result. */
export function describeInputs(input, formatter) {
  const { triggerAt, unit, serviceMethod, state, closures } = input;
  const values = {
    triggerDate: formatter.formatDate(getDatePart(triggerAt), 'full'),
    ...(unit === 'hours' && {
      triggerTime: formatter.formatTime(getTimePart(triggerAt)),
    }),
    period: describePeriod(input),
    service: i18n.t(`deadlines.service.methods.${serviceMethod}`),
    state: getStateName(state),
    closures: describeClosures(closures, formatter),
  };
  return Object.entries(values).map(([name, value]) => ({
    name,
    label: i18n.t(`deadlines.fields.${name}`),
    value,
  }));
}

export function describeCautiousDate({ resultAt, reason }, formatter) {
  return {
    title: i18n.t('deadlines.cautious.title', {
      date: formatMoment(resultAt, 'full', formatter),
    }),
    message: i18n.t(`deadlines.cautious.${reason}`),
  };
}

export function describeWarning(
  { code, reason, date, name, note },
  state,
  formatter,
) {
  if (code === 'uncertainHoliday') {
    const dateText = formatter.formatDate(date, 'medium');
    return {
      title: i18n.t('deadlines.uncertain.title', { name }),
      message: i18n.t('deadlines.uncertain.message', { note, date: dateText }),
    };
  }
  return {
    title: i18n.t('deadlines.incomplete.title'),
    message: i18n.t(`deadlines.incomplete.${reason}`, {
      state: getStateName(state),
      ...COVERED_YEARS,
    }),
  };
}

function joinLines(lines) {
  return lines.filter(Boolean).join('\n');
}

function formatLabelledLine({ label, value }) {
  return i18n.t('deadlines.calculation.line', { label, value });
}

/** Returns the whole calculation as plain text. It names no client or project. */
export function createShareText(calculation, formatter) {
  const { title, resultAt, unit, state, steps, warnings, cautious } =
    calculation;
  const deadline = {
    label: i18n.t('deadlines.calculation.deadline'),
    value: formatMoment(resultAt, 'full', formatter),
  };
  const notices = [
    ...(cautious ? [describeCautiousDate(cautious, formatter)] : []),
    ...warnings.map(warning => describeWarning(warning, state, formatter)),
  ];
  const paragraphs = [
    [
      title,
      formatLabelledLine(deadline),
      i18n.t(`deadlines.result.end.${unit}`),
    ],
    ...notices.map(notice => [notice.title, notice.message]),
    describeInputs(calculation, formatter).map(formatLabelledLine),
    [
      i18n.t('deadlines.steps.title'),
      ...steps.map(
        (step, index) => `${index + 1}. ${step.replaceAll('\n', '\n   ')}`,
      ),
    ],
    [i18n.t('deadlines.result.verify')],
  ];
  return paragraphs.map(joinLines).join('\n\n');
}
