import { fireEvent, screen } from '@testing-library/react-native';

import { createInMemoryStorage } from '../../../dev/inMemoryStorage';
import { writeSampleData } from '../../../dev/sampleData';
import {
  advanceTime,
  getFieldText,
  performAction,
  pressControl,
  pressKeys,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

const getRecord = (name) => screen.getByRole('button', { name });
const listRecordNames = () =>
  screen
    .queryAllByRole('button', { name: / equals / })
    .map(({ props }) => props.accessibilityLabel);

async function renderHistory(keys, options) {
  const services = await renderApp(options);
  pressKeys(keys);
  await pressControl('History');
  return services;
}

async function renderSampleHistory(preset) {
  const storage = createInMemoryStorage();
  await writeSampleData(storage, preset);
  return renderHistory('', { storage });
}

test('records are grouped by day', async () => {
  await renderSampleHistory('everyday');
  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings.slice(0, 4)).toEqual(['History', 'Today', 'Yesterday', 'Thursday, January 7']);
});

test('only a window of 10,000 records is rendered', async () => {
  await renderSampleHistory('limits');
  expect(listRecordNames().length).toBeGreaterThan(0);
  expect(listRecordNames().length).toBeLessThan(50);
});

test('times follow a 12-hour device setting', async () => {
  await renderHistory('1+1=', { uses24hourClock: false });
  expect(screen.getByText(/^2:32\sPM$/)).toBeOnTheScreen();
});

test('records survive a restart', async () => {
  const services = await renderApp();
  pressKeys('1+1=');
  await restartApp(services);
  await pressControl('History');
  expect(listRecordNames()).toEqual(['1+1 equals 2']);
});

test.each([
  ['Insert expression', '5×(2+3)'],
  ['Insert result', '5×5'],
])('"%s" returns to the calculator with %s', async (actionName, expected) => {
  await renderHistory('2+3=5×');
  await pressControl('2+3 equals 5');
  await pressControl(actionName);
  expect(getFieldText()).toBe(expected);
});

test('a double tap on "Insert result" inserts once', async () => {
  await renderHistory('2+3=C');
  await pressControl('2+3 equals 5');
  const button = screen.getByRole('button', { name: 'Insert result' });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();
  expect(getFieldText()).toBe('5');
});

test('one Undo restores several quick deletions', async () => {
  await renderHistory('1+1=2+2=3+3=');
  await performAction(getRecord('3+3 equals 6'), 'delete');
  await performAction(getRecord('1+1 equals 2'), 'delete');
  await pressControl('Undo');
  expect(listRecordNames().sort()).toEqual(['1+1 equals 2', '2+2 equals 4', '3+3 equals 6']);
});

test('Undo does not restore a deletion whose own Undo has expired', async () => {
  await renderHistory('1+1=2+2=');
  await performAction(getRecord('2+2 equals 4'), 'delete');
  await advanceTime(4000);
  await performAction(getRecord('1+1 equals 2'), 'delete');
  await pressControl('Undo');
  expect(listRecordNames()).toEqual(['1+1 equals 2']);
});

test.each([
  [false, 0],
  [true, 1],
])(
  'with a screen reader enabled: %s, %i Undo button remains after 4 s',
  async (isScreenReaderEnabled, buttonCount) => {
    await renderHistory('1+1=', { isScreenReaderEnabled });
    await performAction(getRecord('1+1 equals 2'), 'delete');
    await advanceTime(3500);
    expect(screen.queryAllByText('Undo')).toHaveLength(buttonCount);
  },
);

test('a search without a match says so', async () => {
  await renderHistory('1+1=');
  fireEvent.changeText(screen.getByLabelText('Search tags and expressions'), 'rent');
  await advanceTime();
  expect(screen.getByText('No matches')).toBeOnTheScreen();
});

test('"Clear all" deletes every record after confirmation', async () => {
  await renderHistory('1+1=2+2=');
  await pressControl('Clear all');
  await pressControl('Clear all');
  expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
});

test('cancelling "Clear all" keeps the records', async () => {
  await renderHistory('1+1=');
  await pressControl('Clear all');
  await pressControl('Cancel');
  expect(listRecordNames()).toEqual(['1+1 equals 2']);
});

test('Undo does not follow the user back to the keypad', async () => {
  await renderHistory('1+1=');
  await performAction(getRecord('1+1 equals 2'), 'delete');
  await pressControl('Back');
  expect(screen.queryByText('Undo')).toBeNull();
});
