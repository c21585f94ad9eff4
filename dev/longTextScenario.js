import { LIMITS } from '../src/domain/records/validation';
import { createSampleRecords } from './sampleScenario';

const NAME_SUFFIX =
  ' and Affiliated International Holdings, Successors in Interest, Consolidated Multidistrict Proceedings and Related Cross-Appeals';
const NARRATIVE_SUFFIX =
  '; analyze supplemental production and privilege log, confer with co-counsel and revise outline accordingly'.repeat(
    6,
  );

const lengthenName = record => ({
  ...record,
  name: (record.name + NAME_SUFFIX).slice(0, LIMITS.nameLength).trim(),
});

/** The sample practice with names at their limit and long narratives, for checking layouts. */
export function createLongTextRecords(today) {
  const records = createSampleRecords(today);
  return {
    ...records,
    clients: records.clients.map(lengthenName),
    projects: records.projects.map(lengthenName),
    entries: records.entries.map(entry => ({
      ...entry,
      narrative: entry.narrative + NARRATIVE_SUFFIX,
    })),
  };
}
