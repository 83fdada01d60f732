import { Platform } from 'react-native';

import type { RecognitionOutcome, VoiceError } from './index';

export interface NativeRecognitionError {
  /** A string, because Android also sends codes that the library's types omit. */
  error: string;
  /** The constant of Android's `SpeechRecognizer`. */
  code?: number;
}

/** `SpeechRecognizer.ERROR_LANGUAGE_UNAVAILABLE`: supported, but not downloaded. */
const ANDROID_LANGUAGE_NOT_DOWNLOADED = 13;

export const ABORTED_OUTCOME: RecognitionOutcome = { type: 'aborted' };

export function createErrorOutcome(
  error: VoiceError,
  isLanguageUnsupported = false,
): RecognitionOutcome {
  return { type: 'error', error, isLanguageUnsupported };
}

export function mapRecognitionError(
  { error, code }: NativeRecognitionError,
  isOffline: boolean,
): RecognitionOutcome {
  const isAndroid = Platform.OS === 'android';
  switch (error) {
    case 'aborted':
    case 'interrupted':
      return ABORTED_OUTCOME;
    case 'not-allowed':
      return createErrorOutcome('permission');
    case 'service-not-allowed':
      if (isAndroid) return createErrorOutcome('permission');
      return createErrorOutcome(isOffline ? 'offlinePack' : 'unavailable');
    case 'language-not-supported':
      // Android's offline recognizer also rejects languages that its online recognizer supports.
      if (isAndroid && (isOffline || code === ANDROID_LANGUAGE_NOT_DOWNLOADED)) {
        return createErrorOutcome('offlinePack');
      }
      return createErrorOutcome(isOffline ? 'offlinePack' : 'unavailable', true);
    case 'network':
      return createErrorOutcome(isOffline ? 'offlinePack' : 'network');
    case 'no-speech':
    case 'speech-timeout':
      return createErrorOutcome('noMatch');
    default:
      return createErrorOutcome('unavailable');
  }
}
