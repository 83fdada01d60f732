export { VOICE_LANGUAGES, getVoiceLanguage, resolveVoiceLocale } from './catalog';
export type { VoiceLanguage } from './catalog';
