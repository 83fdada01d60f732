import { loadWordTable } from './loadLanguage';
import type { VoiceExample } from './wordTable';

/** Returns things that can be said in `locale`. The first is a short basic calculation. */
export function getVoiceExamples(locale: string): readonly VoiceExample[] {
  return loadWordTable(locale).examples;
}

/** Returns the operator words that the recognizer should favour in `locale`. */
export function getContextualStrings(locale: string): readonly string[] {
  return loadWordTable(locale).contextualStrings;
}
