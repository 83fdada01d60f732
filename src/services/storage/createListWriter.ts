import type { KeyValueStorage } from './keyValueStorage';
import { partitionItems, type StoredPart } from './partitionItems';
import type { StoredList } from './readStoredList';
import { formatRoot, getCorruptCopyKey, getPartKey } from './storedFormat';

/** Replaces the stored list with `items`. Calls must not overlap. */
export type ListWriter<Item> = (items: readonly Item[]) => Promise<void>;

/**
 * A writer requires the result of a successful read, so an unread key cannot be overwritten. It
 * stores changed parts under unused numbers and then replaces the root, which commits the write.
 */
export function createListWriter<Item>(
  storage: KeyValueStorage,
  key: string,
  storedList: StoredList<Item>,
): ListWriter<Item> {
  const uncopiedCorruptTexts = new Map(storedList.corruptTexts);
  const existingPartNumbers = new Set(storedList.existingPartNumbers);
  let { isAbsent } = storedList;
  let committedParts = storedList.intactParts;
  let firstUnusedPartNumber = storedList.lastPartNumber + 1;

  /** Parts without a root are read as corrupt, so a root must exist before the first part. */
  async function ensureRoot(): Promise<void> {
    if (isAbsent) await storage.setItem(key, formatRoot('[]', []));
    isAbsent = false;
  }

  async function copyCorruptTexts(): Promise<void> {
    for (const [storageKey, text] of uncopiedCorruptTexts) {
      await storage.setItem(getCorruptCopyKey(storageKey), text);
      uncopiedCorruptTexts.delete(storageKey);
    }
  }

  async function commitItems(items: readonly Item[]): Promise<void> {
    const partition = partitionItems(items, committedParts);
    const parts: StoredPart<Item>[] = [];
    let partNumber = firstUnusedPartNumber;
    for (const part of partition.parts) {
      if ('text' in part) {
        existingPartNumbers.add(partNumber);
        await storage.setItem(getPartKey(key, partNumber), part.text);
        parts.push({ partNumber, items: part.items });
        partNumber += 1;
      } else {
        parts.push(part);
      }
    }

    // A rejected root write may still have taken effect, so its part numbers are never reused.
    firstUnusedPartNumber = partNumber;
    const partNumbers = parts.map((part) => part.partNumber);
    await storage.setItem(key, formatRoot(partition.rootItemsText, partNumbers));
    committedParts = parts;
  }

  async function removeOrphanedParts(): Promise<void> {
    const committedPartNumbers = new Set(committedParts.map((part) => part.partNumber));
    for (const partNumber of existingPartNumbers) {
      if (committedPartNumbers.has(partNumber)) continue;
      await storage.removeItem(getPartKey(key, partNumber));
      existingPartNumbers.delete(partNumber);
    }
  }

  return async (items) => {
    await ensureRoot();
    await copyCorruptTexts();
    await commitItems(items);
    await removeOrphanedParts();
  };
}
