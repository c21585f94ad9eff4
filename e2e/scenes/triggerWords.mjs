import { openTab, pressButton } from '../actions.mjs';

async function openList(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Trigger words/);
}

async function searchFor(page, query) {
  await openList(page);
  await page.getByRole('searchbox').last().fill(query);
}

async function saveNewWord(page, { word, expansion, hours = '' }) {
  await pressButton(page, 'New trigger word');
  await page.getByLabel('Trigger word', { exact: true }).fill(word);
  await page.getByLabel('Expands to').fill(expansion);
  await page.getByLabel('Default time in hours').fill(hours);
  await pressButton(page, 'Save');
}

async function overrideBuiltIn(page) {
  await openList(page);
  await saveNewWord(page, { word: 'tc', expansion: 'Call with client re' });
}

export const scenes = [
  { name: 'list', run: openList },
  { name: 'empty', scenario: 'blank', run: openList },
  { name: 'search', run: page => searchFor(page, 'draft') },
  { name: 'no-matches', run: page => searchFor(page, 'zoning') },
  { name: 'overridden', run: overrideBuiltIn },
  {
    name: 'long-text',
    async run(page) {
      await openList(page);
      await saveNewWord(page, {
        word: 'multidistrictmotions',
        expansion:
          'Draft and revise the consolidated opposition brief. '.repeat(19),
        hours: '23.75',
      });
    },
  },
  {
    name: 'new',
    async run(page) {
      await openList(page);
      await pressButton(page, 'New trigger word');
    },
  },
  {
    name: 'edit',
    async run(page) {
      await openList(page);
      await pressButton(page, /^;sc,/);
    },
  },
  {
    name: 'invalid',
    async run(page) {
      await openList(page);
      await saveNewWord(page, { word: 'my word', expansion: '', hours: '30' });
    },
  },
  {
    name: 'built-in',
    async run(page) {
      await overrideBuiltIn(page);
      await pressButton(page, /^;tc, Telephone/);
    },
  },
  {
    name: 'duplicate',
    async run(page) {
      await searchFor(page, 'admin');
      await pressButton(page, /^;admin,/);
      await pressButton(page, 'Duplicate');
    },
  },
];
