export type VoiceError = 'permission' | 'unavailable' | 'offlinePack' | 'noMatch' | 'network';

export type RecognitionOutcome =
  /** `alternatives` holds at least one non-empty transcript, the most likely first. */
  | { type: 'transcripts'; alternatives: readonly string[] }
  | { type: 'error'; error: VoiceError; isLanguageUnsupported: boolean }
  | { type: 'aborted' };

export interface RecognitionRequest {
  /** A BCP 47 tag with a region, such as `de-AT` or `zh-TW`. */
  locale: string;
  /** Phrases that the recognizer should prefer, such as operator words. */
  contextualStrings: readonly string[];
}

export interface RecognitionListener {
  /** Called once the microphone is open, after any permission dialog has closed. */
  onListening(isOffline: boolean): void;
  /** `level` is the input volume, from 0 to 1. */
  onLevel(level: number): void;
  onPartialTranscript(transcript: string): void;
  /** Called exactly once, as the last call of the attempt. */
  onOutcome(outcome: RecognitionOutcome): void;
}

/** Both methods are valid at any time, and do nothing once the attempt has an outcome. */
export interface RecognitionAttempt {
  /** Closes the microphone and awaits the final transcript. Before `onListening`, it aborts. */
  stop(): void;
  /** Discards the attempt, and reports the `aborted` outcome synchronously. */
  abort(): void;
}

export interface SpeechService {
  /** Aborts any attempt in progress. `listener` is never called before this method returns. */
  startRecognition(request: RecognitionRequest, listener: RecognitionListener): RecognitionAttempt;
}

/** Neither method rejects. */
export interface SpeechSynthesizer {
  /** Replaces any utterance in progress, and resolves once `text` is queued or skipped. */
  speak(text: string, locale: string): Promise<void>;
  stop(): Promise<void>;
}
