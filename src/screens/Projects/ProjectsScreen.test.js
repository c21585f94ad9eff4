import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  createEntry,
  HARBOR,
  LEASE_DISPUTE,
} from '../../../test/harborPractice';
import {
  changeRecords,
  createDeadlineFields,
  renderProjectsTab,
} from '../../../test/projectScreens';
import { advanceTime, press, typeText } from '../../../test/renderApp';
import * as dueBadgeModule from './list/useDueBadge';

const SEARCH_LABEL = 'Project, client or matter number';
const TABLET_WINDOW = { width: 1024, height: 768, scale: 2, fontScale: 1 };

const RECORDS = {
  clients: [HARBOR, { id: 'reyes', name: 'Reyes Family' }],
  projects: [
    {
      ...LEASE_DISPUTE,
      matterNumber: '26-114',
      aliases: ['warehouse'],
      ...createDeadlineFields({ id: 'a', title: '', dueAt: '2027-01-20' }),
    },
    {
      id: 'estate',
      clientId: 'reyes',
      name: 'Probate',
      urgency: 'high',
      ...createDeadlineFields({ id: 'b', title: '', dueAt: '2027-01-11' }),
    },
  ],
  entries: [
    createEntry({ id: 'billable', durationMin: 90 }),
    createEntry({ id: 'non-billable', billable: false }),
    createEntry({ id: 'last-month', date: '2026-12-31' }),
  ],
};

function listRowNames() {
  return screen
    .queryAllByRole('button', { name: /hours this month/ })
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

afterEach(() => jest.restoreAllMocks());

test.each(['Overdue · 1', '2 days late', 'Due ≤7 days · 1', 'Wed, Jan 20'])(
  'shows %j',
  async text => {
    await renderProjectsTab(RECORDS);
    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test("a row's label has its client, urgency, due date and hours", async () => {
  await renderProjectsTab(RECORDS);
  expect(
    screen.getByLabelText(
      'Lease Dispute, Harbor Co, Normal urgency, Due Wed, Jan 20, 2027, 2.0 hours this month, 1.5 billable, 0.5 non-billable',
    ),
  ).toBeOnTheScreen();
});

test.each(['lease', 'HARBOR', '26-114', 'wareh', 'harbor dispute'])(
  'searching for %j finds the project',
  async query => {
    await renderProjectsTab(RECORDS);
    await typeText(SEARCH_LABEL, query);
    expect(listRowNames()).toEqual(['Lease Dispute']);
  },
);

test('a search without matches offers to show all', async () => {
  await renderProjectsTab(RECORDS);
  await typeText(SEARCH_LABEL, 'zoning');
  await press('Show all');
  expect(listRowNames()).toEqual(['Probate', 'Lease Dispute']);
});

describe('rendering', () => {
  // Each render of a row calls useDueBadge once with its project.
  function spyOnRowRenders() {
    const spy = jest.spyOn(dueBadgeModule, 'useDueBadge');
    return () => spy.mock.calls.map(([project]) => project.id);
  }

  test('typing does not render a row that still matches', async () => {
    await renderProjectsTab(RECORDS);
    const listRenderedIds = spyOnRowRenders();
    await typeText(SEARCH_LABEL, 'r');
    await typeText(SEARCH_LABEL, 'rb');
    expect(listRowNames()).toEqual(['Lease Dispute']);
    expect(listRenderedIds()).toEqual([]);
  });

  test("saving an entry renders only its project's row", async () => {
    const { store } = await renderProjectsTab(RECORDS);
    const listRenderedIds = spyOnRowRenders();
    await changeRecords(store, {
      entries: [createEntry({ projectId: 'estate' })],
    });
    expect(listRenderedIds()).toEqual(['estate']);
  });
});

test.each(['Add project', 'Import by paste'])(
  'the empty list offers %j',
  async title => {
    await renderProjectsTab({});
    expect(screen.getByText(title)).toBeOnTheScreen();
  },
);

describe('on a tablet', () => {
  async function renderTablet() {
    const app = await renderProjectsTab(RECORDS);
    act(() => Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW }));
    await advanceTime();
    return app;
  }

  const queryDetail = name => screen.queryByRole('heading', { name });

  test('a row opens its detail beside the list', async () => {
    await renderTablet();
    await press(/^Lease Dispute, Harbor Co/);
    expect(queryDetail('Lease Dispute')).toBeOnTheScreen();
    expect(listRowNames()).toEqual(['Probate', 'Lease Dispute']);
  });

  test('the detail stays on its project when the list is reordered', async () => {
    await renderTablet();
    await press('Due date is done', 'checkbox');
    expect(queryDetail('Probate')).toBeOnTheScreen();
  });

  test('the detail moves to the first project after a deletion', async () => {
    const { store } = await renderTablet();
    await changeRecords(store, { projects: [{ id: 'estate', deleted: true }] });
    expect(queryDetail('Lease Dispute')).toBeOnTheScreen();
  });
});
