/** What the app writes must pass the file validators, or sync stops and a backup is refused. */
import fc from 'fast-check';
import { createDeadlineInput } from '../../../test/createDeadlineInput';
import { createEntry, HARBOR_RECORDS } from '../../../test/harborPractice';
import { launchStore } from '../../../test/launchStore';
import { parseBackup, serializeBackup } from '../../domain/backup/backupFile';
import { computeDeadline } from '../../domain/deadlines/computeDeadline';
import { COURT_STATES } from '../../domain/deadlines/holidays';
import { toPaused, toRunning, toStopped } from '../../domain/timers/timer';
import { saveCalculation } from '../calculations/saveCalculation';
import { draftChanged, selectDrafts } from '../drafts/draftsSlice';
import { selectEntry } from '../entries/entrySelectors';
import { changeEntry } from '../entries/entryThunks';
import { saveRecords } from '../records/saveRecords';
import { saveDraft } from '../review/finishReview';
import { reviewEntry } from '../review/openReview';
import { reviewFieldText } from '../review/reviewInput';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const [{ id: PROJECT_ID }] = HARBOR_RECORDS.projects;

async function launchPractice() {
  const store = await launchStore();
  store.dispatch(saveRecords(HARBOR_RECORDS));
  return store;
}

async function expectValidBackup(store) {
  const text = await serializeBackup(store.getState(), Date.now());
  expect((await parseBackup(text)).errorCode).toBeUndefined();
}

beforeEach(() => jest.useFakeTimers());

test('an edit is valid whatever sync did to its entry meanwhile', async () => {
  const timeFields = [toStopped(30), toPaused(0), toRunning(0, Date.now())];
  const edits = fc.record({
    initialFields: fc.constantFrom(...timeFields),
    durationMin: fc.constantFrom(null, 0, 12, 1446),
    syncedChanges: fc.constantFrom({ deleted: true }, toStopped(6), {}),
  });

  await fc.assert(
    fc.asyncProperty(edits, async edit => {
      const store = await launchPractice();
      const { dispatch, getState } = store;
      dispatch(saveRecords({ entries: [createEntry(edit.initialFields)] }));
      dispatch(reviewEntry(selectEntry(getState(), 'entry')));
      const [{ id }] = selectDrafts(getState());
      dispatch(draftChanged({ id, durationMin: edit.durationMin }));
      dispatch(changeEntry('entry', edit.syncedChanges));
      dispatch(saveDraft(id));

      await expectValidBackup(store);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a draft and its saved entry are valid whatever the text says', async () => {
  const phrases = fc.constantFrom(
    ...['@lease', '#timer', '#0h', '#1.27h', '#99999h', '#0.4m', ';tc'],
    ...['on the Lease Dispute', 'forty hours', 'ninety seconds', 'and then'],
    ...['yesterday', 'on February 30', 'on January 5 0050', '99999 days ago'],
  );

  await fc.assert(
    fc.asyncProperty(fc.array(phrases, { minLength: 1 }), async parts => {
      const store = await launchPractice();
      const text = parts.join(' ');
      store.dispatch(reviewFieldText({ text, expandedSpans: [] }));
      for (const { id } of selectDrafts(store.getState())) {
        store.dispatch(saveDraft(id));
      }

      await expectValidBackup(store);
    }),
    PROPERTY_OPTIONS,
  );
});

test('a saved calculation and its deadline are valid for any period', async () => {
  const periods = fc.record({
    triggerAt: fc.constantFrom('2025-03-09T02:30', '2040-12-20T23:59'),
    amount: fc.integer({ min: 1, max: 999 }),
    unit: fc.constantFrom('days', 'hours'),
    direction: fc.constantFrom('after', 'before'),
    serviceMethod: fc.constantFrom('electronic', 'mail'),
    state: fc.constantFrom(null, ...COURT_STATES),
  });

  await fc.assert(
    fc.asyncProperty(periods, async period => {
      const store = await launchPractice();
      const input = createDeadlineInput(period);
      const result = { ...computeDeadline(input), title: 'Answer', steps: [] };
      store.dispatch(saveCalculation({ ...input, ...result }, PROJECT_ID));

      await expectValidBackup(store);
    }),
    PROPERTY_OPTIONS,
  );
});
