import { EMPTY_EDITOR_STATE } from '../src/domain/editor/editorState';
import { loadAppStores } from '../src/services/storage';

export const TIMESTAMP = '2026-03-01T12:00:00.000Z';
export const LATER_TIMESTAMP = '2026-03-02T12:00:00.000Z';
export const DEVICE_DEFAULTS = { voiceLanguage: 'de', decimalSeparator: 'comma' } as const;
/** A decimal of 100,000 digits. */
export const LONG_DECIMAL = '1234567890'.repeat(10_000);

let idCount = 0;

export function createId() {
  idCount += 1;
  return `id-${idCount}`;
}

/** A higher `index` gives a newer record. */
export function createRecord(index, overrides = {}) {
  return {
    id: `record-${index}`,
    screenId: 'screen-1',
    screenName: '1',
    expression: `${index}×2`,
    result: String(index * 2),
    isApproximate: false,
    tag: null,
    createdAt: new Date(Date.parse(TIMESTAMP) + index * 60_000).toISOString(),
    ...overrides,
  };
}

/** Returns the records 0 to `recordCount` − 1, newest first. */
export function createRecords(recordCount, overrides = {}) {
  return Array.from({ length: recordCount }, (_, index) =>
    createRecord(recordCount - 1 - index, overrides),
  );
}

export function createEditAction(id, expression) {
  const cursorIndex = expression.length;
  return {
    type: 'edit',
    id,
    editorState: { ...EMPTY_EDITOR_STATE, expression, cursorIndex, selectionEndIndex: cursorIndex },
    timestamp: LATER_TIMESTAMP,
  };
}

/** Loads new stores from `storage`, as an app launch does. */
export function launchStores(storage) {
  return loadAppStores({ storage, createId, deviceDefaults: DEVICE_DEFAULTS });
}

export function getStates({ settings, screens, memory, history }) {
  return {
    settings: settings.getState(),
    screens: screens.getState(),
    memory: memory.getState(),
    history: history.getState(),
  };
}

export function typeExpression({ screens }, expression) {
  screens.dispatch(createEditAction(screens.getState()[0].id, expression));
}

export function setFirstCellValue({ memory }, value) {
  memory.dispatch({ type: 'setValue', id: memory.getState()[0].id, value, timestamp: TIMESTAMP });
}

/** Stores a change in each of the four keys, and returns the stores. */
export async function populateStorage(storage, records = createRecords(3)) {
  const stores = await launchStores(storage);
  stores.settings.dispatch({ type: 'update', changes: { theme: 'sepia' } });
  typeExpression(stores, '12+3');
  setFirstCellValue(stores, '-1250.5');
  stores.history.dispatch({ type: 'restore', records });
  await stores.flush();
  return stores;
}
