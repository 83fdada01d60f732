import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import {
  advanceTime,
  getFieldText,
  getResultText,
  openMemoryCells,
  pasteText,
  pressControl,
  pressKeys,
  renderApp,
  saveDialogText,
  speakTranscript,
  swipeHorizontally,
} from '../test/renderApp';

const RECORD_NAME = '74.5×4+37 equals 335';

test('acceptance 1: a fresh install has one screen, an empty history and M1 = 0', async () => {
  await renderApp();
  expect(screen.getAllByRole('tab')).toHaveLength(1);
  expect(screen.getByRole('button', { name: 'Memory cell M1: 0' })).toBeOnTheScreen();
  await pressControl('History');
  expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
});

test('acceptance 2: a typed expression has a live result, and "=" saves it', async () => {
  await renderApp();
  pressKeys('74.5×4+37');
  expect(getResultText()).toBe('335');
  pressKeys('=');
  await pressControl('History');
  expect(screen.getByRole('button', { name: RECORD_NAME })).toBeOnTheScreen();
});

test('acceptance 3: a spoken calculation shows its expression and result', async () => {
  const services = await renderApp();
  await speakTranscript(services, '74 point 5 times 4 plus 37');
  expect(getFieldText()).toBe('74.5×4+37');
  expect(getResultText()).toBe('335');
});

test('acceptance 4: a denied permission opens the voice error sheet', async () => {
  const { speech } = await renderApp();
  speech.setNextScript({ type: 'error', error: 'permission' });
  await pressControl('Speak a calculation');
  expect(screen.getByText('Microphone is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open system settings' })).toBeOnTheScreen();
});

test('acceptance 5: a swipe switches to screen 2, which can be renamed', async () => {
  await renderApp();
  pressKeys('1+1');
  await pressControl('Add screen');
  pressKeys('2×8');
  await pressControl('Screen 1', 'tab');
  await swipeHorizontally('tab-strip-swipe', -80);
  expect(getFieldText()).toBe('2×8');
  await pressControl('Screen 2', 'tab');
  await saveDialogText('Screen name', 'Budget');
  expect(screen.getByRole('tab', { selected: true })).toHaveTextContent('Budget');
});

test('acceptance 6: tapping the result copies it', async () => {
  await renderApp();
  pressKeys('74.5×4+37');
  await pressControl('Result: 335');
  expect(screen.getByText('Copied')).toBeOnTheScreen();
  expect(await getStringAsync()).toBe('335');
});

test('acceptance 7: paste inserts a grouped amount at the cursor', async () => {
  await renderApp();
  pressKeys('2+');
  await pasteText('1,250.50');
  expect(getFieldText()).toBe('2+1250.50');
});

test.each([
  ['200+10%', '220'],
  ['10%200', '20'],
  ['3√27', '3'],
  ['5^3', '125'],
])('acceptance 8: %s gives %s', async (keys, expected) => {
  await renderApp();
  pressKeys(keys);
  expect(getResultText()).toBe(expected);
});

test('acceptance 9: 2^200 shows all 61 digits', async () => {
  await renderApp();
  pressKeys('2^200');
  expect(getResultText().replaceAll(',', '')).toBe((2n ** 200n).toString());
});

test('acceptance 10: a swiped record is gone, and Undo restores it within 4 s', async () => {
  await renderApp();
  pressKeys('74.5×4+37=');
  await pressControl('History');
  await swipeHorizontally('history-row-swipe', 200);
  expect(screen.queryByRole('button', { name: RECORD_NAME })).toBeNull();
  await advanceTime(3000);
  await pressControl('Undo');
  expect(screen.getByRole('button', { name: RECORD_NAME })).toBeOnTheScreen();
});

test('acceptance 11: a record is tagged through its time, and found by that tag', async () => {
  await renderApp();
  pressKeys('74.5×4+37=');
  await advanceTime(60_000);
  pressKeys('1+1=');
  await pressControl('History');
  await pressControl('14:32');
  await saveDialogText('Tag', 'Invoice 12');
  expect(screen.getByText('Invoice 12')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Search tags and expressions'), 'Invoice');
  await advanceTime();
  expect(screen.getByRole('button', { name: / equals / })).toHaveAccessibleName(RECORD_NAME);
});

test('acceptance 12: M+ twice on 50 makes the cell VAT 100, which MR inserts', async () => {
  await renderApp();
  await openMemoryCells();
  await pressControl('Add cell');
  await saveDialogText('Cell name', 'VAT');
  await pressControl('Memory cell VAT: 0', 'radio');
  await pressControl('Back');
  pressKeys('50');
  await pressControl('Memory add');
  await pressControl('Memory add');
  expect(screen.getByRole('button', { name: 'Memory cell VAT: 100' })).toBeOnTheScreen();
  await pressControl('Memory recall');
  expect(getFieldText()).toBe('100');
});
