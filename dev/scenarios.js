import { listEntries } from '../src/domain/records/recordSet';
import { selectToday } from '../src/store/device/deviceSlice';
import { saveRecords } from '../src/store/records/saveRecords';
import { settingsChanged } from '../src/store/settings/settingsSlice';
import { createLargeRecordSet } from './largeScenario';
import { createLongTextRecords } from './longTextScenario';
import { createSampleRecords } from './sampleScenario';

function createLargeRecords(today) {
  const { clients, projects, entries } = createLargeRecordSet({
    entryCount: 50000,
    projectCount: 2000,
    today,
  });
  return {
    clients: Object.values(clients),
    projects: Object.values(projects),
    entries: listEntries(entries),
  };
}

const PRACTICE_SETTINGS = {
  hasSeenWelcome: true,
  dailyGoalMin: 420,
  weekStartsOn: 1,
  courtState: 'NY',
};

const SCENARIOS = {
  sample: { createRecords: createSampleRecords, settings: PRACTICE_SETTINGS },
  large: { createRecords: createLargeRecords, settings: PRACTICE_SETTINGS },
  longText: {
    createRecords: createLongTextRecords,
    settings: PRACTICE_SETTINGS,
  },
  // A fresh install, and the same after the welcome pages.
  empty: { createRecords: () => ({}), settings: {} },
  blank: { createRecords: () => ({}), settings: { hasSeenWelcome: true } },
};

export function loadScenario(store, name) {
  const { createRecords, settings } = SCENARIOS[name];
  store.dispatch(saveRecords(createRecords(selectToday(store.getState()))));
  store.dispatch(settingsChanged(settings));
}
