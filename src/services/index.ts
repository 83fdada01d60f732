import type { ScreenReader } from './screenReader';
import type { SpeechService, SpeechSynthesizer } from './speech';
import type { KeyValueStorage } from './storage';

/** Everything that an entry point passes to `App`. */
export interface Services {
  readonly storage: KeyValueStorage;
  readonly speech: SpeechService;
  readonly synthesizer: SpeechSynthesizer;
  readonly screenReader: ScreenReader;
  readonly createId: () => string;
}
