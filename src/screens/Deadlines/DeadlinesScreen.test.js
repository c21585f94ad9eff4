import { screen } from '@testing-library/react-native';
import {
  choosePreset,
  chooseService,
  expectDeadline,
  openCalculator,
  setAmount,
  setTriggerDate,
} from '../../../test/calculatorActions';
import { HARBOR_RECORDS } from '../../../test/harborPractice';
import { getLease } from '../../../test/projectScreens';
import {
  advanceTime,
  openTab,
  pickDate,
  press,
  restartApp,
  typeText,
} from '../../../test/renderApp';

async function saveToLeaseDispute() {
  await press('Save as project');
  await press(/^Existing project/);
  await press(/Lease Dispute/, 'radio');
}

test.each(['', '0', '1000', '1.5', '1e2'])(
  'the amount "%s" shows an error and no result',
  async amountText => {
    await openCalculator();
    await setAmount(amountText);
    expect(
      screen.getByText('Enter a whole number from 1 to 999.'),
    ).toBeOnTheScreen();
    expect(screen.queryByTestId('deadline-result')).toBeNull();
  },
);

test('a trigger date outside the supported years shows an error and no result', async () => {
  await openCalculator();
  await setTriggerDate('1925-03-03');
  expect(
    screen.getByText('Choose a date from 1950 to 2199.'),
  ).toBeOnTheScreen();
  expect(screen.queryByTestId('deadline-result')).toBeNull();
});

test('an hour period counts from the chosen time', async () => {
  await openCalculator();
  await press(/^Period/);
  await press('Hours', 'radio');
  await press('Done');
  await press(/^Trigger time/);
  await pickDate('2027-01-13T14:17');
  expectDeadline(/^at 4:17\sAM$/);
});

test('shows the cautious date', async () => {
  await openCalculator();
  await setTriggerDate('2025-03-03');
  await setAmount('12');
  await chooseService('Mail');
  expect(
    screen.getByText('Cautious date: Tue, Mar 18, 2025'),
  ).toBeOnTheScreen();
});

test('an uncertain holiday can be added as a closure', async () => {
  await openCalculator({ settings: { courtState: 'PA' } });
  await setTriggerDate('2027-03-12');
  await press('Add as closure');
  expectDeadline('Mon, Mar 29, 2027');
});

test('removing a closure restores the deadline', async () => {
  await openCalculator({ settings: { closures: ['2027-01-27'] } });
  await press(/^Closures/);
  await press('Remove Wed, Jan 27, 2027');
  await press('Done');
  expectDeadline('Wed, Jan 27, 2027');
});

