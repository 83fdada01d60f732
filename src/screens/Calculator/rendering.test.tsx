import { pressKeys, renderApp, getFieldText } from '../../../test/renderApp';

const mockRenderedNames = new Set();

// Every element that is created belongs to a component that has just rendered.
jest.mock('react/jsx-runtime', () => mockTrackElements(jest.requireActual('react/jsx-runtime')));
jest.mock('react/jsx-dev-runtime', () =>
  mockTrackElements(jest.requireActual('react/jsx-dev-runtime')),
);

function mockTrackElements(runtime) {
  const trackCalls =
    (createElement) =>
    (type, ...rest) => {
      mockRenderedNames?.add(type.type?.name ?? type.name);
      return createElement(type, ...rest);
    };
  return {
    ...runtime,
    jsx: trackCalls(runtime.jsx),
    jsxs: trackCalls(runtime.jsxs),
    jsxDEV: trackCalls(runtime.jsxDEV),
  };
}

const OTHER_COMPONENT_NAMES = [
  'Key',
  'Keypad',
  'Tab',
  'TabStrip',
  'Toolbar',
  'SettingsDrawer',
  'RootNavigator',
];

test('launch renders the keypad, the toolbar and the navigator', async () => {
  await renderApp();
  expect([...mockRenderedNames]).toEqual(expect.arrayContaining(OTHER_COMPONENT_NAMES));
});

test('launch renders neither the history nor the settings', async () => {
  await renderApp();
  expect(
    [...mockRenderedNames].filter((name) => /History|Record|SettingsPanel/.test(name)),
  ).toEqual([]);
});

test('a key press re-renders only the display', async () => {
  await renderApp();
  mockRenderedNames.clear();
  pressKeys('12+3=');
  expect(getFieldText()).toBe('15');
  expect(OTHER_COMPONENT_NAMES.filter((name) => mockRenderedNames.has(name))).toEqual([]);
});
