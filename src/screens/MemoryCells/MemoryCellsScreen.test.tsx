import { screen } from '@testing-library/react-native';

import { createInMemoryStorage } from '../../../dev/inMemoryStorage';
import { writeSampleData } from '../../../dev/sampleData';
import {
  getFieldText,
  openMemoryCells,
  pressControl,
  pressKeys,
  renderApp,
  restartApp,
  saveDialogText,
} from '../../../test/renderApp';

const getCellSelector = () => screen.getByRole('button', { name: /^Memory cell / });

async function renderSample(preset) {
  const storage = createInMemoryStorage();
  await writeSampleData(storage, preset);
  await renderApp({ storage });
}

async function addToMemory(keys) {
  pressKeys(keys);
  await pressControl('Memory add');
}

describe('memory keys', () => {
  test('MR replaces the untouched value that M+ leaves', async () => {
    await renderApp();
    await addToMemory('50');
    await addToMemory('30');
    await pressControl('Memory recall');
    expect(getFieldText()).toBe('80');
  });

  test('M− subtracts the live result', async () => {
    await renderApp();
    pressKeys('2×4');
    await pressControl('Memory subtract');
    expect(getCellSelector()).toHaveAccessibleName('Memory cell M1: −8');
  });

  test('M+ adds 50 fractional digits of a repeating value', async () => {
    await renderApp();
    await addToMemory('1÷3');
    await pressControl('Memory recall');
    expect(getFieldText()).toBe(`0.${'3'.repeat(50)}`);
  });

  test('M+ on an incomplete expression changes nothing', async () => {
    await renderApp();
    await addToMemory('5+');
    expect(getCellSelector()).toHaveAccessibleName('Memory cell M1: 0');
  });

  test('M+ writes no history', async () => {
    await renderApp();
    await addToMemory('2+3');
    await pressControl('History');
    expect(screen.getByText('No calculations yet')).toBeOnTheScreen();
  });

  test('MC zeroes the cell', async () => {
    await renderApp();
    await addToMemory('7');
    await pressControl('Memory clear');
    expect(getCellSelector()).toHaveAccessibleName('Memory cell M1: 0');
  });

  test('MC can be undone', async () => {
    await renderApp();
    await addToMemory('7');
    await pressControl('Memory clear');
    await pressControl('Undo');
    expect(getCellSelector()).toHaveAccessibleName('Memory cell M1: 7');
  });

  test('a value survives a restart', async () => {
    const services = await renderApp();
    await addToMemory('7.5');
    await restartApp(services);
    expect(getCellSelector()).toHaveAccessibleName('Memory cell M1: 7.5');
  });

  test('the selector switches the active cell', async () => {
    await renderSample('everyday');
    await pressControl(/^Memory cell VAT/);
    await pressControl('Memory cell Rent: 1840', 'radio');
    expect(getCellSelector()).toHaveAccessibleName('Memory cell Rent: 1840');
  });
});

describe('the cell list', () => {
  test('suggests the lowest free name', async () => {
    await renderApp();
    await openMemoryCells();
    await pressControl('Add cell');
    expect(screen.getByLabelText('Cell name')).toHaveDisplayValue('M2');
  });

  test.each([
    ['an empty name', ' ', 'Enter a name'],
    ['a duplicate name', 'm1', 'Another cell has this name'],
    ['an over-long name', 'x'.repeat(25), 'Use at most 24 characters'],
  ])('refuses %s', async (_title, name, message) => {
    await renderApp();
    await openMemoryCells();
    await pressControl('Add cell');
    await saveDialogText('Cell name', name);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('renames a cell', async () => {
    await renderApp();
    await openMemoryCells();
    await pressControl('Rename M1');
    await saveDialogText('Cell name', 'Rent');
    expect(screen.getByRole('radio')).toHaveAccessibleName('Memory cell Rent: 0');
  });

  test('refuses a 51st cell', async () => {
    await renderSample('limits');
    await openMemoryCells();
    await pressControl('Add cell');
    expect(screen.getByText('You can have up to 50 cells')).toBeOnTheScreen();
  });

  test('deletes a zero cell without asking', async () => {
    await renderSample('everyday');
    await openMemoryCells();
    await pressControl('Delete M1');
    expect(screen.getByText('3 of 50')).toBeOnTheScreen();
  });

  test('deletes a non-zero cell after confirmation', async () => {
    await renderSample('everyday');
    await openMemoryCells();
    await pressControl('Delete Rent');
    await pressControl('Delete');
    expect(screen.getByText('3 of 50')).toBeOnTheScreen();
  });

  test('keeps the last cell', async () => {
    await renderApp();
    await openMemoryCells();
    await pressControl('Delete M1');
    expect(screen.getByText("The last cell can't be deleted")).toBeOnTheScreen();
  });
});
