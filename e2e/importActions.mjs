import { openTab, pressButton } from './actions.mjs';

export async function openImport(page) {
  await openTab(page, 'Settings');
  await pressButton(page, /^Import/);
  await page.getByLabel('Rows to import').waitFor();
}

/** Opens Import and pastes lines. The real clipboard is bypassed because parallel pages share it. */
export async function pasteLines(page, lines) {
  await openImport(page);
  await page.evaluate(text => {
    window.preview.services.clipboard.getText = async () => text;
  }, lines.join('\n'));
  await pressButton(page, /^Paste$/);
}

/** Returns a table of lineCount lines, header included. */
export function createTimesheet(lineCount) {
  const rows = Array.from(
    { length: lineCount - 1 },
    (_, index) =>
      `2026-0${1 + (index % 9)}-15,Northgate Foods,Supply Contract ${index % 40},0.${1 + (index % 9)},${index % 7 ? 'yes' : 'no'},Review exhibit ${index + 1}`,
  );
  return ['Date,Client,Project,Hours,Billable,Notes', ...rows];
}
