import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { createElement } from 'react';

import { App } from './src/App';
import type { Services } from './src/services';
import { deviceScreenReader } from './src/services/screenReader';
import { deviceSpeechService } from './src/services/speech/deviceSpeechService';
import { deviceSpeechSynthesizer } from './src/services/speech/deviceSpeechSynthesizer';
import { deviceStorage } from './src/services/storage/deviceStorage';

const services: Services = {
  storage: deviceStorage,
  speech: deviceSpeechService,
  synthesizer: deviceSpeechSynthesizer,
  screenReader: deviceScreenReader,
  createId: randomUUID,
};

registerRootComponent(() => createElement(App, { services }));
