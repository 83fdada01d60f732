import { createEditAction, LATER_TIMESTAMP, TIMESTAMP } from '../../../test/storedStateFixtures';
import { MAX_EXPRESSION_LENGTH } from '../editor/editorState';
import {
  createScreen,
  getActiveScreen,
  getScreenLabel,
  MAX_SCREEN_COUNT,
  mergeScreens,
  reduceScreens,
  repairScreens,
} from '.';

function createScreens(screenCount) {
  return Array.from({ length: screenCount }, (_, index) =>
    createScreen(`s${index}`, index, TIMESTAMP),
  );
}

function renameFirstScreen(screens, name) {
  return reduceScreens(screens, { type: 'rename', id: 's0', name, timestamp: LATER_TIMESTAMP });
}

describe('reduceScreens', () => {
  it('appends an empty screen with the next number', () => {
    const screens = reduceScreens(createScreens(1), {
      type: 'add',
      id: 'new',
      timestamp: TIMESTAMP,
    });
    expect(screens[1]).toMatchObject({ id: 'new', expression: '' });
    expect(screens.map(getScreenLabel)).toEqual(['1', '2']);
  });

  it('trims a name', () => {
    expect(renameFirstScreen(createScreens(1), ' Budget ')[0]).toMatchObject({
      name: 'Budget',
      updatedAt: LATER_TIMESTAMP,
    });
  });

  it('resets a blank name to the number', () => {
    const screens = renameFirstScreen(renameFirstScreen(createScreens(1), 'Budget'), '  ');
    expect(screens.map(getScreenLabel)).toEqual(['1']);
  });

  it('counts the length of a name in code points', () => {
    const name = '💶'.repeat(24);
    expect(renameFirstScreen(createScreens(1), name)[0].name).toBe(name);
  });

  it('renumbers the screens after a deleted one', () => {
    const screens = reduceScreens(createScreens(3), { type: 'delete', id: 's1' });
    expect(screens.map((screen) => [screen.id, getScreenLabel(screen)])).toEqual([
      ['s0', '1'],
      ['s2', '2'],
    ]);
  });

  it('edits only the addressed screen', () => {
    const screens = createScreens(2);
    const editedScreens = reduceScreens(screens, createEditAction('s1', '1+2'));
    expect(editedScreens[0]).toBe(screens[0]);
    expect(editedScreens[1]).toMatchObject({ expression: '1+2', cursorIndex: 3 });
  });

  it('keeps the name and position when the editor state is an outdated screen', () => {
    const editorState = { ...createScreen('s0', 5, TIMESTAMP), expression: '7' };
    const screens = renameFirstScreen(createScreens(1), 'Budget');
    const [screen] = reduceScreens(screens, {
      type: 'edit',
      id: 's0',
      editorState,
      timestamp: TIMESTAMP,
    });
    expect(screen).toMatchObject({ name: 'Budget', position: 0, expression: '7' });
  });

  it.each([
    ['an 11th screen', MAX_SCREEN_COUNT, { type: 'add', id: 'new' }],
    ['a duplicate id', 1, { type: 'add', id: 's0' }],
    ['a name of 25 characters', 1, { type: 'rename', id: 's0', name: 'x'.repeat(25) }],
    ['an unchanged name', 1, { type: 'rename', id: 's0', name: '' }],
    ['the deletion of the last screen', 1, { type: 'delete', id: 's0' }],
    ['the deletion of an unknown screen', 2, { type: 'delete', id: 'unknown' }],
    ['an edit of an unknown screen', 1, createEditAction('unknown', '1')],
    ['an edit that changes nothing', 1, createEditAction('s0', '')],
    ['an over-long expression', 1, createEditAction('s0', '1'.repeat(MAX_EXPRESSION_LENGTH + 1))],
  ])('returns the same state for %s', (_, screenCount, action) => {
    const screens = createScreens(screenCount);
    expect(reduceScreens(screens, { timestamp: LATER_TIMESTAMP, ...action })).toBe(screens);
  });
});

describe('getActiveScreen', () => {
  it('returns the screen with the id', () => {
    expect(getActiveScreen(createScreens(2), 's1').id).toBe('s1');
  });

  it('returns the first screen for an unknown id', () => {
    expect(getActiveScreen(createScreens(2), 'unknown').id).toBe('s0');
  });
});

describe('repairScreens', () => {
  it('orders by position and removes gaps and duplicates', () => {
    const [first, , third] = createScreens(3);
    expect(repairScreens([third, first, third])).toEqual([first, { ...third, position: 1 }]);
  });

  it.each([
    [-1, 9, 0, 3],
    [9, 9, 3, 3],
    [2, 1, 2, 2],
  ])('clamps the selection %d–%d to %d–%d', (start, end, expectedStart, expectedEnd) => {
    const screen = {
      ...createScreens(1)[0],
      expression: '123',
      cursorIndex: start,
      selectionEndIndex: end,
    };
    expect(repairScreens([screen])[0]).toMatchObject({
      cursorIndex: expectedStart,
      selectionEndIndex: expectedEnd,
    });
  });
});

describe('mergeScreens', () => {
  const currentScreen = createScreen('current', 0, TIMESTAMP);

  it('drops an unused current screen', () => {
    expect(mergeScreens(createScreens(2), [currentScreen])).toEqual(createScreens(2));
  });

  it.each([{ expression: '5' }, { name: 'Trip' }, { unrecognizedTranscript: 'hello' }])(
    'appends a current screen with %j even beyond the limit',
    (content) => {
      const screens = mergeScreens(createScreens(MAX_SCREEN_COUNT), [
        { ...currentScreen, ...content },
      ]);
      expect(screens[MAX_SCREEN_COUNT]).toMatchObject({ ...content, position: MAX_SCREEN_COUNT });
    },
  );
});
