import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo, Platform } from 'react-native';

import type { Services } from '../src/services';
import { deviceSpeechSynthesizer } from '../src/services/speech/deviceSpeechSynthesizer';
import { deviceStorage } from '../src/services/storage/deviceStorage';
import { createScriptedSpeechService } from './scriptedSpeechService';

export const scriptedSpeech = createScriptedSpeechService({ wordIntervalMs: 250 });

export const devServices: Services = {
  storage: deviceStorage,
  speech: scriptedSpeech,
  synthesizer: deviceSpeechSynthesizer,
  createId: randomUUID,
  // A browser cannot detect a screen reader, and react-native-web always reports one.
  isScreenReaderEnabled: async () =>
    Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled(),
};
