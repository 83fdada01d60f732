import { getVoiceLanguage, parseLocale, resolveVoiceLocale } from './catalog';
import { createGrammar } from './grammar';
import type { Grammar } from './grammar';
import { WORD_TABLE_FACTORIES } from './languages';
import { hasDiacritics } from './lexicon/foldText';
import type { WordTable } from './wordTable';

interface LoadedLanguage {
  readonly table: WordTable;
  /** Keyed by whether diacritics are kept. */
  readonly grammars: Map<boolean, Grammar>;
}

const languagesByLocale = new Map<string, LoadedLanguage>();

function loadLanguage(locale: string): LoadedLanguage {
  let language = languagesByLocale.get(locale);
  if (language === undefined) {
    const { code } = getVoiceLanguage(locale);
    const requested = parseLocale(locale);
    // A region that no recognizer lists still selects its own number conventions.
    const region =
      (requested.code === code ? requested.region : undefined) ??
      parseLocale(resolveVoiceLocale(code, [locale])).region;
    language = { table: WORD_TABLE_FACTORIES[code](region ?? ''), grammars: new Map() };
    languagesByLocale.set(locale, language);
  }
  return language;
}

/** Returns the word table of `locale`, created on first use. */
export function loadWordTable(locale: string): WordTable {
  return loadLanguage(locale).table;
}

/** Returns the grammar that reads `transcript` in `locale`, built on first use. */
export function loadGrammar(locale: string, transcript: string): Grammar {
  const { table, grammars } = loadLanguage(locale);
  const keepsDiacritics = table.hasDistinctDiacritics === true && hasDiacritics(transcript);
  const grammar = grammars.get(keepsDiacritics) ?? createGrammar(table, keepsDiacritics);
  grammars.set(keepsDiacritics, grammar);
  return grammar;
}
