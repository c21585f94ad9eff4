import deviceStorage from '../../../test/fixtures/formatVersion1/deviceStorage.json';
import { launchStore } from '../../../test/launchStore';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { selectDrafts } from '../drafts/draftsSlice';
import { selectEntriesOnDate, selectTimers } from '../entries/entrySelectors';
import { selectClients, selectProjects } from '../projects/projectSelectors';
import { selectSettings } from '../settings/settingsSlice';
import { selectCustomTriggerWords } from '../triggerWords/triggerWordSelectors';

// Installed apps hold data like this sample, so it must never be regenerated.
test.each([
  ['clients', selectClients, [{ name: 'Harbor Co' }]],
  [
    'projects',
    selectProjects,
    [{ name: 'Lease Dispute', deadlines: [{ dueAt: '2025-03-17' }] }],
  ],
  [
    'March entries',
    state => selectEntriesOnDate(state, '2025-03-10'),
    [{ durationMin: 30, narrative: 'Reviewed the draft lease' }],
  ],
  [
    'February entries',
    state => selectEntriesOnDate(state, '2025-02-28'),
    [{ billable: false, narrative: 'Call Peña, re "lease" § 4' }],
  ],
  ['timers', selectTimers, [{ state: 'paused', elapsedMs: 600000 }]],
  ['trigger words', selectCustomTriggerWords, [{ word: 'tc' }]],
  ['drafts', selectDrafts, [{ narrative: 'Emailed the broker' }]],
  [
    'calculations',
    state => Object.values(state.calculations),
    [{ resultAt: '2025-03-17' }],
  ],
  ['settings', selectSettings, { roundingMin: 15 }],
])(
  'opens the %s of format version 1 storage',
  async (description, selectValue, expectedValue) => {
    const store = await launchStore({
      storage: createMemoryStorage(deviceStorage),
    });

    expect(selectValue(store.getState())).toMatchObject(expectedValue);
  },
);
