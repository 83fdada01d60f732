import type { Forms, FormsByValue } from '../wordTable';

/** Splits `source` at each `separator` that is outside all groups. */
export function splitOutsideGroups(source: string, separator: string): string[] {
  const parts: string[] = [];
  let depth = 0;
  let start = 0;
  for (let index = 0; index < source.length; index += 1) {
    const character = source[index];
    if (character === '(' || character === '[') depth += 1;
    else if (character === ')' || character === ']') depth -= 1;
    else if (character === separator && depth === 0) {
      parts.push(source.slice(start, index));
      start = index + 1;
    }
  }
  if (depth !== 0) throw new SyntaxError(`Unbalanced group in forms "${source}"`);
  return [...parts, source.slice(start)];
}

/** Returns the top-level alternatives of `forms`, with their groups unexpanded. */
export function listAlternatives(forms: Forms = []): string[] {
  const sources = typeof forms === 'string' ? [forms] : forms;
  return sources.flatMap((source) => splitOutsideGroups(source, '|'));
}

function findGroupEnd(source: string, start: number): number {
  let depth = 0;
  for (let index = start; index < source.length; index += 1) {
    const character = source[index];
    if (character === '(' || character === '[') depth += 1;
    if (character === ')' || character === ']') depth -= 1;
    if (depth === 0) return index;
  }
  return source.length;
}

function expandAlternative(source: string): string[] {
  const start = source.search(/[([]/);
  if (start === -1) return [source];
  const end = findGroupEnd(source, start);
  const choices = expandForms(source.slice(start + 1, end));
  if (source[start] === '[') choices.push('');
  const head = source.slice(0, start);
  const tails = expandAlternative(source.slice(end + 1));
  return choices.flatMap((choice) => tails.map((tail) => head + choice + tail));
}

/** Returns every spelling that `forms` describes: `'cat[s]'` gives cats and cat. */
export function expandForms(forms: Forms = []): string[] {
  return listAlternatives(forms).flatMap(expandAlternative);
}

/** Returns `forms` as one group, for use inside other forms or a pattern. */
export function groupForms(forms: Forms): string {
  return `(${listAlternatives(forms).join('|')})`;
}

/** Appends `endings` to each of `stems`: `({ 4: 'vier' }, 'te[n]')` gives vierte and vierten. */
export function appendEndings(stems: FormsByValue, endings: Forms): FormsByValue {
  return Object.fromEntries(
    Object.entries(stems).map(([value, stem]) => [value, groupForms(stem) + groupForms(endings)]),
  );
}

/** Joins `tables`, keeping all the forms of a value that occurs in several. */
export function mergeForms(...tables: readonly FormsByValue[]): FormsByValue {
  const merged: Record<string, string[]> = {};
  for (const [value, forms] of tables.flatMap((table) => Object.entries(table))) {
    merged[value] = [...(merged[value] ?? []), ...listAlternatives(forms)];
  }
  return merged;
}

/** Turns denominators into fractions with numerator 1: `{ 3: 'tiers' }` gives `{ '1/3': 'tiers' }`. */
export function createUnitFractions(denominators: FormsByValue, article: Forms = ''): FormsByValue {
  return Object.fromEntries(
    Object.entries(denominators).map(([value, forms]) => [
      `1/${value}`,
      `${groupForms(article)} ${groupForms(forms)}`,
    ]),
  );
}
