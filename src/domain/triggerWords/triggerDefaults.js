import sortBy from 'lodash-es/sortBy';

/** Returns the default tags of spans, each `{ start, triggerWord }`. As with typed tags, the last one wins. */
export function getTriggerDefaults(spans) {
  let triggerBillable = null;
  let defaultDurationMin = null;
  for (const { triggerWord } of sortBy(spans, 'start')) {
    triggerBillable = triggerWord.defaultBillable ?? triggerBillable;
    defaultDurationMin = triggerWord.defaultDurationMin ?? defaultDurationMin;
  }
  return { triggerBillable, defaultDurationMin };
}
