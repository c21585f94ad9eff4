import { pressButton } from '../actions.mjs';
import { createTimesheet, openImport, pasteLines } from '../importActions.mjs';

const TIMESHEET = [
  'Date\tClient\tMatter\tHours\tBillable\tDescription\tRate',
  '1/4/2027\tHarbor Co\tLease Dispute\t1.5\tYes\tReview rent ledger and notice of default\t350',
  '1/5/2027\tNorthgate Foods\tSupply Contract\t2:15\tYes\tDraft indemnity clause\t350',
  '1/6/2027\tFirm\tRecruiting\t0.5\tNo\tInterview summer associate\t0',
];

const MIXED_ROWS = [
  'client,Harbor Co,HARB',
  'project,Northgate Foods,Supply Contract,2027-03-01',
  'entry,Supply Contract,2027-01-05,1.5,y,Draft indemnity clause',
  'entry,Supply Contract,2027-02-30,0.4,y,Call with buyer',
  'entry,Zoning Appeal,2027-01-06,2,y,Prepare hearing outline',
  'word,wk,Weekly status call with client regarding',
];

const LONG_NAME =
  'Consolidated Intercontinental Shipping and Warehousing Holdings';
const LONG_ROWS = [
  'Date,Client,Project,Hours,Notes',
  `14/1/2027,${LONG_NAME},In re ${LONG_NAME} Securities Litigation,23.75,${'Review and annotate production. '.repeat(20)}`,
  `1/14/2027,Harbor Co,Lease Dispute,${'about an hour '.repeat(9)},Call`,
  '3/4/2026,Harbor Co,Lease Dispute,1,Call',
];

async function previewLines(page, lines) {
  await pasteLines(page, lines);
  await page.getByRole('button', { name: /valid row/ }).waitFor();
}

async function importLines(page, lines) {
  await pasteLines(page, lines);
  await pressButton(page, /^Import .* valid/);
  await page.getByText(/^Imported/).waitFor();
}

function scrollToLine(page, lineNumber) {
  return page
    .getByRole('button', { name: `Line ${lineNumber} ` })
    .evaluate(element => element.scrollIntoView());
}

export const scenes = [
  { name: 'empty', run: openImport },
  {
    name: 'line-examples',
    async run(page) {
      await openImport(page);
      await page.getByRole('radio', { name: 'Line by line' }).click();
    },
  },
  { name: 'preview', run: page => previewLines(page, TIMESHEET) },
  {
    name: 'rows',
    async run(page) {
      await previewLines(page, MIXED_ROWS);
      await scrollToLine(page, 1);
    },
  },
  {
    name: 'edit-line',
    async run(page) {
      await previewLines(page, MIXED_ROWS);
      await pressButton(page, '2 errors');
      await pressButton(page, 'Line 4');
    },
  },
  {
    name: 'unreadable',
    run: page => previewLines(page, ['Called Lee, half an hour']),
  },
  {
    name: 'duplicates',
    async run(page) {
      await pasteLines(page, MIXED_ROWS.slice(0, 1));
      await page.getByText('Nothing new here').waitFor();
    },
  },
  {
    name: 'long-text',
    async run(page) {
      await previewLines(page, LONG_ROWS);
      await scrollToLine(page, 2);
    },
  },
  {
    name: 'reading',
    async run(page) {
      await openImport(page);
      await page.clock.pauseAt(new Date('2027-01-13T16:00:00-05:00'));
      await page
        .getByLabel('Rows to import')
        .fill(createTimesheet(200).join('\n'));
    },
  },
  { name: 'large', run: page => previewLines(page, createTimesheet(5000)) },
  { name: 'refused', run: page => pasteLines(page, createTimesheet(7312)) },
  { name: 'summary', run: page => importLines(page, TIMESHEET) },
  { name: 'summary-with-errors', run: page => importLines(page, MIXED_ROWS) },
];
