import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { getVoiceLanguage } from '../../domain/voice';
import type { SpeechSynthesizer } from './index';

// expo-speech omits Android's `isNetworkConnectionRequired`, so the name is the only marker.
const NETWORK_VOICE_PATTERN = /network|online|cloud/i;
const LOCAL_VOICE_PATTERN = /-local$/;

/** Incremented by each stop, which cancels a `speak` that is still looking up voices. */
let stopCount = 0;

/** Android 14 and earlier report Indonesian under the withdrawn code `in`. */
function getVoiceLocale({ language }: Speech.Voice): string {
  return language.replace(/^in\b/, 'id');
}

function selectVoice(voices: readonly Speech.Voice[], locale: string): Speech.Voice | undefined {
  const { code, defaultLocale } = getVoiceLanguage(locale);
  const offlineVoices = voices.filter(
    (voice) =>
      getVoiceLocale(voice).split('-')[0] === code && !NETWORK_VOICE_PATTERN.test(voice.identifier),
  );
  // Google's engine also lists aliases such as "en-US-language", which can name any of its voices.
  const localVoices = offlineVoices.filter((voice) => LOCAL_VOICE_PATTERN.test(voice.identifier));
  const candidates = localVoices.length > 0 ? localVoices : offlineVoices;
  return (
    candidates.find((voice) => getVoiceLocale(voice) === locale) ??
    candidates.find((voice) => getVoiceLocale(voice) === defaultLocale) ??
    candidates[0]
  );
}

function getSpeechOptions(voice: Speech.Voice): Speech.SpeechOptions {
  // iOS voices all run on the device. Passing only the language selects the user's preferred one,
  // and a separate audio session avoids the recognizer's quiet measurement mode.
  if (Platform.OS === 'ios') return { language: voice.language, useApplicationAudioSession: false };
  // Android's default voice can be a network voice. `language` is parsed without a region.
  return { language: voice.language.split('-')[0], voice: voice.identifier };
}

async function stopSpeech(): Promise<void> {
  stopCount += 1;
  await Speech.stop().catch(() => undefined);
}

/** Stays silent when the device has no offline voice for the language. */
export const deviceSpeechSynthesizer: SpeechSynthesizer = {
  async speak(text, locale) {
    const pendingStop = stopSpeech();
    const initialStopCount = stopCount;
    const voices = await Speech.getAvailableVoicesAsync().catch(() => []);
    await pendingStop;
    const voice = selectVoice(voices, locale);
    if (voice && stopCount === initialStopCount) Speech.speak(text, getSpeechOptions(voice));
  },
  stop: stopSpeech,
};
