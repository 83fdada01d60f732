const EMPTY_PART_LENGTH = '[]'.length;
const MAX_VALUE_BYTES = 500_000;
/** One UTF-16 code unit takes at most 3 bytes in UTF-8. */
const MAX_ITEM_LENGTH = Math.floor(MAX_VALUE_BYTES / 3) - EMPTY_PART_LENGTH;
/** In UTF-16 code units. It bounds the work of a write, which replaces only the changed parts. */
const TARGET_PART_LENGTH = 64_000;
const SEPARATOR_LENGTH = ','.length;

export interface StoredPart<Item> {
  readonly partNumber: number;
  readonly items: readonly Item[];
}

interface NewPart<Item> {
  readonly items: readonly Item[];
  /** The JSON array of `items`. */
  readonly text: string;
}

interface Partition<Item> {
  /** The JSON array of the leading items, which are stored in the root. */
  readonly rootItemsText: string;
  readonly parts: readonly (StoredPart<Item> | NewPart<Item>)[];
}

function serializeItem(item: unknown): string {
  const text = JSON.stringify(item);
  if (text.length > MAX_ITEM_LENGTH) {
    throw new RangeError(`item length ${text.length} exceeds MAX_ITEM_LENGTH ${MAX_ITEM_LENGTH}`);
  }
  return text;
}

/** Fills parts from the end, so that the incomplete part is the first, where the history grows. */
function createParts<Item>(items: readonly Item[]): NewPart<Item>[] {
  const itemTexts = items.map(serializeItem);
  const parts: NewPart<Item>[] = [];
  let endIndex = items.length;
  let partLength = EMPTY_PART_LENGTH;

  function closePart(startIndex: number): void {
    if (startIndex === endIndex) return;
    parts.unshift({
      items: items.slice(startIndex, endIndex),
      text: `[${itemTexts.slice(startIndex, endIndex).join(',')}]`,
    });
    endIndex = startIndex;
    partLength = EMPTY_PART_LENGTH;
  }

  for (let index = items.length - 1; index >= 0; index -= 1) {
    const itemLength = (itemTexts[index] ?? '').length + SEPARATOR_LENGTH;
    if (partLength + itemLength > TARGET_PART_LENGTH) closePart(index + 1);
    partLength += itemLength;
  }
  closePart(0);
  return parts;
}

/**
 * Divides `items` into parts at item boundaries. Items are immutable, so a stored part whose items
 * are still consecutive and identical is reused, and only the other items are serialized.
 */
export function partitionItems<Item>(
  items: readonly Item[],
  storedParts: readonly StoredPart<Item>[],
): Partition<Item> {
  const partsByFirstItem = new Map(storedParts.map((part) => [part.items[0], part]));
  const parts: (StoredPart<Item> | NewPart<Item>)[] = [];
  let unassignedIndex = 0;
  let index = 0;
  while (index < items.length) {
    const part = partsByFirstItem.get(items[index]);
    if (part?.items.every((item, offset) => item === items[index + offset])) {
      parts.push(...createParts(items.slice(unassignedIndex, index)), part);
      index += part.items.length;
      unassignedIndex = index;
    } else {
      index += 1;
    }
  }
  parts.push(...createParts(items.slice(unassignedIndex)));

  const [firstPart, ...otherParts] = parts;
  return firstPart && 'text' in firstPart && firstPart.text.length <= TARGET_PART_LENGTH
    ? { rootItemsText: firstPart.text, parts: otherParts }
    : { rootItemsText: '[]', parts };
}
