export { VOICE_LANGUAGES, getVoiceLanguage, resolveVoiceLocale } from './catalog';
export type { VoiceLanguage } from './catalog';
export { formatSpokenResult } from './formatSpokenResult';
export { normalizePartialTranscript } from './normalizePartialTranscript';
export { normalizeTranscript } from './normalizeTranscript';
export { getContextualStrings, getVoiceExamples } from './vocabulary';
export type { VoiceExample } from './wordTable';