test('remembers the court state and closures after a restart', async () => {
  const app = await openCalculator();
  await press(/^Court state/);
  await typeText('State or territory', 'tx');
  await press('Texas', 'radio');
  await press(/^Closures/);
  await press('Add a closure');
  await pickDate('2027-02-03T12:00');

  await restartApp(app);
  await openTab('Deadlines');

  expect(
    screen.getByRole('button', { name: 'Court state, Texas' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Closures, Feb 3, 2027' }),
  ).toBeOnTheScreen();
});

test('mail adds no days to a preset that runs from entry', async () => {
  await openCalculator();
  await choosePreset(/^Fee motion/);
  await chooseService('Mail');
  expectDeadline('Wed, Jan 27, 2027');
});

test('a preset names the saved deadline', async () => {
  const { store } = await openCalculator({ records: HARBOR_RECORDS });
  await choosePreset(/^Answer complaint/);
  await saveToLeaseDispute();
  expect(getLease(store).deadlines).toMatchObject([
    { title: 'Answer complaint', dueAt: '2027-02-03' },
  ]);
});

test('a chosen preset opens the other presets', async () => {
  await openCalculator();
  await choosePreset(/^Answer complaint/);
  await press(/^Answer complaint/);
  await press(/^Discovery responses/, 'radio');
  expectDeadline('Tue, Feb 16, 2027');
});

test('a quick amount sets the period', async () => {
  await openCalculator();
  await press(/^Period/);
  await press('21 days');
  await press('Done');
  expectDeadline('Wed, Feb 3, 2027');
});

test('editing the period removes the preset', async () => {
  await openCalculator();
  await choosePreset(/^Answer complaint/);
  await setAmount('20');
  expect(screen.queryByText('Answer complaint')).toBeNull();
});

test('a later deadline does not replace the due date of a project', async () => {
  const { store } = await openCalculator({ records: HARBOR_RECORDS });
  await saveToLeaseDispute();
  await setAmount('60');
  await saveToLeaseDispute();
  const { dueDate, deadlines } = getLease(store);
  expect(dueDate).toBe('2027-01-27');
  expect(deadlines).toHaveLength(2);
});

test('a deadline name that is too long cannot be saved', async () => {
  await openCalculator();
  await press('Save as project');
  await typeText('Deadline name', 'x'.repeat(121));
  expect(screen.getByRole('button', { name: /^New project/ })).toBeDisabled();
});

describe('at midnight', () => {
  const LAST_MINUTE = { records: HARBOR_RECORDS, now: '2027-01-13T23:59:00' };
  const TWO_MINUTES_MS = 120000;

  test('an unedited calculator moves to the new day', async () => {
    await openCalculator(LAST_MINUTE);
    await advanceTime(TWO_MINUTES_MS);
    expectDeadline('Thu, Jan 28, 2027');
  });

  test('an edited calculation keeps its trigger date', async () => {
    await openCalculator(LAST_MINUTE);
    await setAmount('21');
    await advanceTime(TWO_MINUTES_MS);
    expectDeadline('Wed, Feb 3, 2027');
  });

  test('the deadline that is being saved does not change', async () => {
    const { store } = await openCalculator(LAST_MINUTE);
    await press('Save as project');
    await press(/^Existing project/);
    await advanceTime(TWO_MINUTES_MS);
    await press(/Lease Dispute/, 'radio');
    expect(getLease(store).dueDate).toBe('2027-01-27');
  });
});

describe('a saved calculation', () => {
  async function openSavedCalculation(options) {
    const app = await openCalculator({ records: HARBOR_RECORDS, ...options });
    await chooseService('Mail');
    await saveToLeaseDispute();
    await setAmount('60');
    await press('Saved calculations');
    await press(/Filing deadline/);
    return app;
  }

  test('reopens with its own steps', async () => {
    await openSavedCalculation();
    expect(
      screen.getByText('Day 14, counting weekends and holidays'),
    ).toBeOnTheScreen();
  });

  test('is shared as text', async () => {
    const { services } = await openSavedCalculation();
    await press('Share as text');
    expect(services.files.shareText).toHaveBeenCalledWith(
      expect.stringContaining('Filing deadline\nDeadline: Mon, Feb 1, 2027'),
    );
  });

  test('reports a failure to share', async () => {
    const { services } = await openSavedCalculation();
    services.files.shareText.mockRejectedValue(new Error('Share failed'));
    await press('Share as text');
    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  });

  test('leaves the deadline on its project when deleted', async () => {
    const { store } = await openSavedCalculation();
    await press('Delete calculation');
    expect(screen.getByText('No saved calculations.')).toBeOnTheScreen();
    expect(getLease(store).dueDate).toBe('2027-02-01');
  });

  test('says that it was deleted when another screen deleted it', async () => {
    await openSavedCalculation();
    await press(/Lease Dispute/);
    await press('How Filing deadline was counted');
    await press('Delete calculation');
    await press('Back');
    expect(screen.getByText('This calculation was deleted.')).toBeOnTheScreen();
  });

  test('is restored by Undo', async () => {
    await openSavedCalculation();
    await press('Delete calculation');
    await press('Undo');
    expect(screen.getByText('Filing deadline')).toBeOnTheScreen();
  });
});
