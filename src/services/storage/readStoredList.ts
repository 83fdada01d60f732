import type { KeyValueStorage } from './keyValueStorage';
import type { StoredPart } from './partitionItems';
import { findPartNumbers, getPartKey, parsePart, parseRoot } from './storedFormat';

export interface ItemValidator<Item> {
  isValidItem(value: unknown): value is Item;
  /** Derives a valid item from an invalid value. Without it, the value is dropped. */
  repairItem?(value: unknown): Item;
}

export interface StoredList<Item> {
  readonly items: readonly Item[];
  /** The parts that were read without a fault. */
  readonly intactParts: readonly StoredPart<Item>[];
  /** Every part of the key in storage, including orphaned parts. */
  readonly existingPartNumbers: readonly number[];
  /** The highest part number that exists or is referenced, or 0. */
  readonly lastPartNumber: number;
  /** The text of each root or part that is unparsable or holds an invalid item, by storage key. */
  readonly corruptTexts: ReadonlyMap<string, string>;
  /** Whether the key has neither a root nor a part. */
  readonly isAbsent: boolean;
  /** Whether a text is corrupt or missing. */
  readonly isCorrupt: boolean;
}

/** Reads the valid items of `key`. Rejects when any storage call rejects. */
export async function readStoredList<Item>(
  storage: KeyValueStorage,
  key: string,
  { isValidItem, repairItem }: ItemValidator<Item>,
): Promise<StoredList<Item>> {
  const [rootText, allKeys] = await Promise.all([storage.getItem(key), storage.getAllKeys()]);
  const root = rootText === null ? null : parseRoot(rootText);
  const existingPartNumbers = findPartNumbers(key, allKeys);
  // Without a root, the items of every existing part are recovered.
  const partNumbers = root?.parts ?? existingPartNumbers;
  const partTexts = await Promise.all(
    partNumbers.map((partNumber) => storage.getItem(getPartKey(key, partNumber))),
  );

  const itemGroups: (readonly Item[])[] = [];
  const intactParts: StoredPart<Item>[] = [];
  const corruptTexts = new Map<string, string>();

  /** Collects the usable items of one text. Returns them if the text is intact, and else null. */
  function collectItems(
    storageKey: string,
    text: string,
    values: readonly unknown[] | null,
  ): readonly Item[] | null {
    if (values?.every(isValidItem)) {
      itemGroups.push(values);
      return values;
    }
    corruptTexts.set(storageKey, text);
    itemGroups.push(
      (values ?? []).flatMap((value) => (isValidItem(value) ? value : (repairItem?.(value) ?? []))),
    );
    return null;
  }

  if (rootText !== null) collectItems(key, rootText, root?.items ?? null);
  partNumbers.forEach((partNumber, index) => {
    const text = partTexts[index];
    const items = text && collectItems(getPartKey(key, partNumber), text, parsePart(text));
    if (items) intactParts.push({ partNumber, items });
  });

  const isRootMissing = rootText === null && partNumbers.length > 0;
  return {
    items: new Array<Item>().concat(...itemGroups),
    intactParts,
    existingPartNumbers,
    lastPartNumber: Math.max(0, ...existingPartNumbers, ...partNumbers),
    corruptTexts,
    isAbsent: rootText === null && partNumbers.length === 0,
    isCorrupt: isRootMissing || corruptTexts.size > 0 || intactParts.length < partNumbers.length,
  };
}
