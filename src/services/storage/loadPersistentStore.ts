import { createListWriter, type ListWriter } from './createListWriter';
import type { KeyValueStorage } from './keyValueStorage';
import { createObservable, type Observable } from './observable';
import { readStoredList, type ItemValidator } from './readStoredList';

const READ_RETRY_DELAY_MS = 1000;
const WRITE_FAILURE_NOTICE_THRESHOLD = 2;

export type StorageNotice = 'readFailed' | 'writeFailed' | 'corruptData';

export interface Store<State, Action> extends Observable<State> {
  /** Updates the state synchronously and schedules a write. */
  dispatch(action: Action): void;
}

interface PersistentStore<State, Action> extends Store<State, Action> {
  readonly notice: Observable<StorageNotice | null>;
  /** Resolves, and never rejects, when the current state was written or the attempt failed. */
  flush(): Promise<void>;
}

export interface StoreDefinition<State, Action, Item> extends ItemValidator<Item> {
  readonly key: string;
  /** The time from a change to its write. Changes within it share one write. */
  readonly writeDelayMs: number;
  /** The state when the key is absent, has no valid item or cannot be read. */
  readonly initialState: State;
  reduce(state: State, action: Action): State;
  toItems(state: State): readonly Item[];
  /** `items` is not empty. */
  fromItems(items: readonly Item[]): State;
  /** Combines a state that was read late with the state that was derived from `initialState`. */
  merge(storedState: State, currentState: State, initialState: State): State;
}

/** Resolves, and never rejects, when the first read of the key has settled. */
export async function loadPersistentStore<State, Action, Item>(
  storage: KeyValueStorage,
  definition: StoreDefinition<State, Action, Item>,
): Promise<PersistentStore<State, Action>> {
  const { key, initialState } = definition;
  const state = createObservable(initialState);
  const notice = createObservable<StorageNotice | null>(null);
  /** Null until a read succeeds. */
  let writeList: ListWriter<Item> | null = null;
  let hasPendingWrite = false;
  let wasCorrupt = false;
  let writeFailureCount = 0;
  let flushTimer: ReturnType<typeof setTimeout> | null = null;
  let lastFlush = Promise.resolve();

  function updateNotice(): void {
    if (!writeList) notice.setState('readFailed');
    else if (writeFailureCount >= WRITE_FAILURE_NOTICE_THRESHOLD) notice.setState('writeFailed');
    else notice.setState(wasCorrupt ? 'corruptData' : null);
  }

  async function readState(resolveState: (storedState: State) => State): Promise<void> {
    const storedList = await readStoredList(storage, key, definition).catch(() => null);
    if (!storedList) return;
    const { items, isCorrupt, existingPartNumbers, intactParts } = storedList;
    writeList = createListWriter(storage, key, storedList);
    wasCorrupt = isCorrupt;
    // A write also replaces corrupt text and removes orphaned parts.
    hasPendingWrite ||= isCorrupt || existingPartNumbers.length > intactParts.length;
    if (items.length > 0) state.setState(resolveState(definition.fromItems(items)));
  }

  async function writeState(): Promise<void> {
    if (!writeList || !hasPendingWrite) return;
    hasPendingWrite = false;
    try {
      await writeList(definition.toItems(state.getState()));
      writeFailureCount = 0;
    } catch {
      hasPendingWrite = true;
      writeFailureCount += 1;
    }
  }

  async function synchronizeState(): Promise<void> {
    if (!writeList) {
      await readState((stored) => definition.merge(stored, state.getState(), initialState));
    }
    await writeState();
    updateNotice();
  }

  function flush(): Promise<void> {
    if (flushTimer !== null) clearTimeout(flushTimer);
    flushTimer = null;
    lastFlush = lastFlush.then(synchronizeState);
    return lastFlush;
  }

  function scheduleFlush(delayMs: number): void {
    flushTimer ??= setTimeout(flush, delayMs);
  }

  function dispatch(action: Action): void {
    const nextState = definition.reduce(state.getState(), action);
    if (nextState === state.getState()) return;
    hasPendingWrite = true;
    scheduleFlush(definition.writeDelayMs);
    state.setState(nextState);
  }

  await readState((storedState) => storedState);
  updateNotice();
  if (!writeList) scheduleFlush(READ_RETRY_DELAY_MS);
  else if (hasPendingWrite) scheduleFlush(definition.writeDelayMs);

  return { getState: state.getState, subscribe: state.subscribe, dispatch, notice, flush };
}
