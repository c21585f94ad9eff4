import { isWeekendDay } from '../../domain/deadlines/excludedDays';
import { getYear } from '../../domain/deadlines/holidays';
import { i18n } from '../../locales/i18n';
import { formatMoment } from './formatMoment';

function describeSkippedDay({ date, kind, name, isObserved }, formatter) {
  return i18n.t(`deadlines.skippedDays.${kind}`, {
    date: formatter.formatDate(date, 'medium'),
    name: isObserved
      ? i18n.t('deadlines.skippedDays.observed', { name })
      : name,
  });
}

/** A weekend fits in one line; any other run of days gets a line for each day. */
function describeSkip({ skippedDays, direction, rule }, formatter) {
  const isOnlyWeekend = skippedDays.every(isWeekendDay);
  const days = isOnlyWeekend
    ? i18n.t(
        `deadlines.skippedDays.weekend.${skippedDays.length > 1 ? 'both' : skippedDays[0].kind}`,
      )
    : i18n.t('deadlines.period.days', { count: skippedDays.length });
  const summary = i18n.t('deadlines.steps.skipped', {
    days,
    rule,
    context: direction,
  });
  const dayLines = isOnlyWeekend
    ? []
    : skippedDays.map(day => describeSkippedDay(day, formatter));
  return [summary, ...dayLines];
}

function describeStep(step, formatter) {
  if (step.code === 'skipped') {
    return describeSkip(step, formatter);
  }
  const context = step.reason ?? step.serviceMethod ?? step.direction;
  return [i18n.t(`deadlines.steps.${step.code}`, { ...step, context })];
}

/** Returns one text for each dated step of computeDeadline: its date, its summary and any remarks, one a line. */
export function describeSteps(steps, formatter) {
  const years = steps.filter(step => step.at).map(step => getYear(step.at));
  const dateStyle = new Set(years).size > 1 ? 'full' : 'medium';
  const lineGroups = [];
  for (const step of steps) {
    if (step.at) {
      lineGroups.push([formatMoment(step.at, dateStyle, formatter)]);
    }
    lineGroups.at(-1).push(...describeStep(step, formatter));
  }
  return lineGroups.map(lines => lines.join('\n'));
}
