import { screen } from '@testing-library/react-native';

import { createInMemoryStorage } from '../dev/inMemoryStorage';
import {
  advanceTime,
  getFieldText,
  pressControl,
  pressKeys,
  renderApp,
  setAppState,
} from '../test/renderApp';

test('no input is taken before the first read settles', async () => {
  await renderApp({
    storage: { ...createInMemoryStorage(), getItem: () => new Promise(() => {}) },
  });
  expect(screen.queryByLabelText('Equals')).toBeNull();
});

test('leaving the foreground writes a pending record', async () => {
  const { storage } = await renderApp();
  pressKeys('6×7=');
  await setAppState('background');
  expect(storage.getEntries().history).toContain('6×7');
});

test('a failed read shows a notice', async () => {
  const storage = createInMemoryStorage();
  storage.rejectReads(true);
  await renderApp({ storage });
  expect(screen.getByText(/^Some saved data couldn't be read/)).toBeOnTheScreen();
});

test('repeated write failures show a notice', async () => {
  const { storage } = await renderApp();
  storage.rejectWrites(true);
  for (const key of '123') {
    pressKeys(key);
    await advanceTime();
  }
  expect(screen.getByText(/^Changes aren't being saved/)).toBeOnTheScreen();
});

test('a toast is announced', async () => {
  const { screenReader } = await renderApp();
  pressKeys('7');
  await pressControl('Result: 7');
  expect(screenReader.announce).toHaveBeenCalledWith('Copied');
});

test('the error boundary returns to the calculator with its data', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  function startRecognition() {
    throw new Error('startRecognition throws in this test');
  }
  await renderApp({ speech: { startRecognition } });
  pressKeys('12+3');
  await pressControl('Speak a calculation');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressControl('Try again');
  expect(getFieldText()).toBe('12+3');
  consoleError.mockRestore();
});
