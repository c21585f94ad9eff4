import { screen } from '@testing-library/react-native';
import {
  chooseService,
  expectDeadline,
  openCalculator,
  setAmount,
  setTriggerDate,
} from '../calculatorActions';
import { openTab, press, typeText } from '../renderApp';

async function enterMarchPeriod() {
  await openCalculator();
  await setTriggerDate('2025-03-03');
  await setAmount('14');
}

test('check 4: 14 days after Monday, March 3 end on Monday, March 17', async () => {
  await enterMarchPeriod();
  expectDeadline('Mon, Mar 17, 2025');
});

test('check 4: a period that ends on a Saturday moves to Monday', async () => {
  await enterMarchPeriod();
  await setAmount('12');
  expect(screen.getByText('Sat, Mar 15')).toBeOnTheScreen();
  expectDeadline('Mon, Mar 17, 2025');
});

test('check 5: service by mail adds 3 days and the step log lists them', async () => {
  await enterMarchPeriod();
  await chooseService('Mail');
  expectDeadline('Thu, Mar 20, 2025');
  expect(
    screen.getByText('3 days added for mail · Rule 6(d)'),
  ).toBeOnTheScreen();
});

test('check 6: a year outside the holiday table gives a result with a warning', async () => {
  await openCalculator();
  await setTriggerDate('2041-06-20');
  expectDeadline('Fri, Jul 5, 2041');
  expect(screen.getByText('Holiday data may be incomplete')).toBeOnTheScreen();
});

test.each([
  ['7', /^Due ≤7 days/],
  ['14', /^Later/],
])(
  'check 7: a %s-day deadline saved as a new project is urgent and listed under %s',
  async (amountText, group) => {
    await openCalculator();
    await setAmount(amountText);
    await press('Save as project');
    await press(/^New project/);
    await typeText('Project name', 'Dock Permit');
    await typeText('Client', 'Harbor Co');
    await press('Save deadline');
    await openTab('Projects');

    expect(screen.getByRole('heading', { name: group })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {
        name: /^Dock Permit, Harbor Co, High urgency/,
      }),
    ).toBeOnTheScreen();
  },
);
