import { fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';

import {
  advanceTime,
  getFieldText,
  getResultText,
  pressControl,
  pressKeys,
  renderApp,
  restartApp,
  setAppState,
  swipeHorizontally,
  toggleSetting,
} from '../../../test/renderApp';
import { THEMES } from '../../constants/themes';

const isDrawerOpen = () => screen.queryByRole('heading', { name: 'Settings' }) !== null;
const isScreenKeptAwake = () =>
  screen.UNSAFE_root.findAll(({ type }) => type.name === 'WakeLock').length > 0;

test('a swipe from the edge opens the drawer', async () => {
  await renderApp();
  await swipeHorizontally('drawer-open-swipe', 200);
  expect(isDrawerOpen()).toBe(true);
});

test('a short swipe leaves the drawer closed', async () => {
  await renderApp();
  await swipeHorizontally('drawer-open-swipe', 30);
  expect(isDrawerOpen()).toBe(false);
});

test('the open drawer hides the keypad from screen readers', async () => {
  await renderApp();
  await pressControl('Settings');
  expect(screen.queryByRole('button', { name: 'Equals' })).toBeNull();
});

test('a key gives a light haptic by default', async () => {
  await renderApp();
  pressKeys('1');
  expect(Haptics.impactAsync).toHaveBeenCalledWith(Haptics.ImpactFeedbackStyle.Light);
});

test('a key gives no haptic when vibration is off', async () => {
  await renderApp();
  await toggleSetting('Vibrate on key press');
  Haptics.impactAsync.mockClear();
  pressKeys('1');
  expect(Haptics.impactAsync).not.toHaveBeenCalled();
});

test('full screen hides both system bars', async () => {
  await renderApp();
  await toggleSetting('Full screen');
  expect(
    [StatusBar, NavigationBar].map((bar) => screen.UNSAFE_getByType(bar).props.hidden),
  ).toEqual([true, true]);
});

describe('keeping the screen on', () => {
  test('is off by default', async () => {
    await renderApp();
    expect(useKeepAwake).not.toHaveBeenCalled();
  });

  test('applies on the calculator', async () => {
    await renderApp();
    await toggleSetting('Keep screen on');
    expect(isScreenKeptAwake()).toBe(true);
  });

  test('ends on the history screen', async () => {
    await renderApp();
    await toggleSetting('Keep screen on');
    await pressControl('History');
    expect(isScreenKeptAwake()).toBe(false);
  });

  test('ends in the background', async () => {
    await renderApp();
    await toggleSetting('Keep screen on');
    await setAppState('background');
    expect(isScreenKeptAwake()).toBe(false);
  });
});

test('the decimal comma applies to the field and the result', async () => {
  await renderApp();
  pressKeys('1234.5');
  await pressControl('Settings');
  await pressControl('Decimal separator');
  await pressControl('Close');
  expect([getFieldText(), getResultText()]).toEqual(['1234,5', '1.234,5']);
});

test('the first launch takes the separator from the device', async () => {
  await renderApp({ decimalSeparator: ',' });
  pressKeys('1.5');
  expect(getFieldText()).toBe('1,5');
});

test('grouping can be turned off', async () => {
  await renderApp();
  await toggleSetting('Group thousands');
  pressKeys('1234567');
  expect(getResultText()).toBe('1234567');
});

test('the number of decimal places applies to the result', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Decimal places');
  await pressControl('2', 'radio');
  await pressControl('More decimal places');
  await pressControl('Done');
  await pressControl('Close');
  pressKeys('2÷3');
  expect(getResultText()).toBe('≈ 0.667');
});

test('a theme applies at once', async () => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Sepia', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: THEMES.sepia.colors.text,
  });
});

test('a setting survives a restart', async () => {
  const services = await renderApp();
  await toggleSetting('Keep screen on');
  await restartApp(services);
  await pressControl('Settings');
  expect(screen.getByRole('switch', { name: 'Keep screen on' })).toBeChecked();
});

test.each([
  ['its English name', 'czech'],
  ['its native name without diacritics', 'cestina'],
])('a voice language is found by %s', async (_title, query) => {
  await renderApp();
  await pressControl('Settings');
  await pressControl('Voice language');
  fireEvent.changeText(screen.getByLabelText('Search languages'), query);
  await advanceTime();
  expect(screen.getByRole('radio')).toHaveAccessibleName('Čeština, Czech');
});
