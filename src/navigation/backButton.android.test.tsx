import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { advanceTime, pressControl, renderApp } from '../../test/renderApp';

async function pressBack() {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

test.each([
  ['the settings drawer', 'Settings', 'button'],
  ['the history', 'History', 'button'],
  ['the listening sheet', 'Speak a calculation', 'button'],
  ['the cell picker', /^Memory cell /, 'button'],
  ['the rename dialog', 'Screen 1', 'tab'],
])('Back closes %s', async (_title, controlName, role) => {
  const { speech } = await renderApp();
  speech.setNextScript({ type: 'pending' });
  await pressControl(controlName, role);
  await pressBack();
  expect(screen.getByRole('button', { name: 'Equals' })).toBeOnTheScreen();
});

test('Back closes a picker and leaves the drawer under it open', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Decimal places');
  await pressBack();
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
