import { act, screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  advanceTime,
  getFieldText,
  getResultText,
  pasteText,
  pressControl,
  pressKeys,
  queryResult,
  renderApp,
  restartApp,
} from '../../../test/renderApp';

describe('live result', () => {
  test('is absent for an incomplete expression', async () => {
    await renderApp();
    pressKeys('5+');
    expect(queryResult()).toBeNull();
  });

  test.each([
    ['1÷0', 'Cannot divide by zero'],
    ['√−4', 'Not a real number'],
    ['2^0.333', 'Exponent too complex'],
    ['9^9^9', 'Result too large'],
  ])('of %s is "%s"', async (keys, message) => {
    await renderApp();
    pressKeys(keys);
    await advanceTime();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('marks a rounded value', async () => {
    await renderApp();
    pressKeys('2÷3');
    expect(getResultText()).toBe('≈ 0.66666666666666666667');
  });

  test('does not delay the typed character when it is slow', async () => {
    await renderApp();
    pressKeys('2^330000');
    expect(getFieldText()).toBe('2^330000');
    expect(screen.getByText('Calculating…')).toBeOnTheScreen();
  });

  test('of a heavy stored expression does not delay launch', async () => {
    const services = await renderApp();
    pressKeys('3^200000');
    await restartApp(services);
    expect(screen.getByText('Calculating…')).toBeOnTheScreen();
  });
});

describe('a 100,000-digit result', () => {
  async function renderLongResult() {
    await renderApp();
    pressKeys('2^332192');
    await advanceTime();
  }

  test('shows its leading digits', async () => {
    await renderLongResult();
    expect(getResultText()).toMatch(/^5,705,[\d,]+…$/);
  });

  test('is copied with every digit', async () => {
    await renderLongResult();
    await pressControl(/^Result: /);
    expect(await getStringAsync()).toBe((2n ** 332192n).toString());
  });

  test('opens a full view that renders only some of its lines', async () => {
    await renderLongResult();
    await pressControl(/^100,000 digits/);
    expect(screen.getByText('Full result')).toBeOnTheScreen();
    expect(screen.getAllByText(/^[\d,]{20,}$/).length).toBeLessThan(200);
  });
});

describe('"="', () => {
  test('keeps the text of an incomplete expression', async () => {
    await renderApp();
    pressKeys('5+=');
    expect(getFieldText()).toBe('5+');
  });

  test('saves nothing for an error', async () => {
    await renderApp();
    pressKeys('1÷0=');
    await pressControl('History');
    expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
  });

  test('saves one record when pressed twice', async () => {
    await renderApp();
    pressKeys('2+3==');
    await pressControl('History');
    expect(screen.getAllByRole('button', { name: / equals / })).toHaveLength(1);
  });

  test('lets a rounded result continue exactly after a restart', async () => {
    const services = await renderApp();
    pressKeys('1÷3=');
    await restartApp(services);
    pressKeys('×3');
    expect(getResultText()).toBe('1');
  });

  test('is announced, unlike the keys before it', async () => {
    const { screenReader } = await renderApp();
    pressKeys('6×7=');
    expect(screenReader.announce.mock.calls).toEqual([['Result: 42']]);
  });

  test('gives a failure haptic for an error', async () => {
    await renderApp();
    pressKeys('1÷0=');
    expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Error);
  });
});

describe('Clear', () => {
  test('offers Undo for an unsaved expression', async () => {
    await renderApp();
    pressKeys('12+3C');
    await pressControl('Undo');
    expect(getFieldText()).toBe('12+3');
  });

  test('offers no Undo for a saved result', async () => {
    await renderApp();
    pressKeys('12+3=C');
    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('offers Undo for a value that M+ left, which the history does not hold', async () => {
    await renderApp();
    pressKeys('12+3');
    await pressControl('Memory add');
    pressKeys('C');
    expect(screen.getByText('Undo')).toBeOnTheScreen();
  });

  test('withdraws Undo once new text is typed', async () => {
    await renderApp();
    pressKeys('12+3C7');
    expect(screen.queryByText('Undo')).toBeNull();
  });
});

test('holding backspace repeats until it is released', async () => {
  await renderApp();
  pressKeys('123456789');
  const { handlers } = getByGestureTestId('Backspace-hold');
  await act(async () => handlers.onStart());
  await advanceTime(300);
  await act(async () => handlers.onFinalize());
  await advanceTime();
  expect(getFieldText()).toBe('1234');
});

describe('paste', () => {
  test('reports a clipboard without a number', async () => {
    await renderApp();
    await pasteText('see you at eight');
    expect(screen.getByText('Clipboard has no number')).toBeOnTheScreen();
  });

  test('refuses an insertion past 5,000 characters whole', async () => {
    await renderApp();
    pressKeys('12+');
    await pasteText('9'.repeat(4998));
    expect(screen.getByText('An expression can have at most 5000 characters')).toBeOnTheScreen();
    expect(getFieldText()).toBe('12+');
  });
});

test('a failed copy is reported', async () => {
  await renderApp();
  pressKeys('7');
  setStringAsync.mockRejectedValueOnce(new Error('clipboard is unavailable'));
  await pressControl('Result: 7');
  expect(screen.getByText("Couldn't copy the result")).toBeOnTheScreen();
});
