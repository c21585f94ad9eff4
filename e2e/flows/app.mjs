import { pressButton } from '../actions.mjs';
import { setControls } from '../preview.mjs';

export const flows = [
  {
    name: 'opens the stored data after a failed read is retried',
    async run(page) {
      await setControls(page, { storageFault: 'read' });
      await page.reload();
      await page.getByText('Your records could not be opened').waitFor();
      await setControls(page, { storageFault: 'none' });
      await pressButton(page, 'Try again');
      await page.getByRole('tab', { name: 'Log' }).waitFor();
    },
  },
];
