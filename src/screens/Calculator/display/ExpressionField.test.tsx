import { act, fireEvent } from '@testing-library/react-native';

import {
  advanceTime,
  getField,
  getFieldText,
  pressKeys,
  renderApp,
  restartApp,
} from '../../../../test/renderApp';

function selectInField(start, end = start) {
  fireEvent(getField(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

test('never opens the system keyboard', async () => {
  await renderApp();
  expect(getField().props.showSoftInputOnFocus).toBe(false);
});

test('takes keys at a tapped position', async () => {
  await renderApp();
  pressKeys('123');
  await advanceTime();
  selectInField(1);
  pressKeys('9');
  expect(getFieldText()).toBe('1923');
});

test('ignores the selection event that a key causes', async () => {
  await renderApp();
  pressKeys('12');
  selectInField(1);
  pressKeys('3');
  expect(getFieldText()).toBe('123');
});

test('normalizes a hardware key', async () => {
  await renderApp();
  pressKeys('6');
  fireEvent.changeText(getField(), '6*');
  expect(getFieldText()).toBe('6×');
});

test('treats a hardware Enter as "="', async () => {
  await renderApp();
  pressKeys('6×7');
  fireEvent.changeText(getField(), '6×7\n');
  expect(getFieldText()).toBe('42');
});

test('ignores a hardware letter', async () => {
  await renderApp();
  pressKeys('6');
  fireEvent.changeText(getField(), '6q');
  expect(getFieldText()).toBe('6');
});

test('normalizes a system paste', async () => {
  await renderApp();
  pressKeys('2+');
  fireEvent.changeText(getField(), '2+€1.250,50');
  expect(getFieldText()).toBe('2+1250.50');
});

test('replaces a selection that collapses just before a system paste', async () => {
  await renderApp();
  pressKeys('1250');
  await advanceTime();
  selectInField(0, 4);
  selectInField(4);
  fireEvent.changeText(getField(), '1299');
  expect(getFieldText()).toBe('1299');
});

test('keeps its text and cursor across a restart', async () => {
  const services = await renderApp();
  pressKeys('123');
  await advanceTime();
  selectInField(1);
  await restartApp(services);
  expect(getField().props).toMatchObject({ value: '123', selection: { start: 1, end: 1 } });
});

test('ignores the raw selection that arrives with a hardware key', async () => {
  await renderApp();
  await advanceTime();
  const { onChangeText, onSelectionChange } = getField().props;
  act(() => {
    onChangeText('.');
    onSelectionChange({ nativeEvent: { selection: { start: 1, end: 1 } } });
  });
  pressKeys('5');
  expect(getFieldText()).toBe('0.5');
});

test('ignores a change event with unchanged text', async () => {
  await renderApp();
  pressKeys('123');
  fireEvent.changeText(getField(), '123');
  expect(getFieldText()).toBe('123');
});
