import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
  runRowAction,
  typeText,
} from '../../../test/renderApp';
import { selectCustomTriggerWords } from '../../store/triggerWords/triggerWordSelectors';

const STATUS_CALL = { id: 'sc', word: 'sc', expansion: 'Status call about' };
const TABLET_WINDOW = { width: 1024, height: 768, scale: 2, fontScale: 1 };

async function openTriggerWords(triggerWords = [STATUS_CALL]) {
  const { store } = await renderApp({ records: { triggerWords } });
  await openTab('Settings');
  await press(/^Trigger words/);
  return { listWords: () => selectCustomTriggerWords(store.getState()) };
}

async function fillNewWord(word, expansion) {
  await press('New trigger word');
  await typeText('Trigger word', word);
  await typeText('Expands to', expansion);
}

test('search looks in words and expansions', async () => {
  await openTriggerWords();
  await typeText('Word or phrase', 'status');
  expect(screen.getAllByText(/^;/).map(text => text.children.join(''))).toEqual(
    [';sc', ';stat'],
  );
});

test('a search without matches says so', async () => {
  await openTriggerWords();
  await typeText('Word or phrase', 'zoning');
  expect(screen.getByText('No trigger word matches')).toBeOnTheScreen();
});

test('a new word expands on Log with its defaults', async () => {
  await openTriggerWords();
  await fillNewWord(';intake', 'Intake call with');
  await press('Non-billable', 'radio');
  await typeText('Default time in hours', '0.3');
  await press('Save');
  await press('Back');
  await openTab('Log');
  await typeText('Type an entry…', ';intake Reyes');
  await press('Review typed entry');

  expect(screen.getByDisplayValue('Intake call with Reyes')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('0.3')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Billable' })).not.toBeChecked();
});

test('the preview follows the form, with the rounded duration', async () => {
  await openTriggerWords();
  await fillNewWord('intake', 'Intake call with');
  await typeText('Default time in hours', '10m');
  expect(screen.getByTestId('trigger-word-preview')).toHaveTextContent(
    /;intake.*Intake call with.*0\.2 h/,
  );
});

test('a duplicate word shows its error and is not saved', async () => {
  const { listWords } = await openTriggerWords();
  await fillNewWord('SC', 'Site call');
  await press('Save');
  expect(
    screen.getByText('You already have this trigger word.'),
  ).toBeOnTheScreen();
  expect(listWords()).toHaveLength(1);
});

test('a double tap on Save creates one word', async () => {
  const { listWords } = await openTriggerWords([]);
  await fillNewWord('intake', 'Intake call with');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();
  expect(listWords()).toHaveLength(1);
});

test('editing changes the word in place', async () => {
  const { listWords } = await openTriggerWords();
  await press(/^;sc,/);
  await typeText('Expands to', 'Weekly call');
  await press('Save');
  expect(listWords()).toMatchObject([{ id: 'sc', expansion: 'Weekly call' }]);
});

test('leaving an edited form asks first', async () => {
  await openTriggerWords();
  await fillNewWord('intake', '');
  await press('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the editor deletes a word', async () => {
  const { listWords } = await openTriggerWords();
  await press(/^;sc,/);
  await press('Delete trigger word');
  expect(listWords()).toEqual([]);
});

test('Undo restores a deleted word', async () => {
  const { listWords } = await openTriggerWords();
  await runRowAction(/^;sc,/, 'delete');
  expect(listWords()).toEqual([]);
  await press('Undo');
  expect(listWords()).toMatchObject([STATUS_CALL]);
});

describe('built-in words', () => {
  test('open without editable fields', async () => {
    await openTriggerWords();
    await press(/^;tc,/);
    expect(screen.getByText(/cannot be changed/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Expands to')).toBeNull();
  });

  test('duplicate into a custom word', async () => {
    const { listWords } = await openTriggerWords([]);
    await press(/^;tc,/);
    await press('Duplicate');
    await typeText('Trigger word', 'call');
    await press('Save');
    expect(listWords()).toMatchObject([
      {
        word: 'call',
        expansion: 'Telephone conference with client regarding',
        builtIn: false,
      },
    ]);
  });

  test('the editor names the built-in that a word overrides', async () => {
    await openTriggerWords();
    await fillNewWord('Rev', '');
    expect(
      screen.getByText(/^Replaces the built-in ;rev, “Review and analyze”/),
    ).toBeOnTheScreen();
  });

  test.each([
    ';tc, Call about, Replaces the built-in',
    ';tc, Telephone conference with client regarding, Replaced by your own',
  ])('the list marks an override: %s', async name => {
    await openTriggerWords([{ id: 'tc', word: 'tc', expansion: 'Call about' }]);
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('on a tablet', () => {
  async function editInPane() {
    const app = await openTriggerWords();
    act(() => Dimensions.set({ window: TABLET_WINDOW, screen: TABLET_WINDOW }));
    await advanceTime();
    await press(/^;sc,/);
    await typeText('Expands to', 'Weekly call');
    return app;
  }

  test('the editor opens beside the list', async () => {
    await editInPane();
    expect(screen.getByRole('button', { name: /^;sc,/ })).toBeSelected();
  });

  test('choosing another word asks before it drops changes', async () => {
    await editInPane();
    await press(/^;tc,/);
    await press('Keep editing');
    expect(screen.getByDisplayValue('Weekly call')).toBeOnTheScreen();
  });

  test('saving updates the list', async () => {
    await editInPane();
    await press('Save');
    expect(
      screen.getByRole('button', { name: ';sc, Weekly call' }),
    ).toBeOnTheScreen();
  });
});
