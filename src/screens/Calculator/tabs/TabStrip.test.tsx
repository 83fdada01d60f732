import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getFieldText,
  performAction,
  pressControl,
  pressKeys,
  renderApp,
  restartApp,
  saveDialogText,
  swipeHorizontally,
} from '../../../../test/renderApp';

const getActiveTab = () => screen.getByRole('tab', { selected: true });

async function renderTwoScreens() {
  const services = await renderApp();
  pressKeys('11');
  await pressControl('Add screen');
  pressKeys('22');
  return services;
}

async function holdTab(name) {
  fireEvent(screen.getByRole('tab', { name }), 'longPress');
  await advanceTime();
}

test('a swipe to the right shows the previous screen', async () => {
  await renderTwoScreens();
  await swipeHorizontally('tab-strip-swipe', 80);
  expect(getFieldText()).toBe('11');
});

test('a swipe past the last screen does not wrap', async () => {
  await renderTwoScreens();
  await swipeHorizontally('tab-strip-swipe', -80);
  expect(getFieldText()).toBe('22');
});

test('an accessibility action switches screens', async () => {
  await renderTwoScreens();
  await performAction(getActiveTab(), 'previous');
  expect(getFieldText()).toBe('11');
});

test('the active screen survives a restart', async () => {
  await restartApp(await renderTwoScreens());
  expect(getFieldText()).toBe('22');
});

test('an 11th screen is refused', async () => {
  await renderApp();
  for (let index = 0; index < 10; index += 1) fireEvent.press(screen.getByLabelText('Add screen'));
  expect(screen.getByText('You can have up to 10 screens')).toBeOnTheScreen();
  expect(screen.getAllByRole('tab')).toHaveLength(10);
});

test('an empty name resets the tab to its number', async () => {
  await renderApp();
  await pressControl('Screen 1', 'tab');
  await saveDialogText('Screen name', 'Budget');
  await pressControl('Screen Budget', 'tab');
  await saveDialogText('Screen name', ' ');
  expect(getActiveTab()).toHaveTextContent('1');
});

test('a name over 24 characters stays in the dialog with a message', async () => {
  await renderApp();
  await pressControl('Screen 1', 'tab');
  await saveDialogText('Screen name', 'x'.repeat(25));
  expect(screen.getByText('Use at most 24 characters')).toBeOnTheScreen();
});

test('a name that looks like a template stays text', async () => {
  await renderApp();
  await pressControl('Screen 1', 'tab');
  await saveDialogText('Screen name', '$t(common.save) {{a}}<b>');
  expect(getActiveTab()).toHaveAccessibleName('Screen $t(common.save) {{a}}<b>');
});

test('a long press deletes a screen after confirmation, and renumbers the rest', async () => {
  await renderTwoScreens();
  await holdTab('Screen 1');
  await pressControl('Delete');
  expect(screen.getByRole('tab')).toHaveAccessibleName('Screen 1');
  expect(getFieldText()).toBe('22');
});

test('deleting the active screen activates its neighbour', async () => {
  await renderTwoScreens();
  await performAction(getActiveTab(), 'delete');
  await pressControl('Delete');
  expect(getFieldText()).toBe('11');
});

test('the last screen cannot be deleted', async () => {
  await renderApp();
  await holdTab('Screen 1');
  expect(screen.getByText("The last screen can't be deleted")).toBeOnTheScreen();
});
