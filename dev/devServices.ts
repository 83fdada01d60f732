import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { Services } from '../src/services';
import { deviceScreenReader, type ScreenReader } from '../src/services/screenReader';
import { deviceSpeechSynthesizer } from '../src/services/speech/deviceSpeechSynthesizer';
import { deviceStorage } from '../src/services/storage/deviceStorage';
import { createScriptedSpeechService } from './scriptedSpeechService';

// A browser can neither detect a screen reader nor send it an announcement.
const browserScreenReader: ScreenReader = { isEnabled: async () => false, announce: () => {} };

export const scriptedSpeech = createScriptedSpeechService({ wordIntervalMs: 250 });

export const devServices: Services = {
  storage: deviceStorage,
  speech: scriptedSpeech,
  synthesizer: deviceSpeechSynthesizer,
  createId: randomUUID,
  screenReader: Platform.OS === 'web' ? browserScreenReader : deviceScreenReader,
};
