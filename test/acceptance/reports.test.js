import { act, fireEvent, screen } from '@testing-library/react-native';
import sumBy from 'lodash-es/sumBy';
import { Dimensions } from 'react-native';
import { createDraft } from '../../src/domain/entries/draft';
import { toPaused } from '../../src/domain/timers/timer';
import { draftsAdded } from '../../src/store/drafts/draftsSlice';
import { commitImport } from '../../src/store/importing/importThunks';
import { createEntry, HARBOR_RECORDS, TODAY } from '../harborPractice';
import {
  advanceTime,
  openTab,
  pickDate,
  press,
  renderApp,
  runRowAction,
  typeText,
} from '../renderApp';
import { readSharedRows, REPORT_RECORDS } from '../reportPractice';
import { runInTimeZone } from '../runInTimeZone';

const TABLET_WINDOW = { width: 1024, height: 768, scale: 2, fontScale: 1 };

async function openReports({ records = REPORT_RECORDS, ...options } = {}) {
  const app = await renderApp({
    records,
    settings: { weekStartsOn: 1 },
    ...options,
  });
  await openTab('Reports');
  return app;
}

const getSummary = () => screen.getByRole('summary').props['aria-label'];
const getTotalHours = () => parseFloat(getSummary());

function sumSharedHours(files) {
  const rows = readSharedRows(files);
  return sumBy(rows, row => Math.round(row.hours * 100)) / 100;
}

async function filterBy(rowName, optionName) {
  await press(/^Filter/);
  await press(rowName);
  await press(optionName, 'radio');
  await press(/^Show \d|^No entries match/);
}

describe('export', () => {
  test('check 10: the CSV rows of a month by client sum to the total on screen', async () => {
    const { services } = await openReports();
    await press('Month', 'radio');
    await press('By client');
    await press('Export CSV');

    expect(getTotalHours()).toBe(3.7);
    expect(sumSharedHours(services.files)).toBe(3.7);
  });

  test('three imported 20-minute entries sum to the total on screen', async () => {
    const { services, store } = await openReports({ records: HARBOR_RECORDS });
    const lines = ['Call', 'Email', 'Letter'].map(
      narrative => `entry,Lease Dispute,2027-01-12,0:20,y,${narrative}`,
    );
    await act(async () => store.dispatch(commitImport(lines.join('\n'))));
    await press('Export CSV');

    expect(getTotalHours()).toBe(0.99);
    expect(sumSharedHours(services.files)).toBe(0.99);
  });

  test('exports only what the filter matches', async () => {
    const { services } = await openReports();
    await filterBy(/All clients/, 'Reyes Family');
    await press('Export CSV');

    expect(readSharedRows(services.files)).toMatchObject([
      { client: 'Reyes Family', narrative: 'Draft inventory' },
    ]);
  });

  test('exports one group from its page', async () => {
    const { services } = await openReports();
    await press(/^Harbor Co/);
    await press('Export these entries');

    expect(sumSharedHours(services.files)).toBe(2.3);
  });

  test('is busy until the share sheet closes', async () => {
    const { services } = await openReports();
    services.files.shareFile.mockReturnValue(new Promise(() => {}));
    await press('Export CSV');

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeBusy();
  });

  test('shows the progress of a long export', async () => {
    await openReports();
    await press('Custom', 'radio');
    await press('All time');
    // With a second between clock readings, each of the two months takes its own slice.
    let nowMs = Date.now();
    const clock = jest
      .spyOn(Date, 'now')
      .mockImplementation(() => (nowMs += 1000));

    fireEvent.press(screen.getByRole('button', { name: 'Export CSV' }));
    await act(async () => jest.advanceTimersByTime(1));
    clock.mockRestore();

    expect(screen.getByText('Exporting 50%')).toBeOnTheScreen();
  });

  test('shows a failure and retries', async () => {
    const { services } = await openReports();
    services.files.shareFile.mockRejectedValueOnce(new Error('disk full'));
    await press('Export CSV');
    expect(
      screen.getByText('The export could not be shared'),
    ).toBeOnTheScreen();

    await press('Try again');

    expect(services.files.shareFile).toHaveBeenCalledTimes(2);
  });

  test('is disabled for a period without entries', async () => {
    await openReports();
    await press('Next week');

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled();
  });
});

