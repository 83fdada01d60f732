// The keys and JSON texts of a stored list. docs/storage.md describes the format.
import * as v from 'valibot';

const FORMAT_VERSION = 1;

const versionSchema = v.object({ version: v.number() });
const arraySchema = v.custom<readonly unknown[]>(Array.isArray);
const rootSchema = v.object({
  version: v.literal(FORMAT_VERSION),
  items: arraySchema,
  parts: v.array(v.pipe(v.number(), v.safeInteger())),
});

/** The list is `items` followed by the items of each part in `parts`. */
export type Root = v.InferOutput<typeof rootSchema>;

export function getPartKey(key: string, partNumber: number): string {
  return `${key}.part.${partNumber}`;
}

export function getCorruptCopyKey(key: string): string {
  return `${key}.corrupt`;
}

/** Returns the numbers of the parts of `key` among `allKeys`, most recently written first. */
export function findPartNumbers(key: string, allKeys: readonly string[]): number[] {
  const partKeyPattern = new RegExp(`^${key}\\.part\\.(\\d+)$`);
  return allKeys
    .flatMap((candidateKey) => partKeyPattern.exec(candidateKey)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => second - first);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Returns null when `text` is corrupt. Throws when it has a later format version, which the caller
 * must not overwrite.
 */
export function parseRoot(text: string): Root | null {
  const value = parseJson(text);
  if (v.is(versionSchema, value) && value.version > FORMAT_VERSION) {
    throw new RangeError(`version ${value.version} exceeds FORMAT_VERSION ${FORMAT_VERSION}`);
  }
  return v.is(rootSchema, value) ? value : null;
}

/** Returns null when `text` is corrupt. */
export function parsePart(text: string): readonly unknown[] | null {
  const value = parseJson(text);
  return v.is(arraySchema, value) ? value : null;
}

/** `itemsText` is a JSON array. */
export function formatRoot(itemsText: string, partNumbers: readonly number[]): string {
  return `{"version":${FORMAT_VERSION},"items":${itemsText},"parts":[${partNumbers.join(',')}]}`;
}
