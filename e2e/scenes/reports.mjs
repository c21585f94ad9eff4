import { openTab, pressButton } from '../actions.mjs';
import { closeSheet } from '../logActions.mjs';

const choose = (page, name) => page.getByRole('radio', { name }).last().click();

async function openLastWeek(page) {
  await openTab(page, 'Reports');
  await pressButton(page, 'Previous week');
}

async function openMonth(page) {
  await openTab(page, 'Reports');
  await choose(page, 'Month');
}

async function openCustomRange(page) {
  await openTab(page, 'Reports');
  await choose(page, 'Custom');
}

async function openQuickRange(page, name) {
  await openCustomRange(page);
  await pressButton(page, name);
}

async function openFilter(page) {
  await openMonth(page);
  await pressButton(page, 'Filter, all entries');
}

async function filterByClient(page, status) {
  await openFilter(page);
  await choose(page, status);
  await pressButton(page, 'All clients');
  await choose(page, 'Harbor Co');
  await pressButton(page, /^Show \d|^No entries match/);
}

async function openGroup(page) {
  await openMonth(page);
  await pressButton(page, /^Harbor Co.* hours:/);
}

async function search(page, query) {
  await pressButton(page, 'Search entries');
  await page.getByRole('searchbox').fill(query);
}

export const scenes = [
  { name: 'week', run: openLastWeek },
  { name: 'uncounted-timer', run: page => openTab(page, 'Reports') },
  {
    name: 'uncounted-draft',
    async run(page) {
      await page.getByPlaceholder('Type an entry…').fill('Call clerk #0.2h');
      await pressButton(page, 'Review typed entry');
      await closeSheet(page);
      await openTab(page, 'Reports');
    },
  },
  {
    name: 'day',
    async run(page) {
      await openTab(page, 'Reports');
      await choose(page, 'Day');
      await pressButton(page, 'By project');
    },
  },
  {
    name: 'month',
    async run(page) {
      await openMonth(page);
      await pressButton(page, 'Previous month');
      await pressButton(page, 'By date');
    },
  },
  { name: 'custom-range', run: openCustomRange },
  { name: 'quarter', run: page => openQuickRange(page, 'Last quarter') },
  {
    name: 'large-year',
    scenario: 'large',
    run: page => openQuickRange(page, 'Last year'),
  },
  {
    name: 'large-all-time',
    scenario: 'large',
    run: page => openQuickRange(page, 'All time'),
  },
  { name: 'filter', run: openFilter },
  {
    name: 'filter-projects',
    async run(page) {
      await openFilter(page);
      await pressButton(page, 'All projects');
    },
  },
  { name: 'filtered', run: page => filterByClient(page, /^Billable/) },
  { name: 'empty-filter', run: page => filterByClient(page, 'Non-billable') },
  { name: 'empty', scenario: 'blank', run: page => openTab(page, 'Reports') },
  {
    name: 'empty-period',
    async run(page) {
      await openTab(page, 'Reports');
      await pressButton(page, 'Next week');
    },
  },
  { name: 'group', run: openGroup },
  {
    name: 'export-failed',
    controls: { shareFault: 'failed' },
    async run(page) {
      await openTab(page, 'Reports');
      await pressButton(page, 'Export CSV');
    },
  },
  {
    name: 'long-text',
    scenario: 'longText',
    async run(page) {
      await openLastWeek(page);
      await pressButton(page, 'By project');
    },
  },
  { name: 'long-text-group', scenario: 'longText', run: openGroup },
  { name: 'search', run: page => search(page, '') },
  { name: 'search-results', run: page => search(page, 'harbor draft') },
  { name: 'search-no-matches', run: page => search(page, 'zoning') },
  {
    name: 'search-large',
    scenario: 'large',
    async run(page) {
      await search(page, 'review');
      await page.getByText('newest first').waitFor();
    },
  },
];
