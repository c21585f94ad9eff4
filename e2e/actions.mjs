export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Runs in the page. */
async function waitForPointerEvents(element) {
  while (
    !element.disabled &&
    getComputedStyle(element).pointerEvents === 'none'
  ) {
    await new Promise(resolve => setTimeout(resolve, 50));
  }
}

/** Presses the visible button whose accessible name contains name, or matches it when it is a RegExp. */
export async function pressButton(page, name) {
  const button = page.getByRole('button', { name }).last();

  // Playwright scrolls the page while it retries a click that the double-tap guard blocks.
  await button.evaluate(waitForPointerEvents);
  await button.click();
}

/** Picks `YYYY-MM-DD` or `HH:mm` in an open date picker dialog. */
export async function pickDate(page, value) {
  await page.getByLabel(/^Pick (date|time)$/).fill(value);
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Done' })
    .click();
}

/** Drags locator horizontally by distance points; a negative distance is leftward. */
export async function swipe(page, locator, distance) {
  const { x, y, width, height } = await locator.boundingBox();
  const startX = x + width / 2 - distance / 2;
  await page.mouse.move(startX, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(startX + distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
