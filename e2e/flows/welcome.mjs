export const flows = [
  {
    name: 'follows a horizontal scroll to the next page',
    scenario: 'empty',
    async run(page) {
      await page.getByText('Say it, and it’s logged').hover();
      await page.mouse.wheel(page.viewportSize().width, 0);
      await page.getByLabel('Page 2 of 3').waitFor();
    },
  },
];
