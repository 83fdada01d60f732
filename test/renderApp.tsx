import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createInMemoryStorage } from '../dev/inMemoryStorage';
import { createScriptedSpeechService } from '../dev/scriptedSpeechService';
import { App } from '../src/App';

const KEY_LABELS = {
  '+': 'Plus',
  '−': 'Minus',
  '×': 'Multiply',
  '÷': 'Divide',
  '^': 'Power',
  '√': 'Root',
  '%': 'Percent',
  '(': 'Open parenthesis',
  ')': 'Close parenthesis',
  '.': 'Decimal separator',
  '=': 'Equals',
  C: 'Clear',
};
/** Longer than any transition, and shorter than any toast. */
const TRANSITION_MS = 700;

let nextId = 0;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 14, 32) });
  jest.clearAllMocks();
});

export async function advanceTime(durationMs = TRANSITION_MS) {
  // Effects that one timer triggers are flushed before the timers that they start.
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 100) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

export async function renderApp({
  storage = createInMemoryStorage(),
  speech = createScriptedSpeechService({ wordIntervalMs: 10 }),
  languageTag = 'en-US',
  decimalSeparator = '.',
  uses24hourClock = true,
  isScreenReaderEnabled = false,
} = {}) {
  getLocales.mockReturnValue([
    { languageTag, languageCode: languageTag.split('-')[0], decimalSeparator },
  ]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  const services = {
    storage,
    speech,
    synthesizer: { speak: jest.fn(async () => {}), stop: jest.fn(async () => {}) },
    createId: () => `id-${(nextId += 1)}`,
    screenReader: { isEnabled: async () => isScreenReaderEnabled, announce: jest.fn() },
  };
  render(<App services={services} />);
  await advanceTime(100);
  return services;
}

export async function restartApp({ storage }) {
  await setAppState('background');
  screen.unmount();
  AppState.currentState = 'active';
  return renderApp({ storage });
}

export async function setAppState(appState) {
  AppState.currentState = appState;
  await act(async () => {
    for (const [eventName, listener] of AppState.addEventListener.mock.calls) {
      if (eventName === 'change') listener(appState);
    }
  });
}

/** Activates `element` as the platform's screen reader does. */
export function activateControl(element) {
  const { onAccessibilityTap, accessibilityActions = [] } = element.props;
  if (accessibilityActions.some(({ name }) => name === 'activate')) {
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: 'activate' } });
  } else {
    fireEvent(element, onAccessibilityTap ? 'accessibilityTap' : 'press');
  }
}

export function getField() {
  return screen.getByLabelText('Expression');
}

export function getFieldText() {
  return getField().props.value;
}

/** Presses keypad keys by their symbols; "C" is Clear. */
export function pressKeys(symbols) {
  for (const symbol of symbols)
    activateControl(screen.getByLabelText(KEY_LABELS[symbol] ?? symbol));
}

export async function pressControl(name, role = 'button') {
  activateControl(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function performAction(element, actionName) {
  expect(element.props.accessibilityActions.map(({ name }) => name)).toContain(actionName);
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export async function swipeHorizontally(gestureTestId, translationX) {
  await act(async () => {
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX },
    ]);
  });
  await advanceTime();
}

export async function pasteText(text) {
  await setStringAsync(text);
  await pressControl('Paste');
}

export async function speakTranscript({ speech }, ...alternatives) {
  speech.setNextScript({ type: 'transcript', alternatives });
  await pressControl('Speak a calculation');
}

export async function saveDialogText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await pressControl('Save');
}

export async function toggleSetting(name) {
  await pressControl('Settings');
  await pressControl(name, 'switch');
  await pressControl('Close');
}

export async function openMemoryCells() {
  await pressControl(/^Memory cell /);
  await pressControl('Edit cells');
}

export function queryResult() {
  return screen.queryByRole('button', { name: /^Result: / });
}

/** The displayed result, without the copy icon's glyph. */
export function getResultText() {
  const result = screen.getByRole('button', { name: /^Result: / });
  return within(result)
    .getAllByText(/\d/)
    .map((line) => line.props.children)
    .join('');
}