describe('periods', () => {
  test.each([
    ['Pacific/Pago_Pago', -11],
    ['America/New_York', -4],
    ['UTC', 0],
    ['Asia/Kathmandu', 5.75],
    ['Pacific/Kiritimati', 14],
  ])('in %s, September 1 is in September and not in August', (zone, offset) =>
    runInTimeZone(zone, async () => {
      await openReports({
        records: {
          ...HARBOR_RECORDS,
          entries: [createEntry({ date: '2026-09-01' })],
        },
        now: '2026-09-01T00:30:00',
      });
      expect(new Date().getTimezoneOffset() + offset * 60).toBe(0);

      await press('Month', 'radio');
      expect(screen.getByText('September 2026')).toBeOnTheScreen();
      expect(getTotalHours()).toBe(0.5);

      await press('Previous month');
      expect(getTotalHours()).toBe(0);
    }),
  );

  test.each([
    ['Monday', 1, ['Saturday, January 16', 'Sunday, January 17'], 2],
    ['Sunday', 0, ['Saturday, January 16'], 1],
  ])(
    'the week strip and the report agree on a weekend when weeks start on %s',
    async (weekday, weekStartsOn, expectedDays, expectedHours) => {
      const entries = ['2027-01-16', '2027-01-17'].map(date =>
        createEntry({ id: date, date, durationMin: 60 }),
      );
      await renderApp({
        records: { ...HARBOR_RECORDS, entries },
        settings: { weekStartsOn },
      });
      const stripLabels = screen
        .getAllByRole('button', { name: /January \d+, 1\.0 hours/ })
        .map(day => day.props.accessibilityLabel);
      await openTab('Reports');

      expect(stripLabels).toEqual(expectedDays.map(day => `${day}, 1.0 hours`));
      expect(getTotalHours()).toBe(expectedHours);
    },
  );

  test('returns to this week from another one', async () => {
    await openReports();
    await press('Previous week');
    await press('Jan 4 – 10, 2027. Return to this week');

    expect(screen.getByText('Jan 11 – 17, 2027')).toBeOnTheScreen();
  });

  test('moves to the new day at midnight', async () => {
    await openReports({ now: '2027-01-13T23:59:00' });
    await press('Day', 'radio');
    await advanceTime(120000);

    expect(screen.getByText('Thu, Jan 14, 2027')).toBeOnTheScreen();
  });

  test.each([
    ['Last month', 2],
    ['This year', 3.7],
    ['All time', 5.7],
  ])('the quick choice %s has %d hours', async (name, expectedHours) => {
    await openReports();
    await press('Custom', 'radio');
    await press(name);

    expect(getTotalHours()).toBe(expectedHours);
  });

  test('reports on picked dates', async () => {
    await openReports();
    await press('Custom', 'radio');
    await press(/^From/);
    await pickDate('2027-01-12T12:00');
    await press('Show 6 days');

    expect(getTotalHours()).toBe(2);
  });
});

describe('summary and groups', () => {
  test('shows the billable share', async () => {
    await openReports();
    expect(screen.getByText('billable · 77%')).toBeOnTheScreen();
  });

  test('describes the chart in text', async () => {
    await openReports();
    expect(
      screen.getByRole('img', {
        name: /^Hours per day.*Tue, Jan 12, 2027, 0.8 hours: 0.0 billable, 0.8 non-billable/,
      }),
    ).toBeOnTheScreen();
  });

  test.each([
    ['By client', 'Harbor Co, 2.3 hours: 1.5 billable, 0.8 non-billable'],
    [
      'By project',
      'Dock Permit, Harbor Co, 0.8 hours: 0.0 billable, 0.8 non-billable',
    ],
    ['By date', 'Today, 1.2 hours: 1.2 billable, 0.0 non-billable'],
  ])('%s lists "%s"', async (grouping, name) => {
    await openReports();
    await press(grouping);

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('says that a timer is outside the totals', async () => {
    await openReports({
      records: { ...HARBOR_RECORDS, entries: [createEntry(toPaused(60000))] },
    });
    expect(
      screen.getByText('1 unfinished timer is not in these totals.'),
    ).toBeOnTheScreen();
  });

  test('opens a draft that is outside the totals', async () => {
    const { store } = await openReports();
    const draft = createDraft('draft', {
      date: TODAY,
      narrative: 'Call clerk',
    });
    act(() => store.dispatch(draftsAdded([draft])));
    await press('Review the draft');
    expect(screen.getByDisplayValue('Call clerk')).toBeOnTheScreen();
  });

  test('shortens the grouping chips in a narrow row', async () => {
    await openReports();
    const chip = screen.getByRole('button', { name: 'By client' });
    fireEvent(chip, 'layout', { nativeEvent: { layout: { width: 288 } } });
    expect(chip).toHaveTextContent('Client');
  });

  test('invites the first entry', async () => {
    await openReports({ records: {} });
    expect(screen.getByText('No time logged yet.')).toBeOnTheScreen();
  });

  test('an edit in a group changes the report behind it', async () => {
    await openReports();
    await press(/^Harbor Co/);
    await runRowAction(/Prepare exhibits/, 'markBillable');
    await press('Back');

    expect(getSummary()).toBe('3.5 hours: 3.5 billable, 0.0 non-billable');
  });

  test('an entry opens in Review from its group', async () => {
    await openReports();
    await press(/^Harbor Co/);
    await press(/Review notice/);
    await typeText('Narrative', 'Review notice of default');
    await press('Save');

    expect(screen.getByText('Review notice of default')).toBeOnTheScreen();
  });

  test('a tablet keeps its group open when an edit reorders the groups', async () => {
    await openReports();
    act(() => Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW }));
    await advanceTime();
    await runRowAction(/Review notice/, 'delete');

    expect(screen.getByText('Prepare exhibits')).toBeOnTheScreen();
  });
});

describe('filter', () => {
  test('by billable status', async () => {
    await openReports();
    await press(/^Filter/);
    await press('Non-billable', 'radio');
    await press('Show 1 entry');

    expect(getTotalHours()).toBe(0.8);
  });

  test('finds a closed project by name', async () => {
    await openReports();
    await press(/^Filter/);
    await press(/All projects/);
    await typeText('Project, client or matter number', 'dock');
    await press(/Dock Permit/, 'radio');
    await press('Show 1 entry');

    expect(getTotalHours()).toBe(0.8);
  });

  test('is removed through its chip', async () => {
    await openReports();
    await filterBy(/All clients/, 'Reyes Family');
    await press('Remove filter Reyes Family');

    expect(getTotalHours()).toBe(3.5);
  });

  test('is cleared from the empty state', async () => {
    await openReports();
    await press('Previous week');
    await filterBy(/All clients/, 'Harbor Co');
    await press('Clear filters');

    expect(getTotalHours()).toBe(0.2);
  });
});
