import type {
  ExpoSpeechRecognitionModule,
  ExpoSpeechRecognitionResultEvent,
} from 'expo-speech-recognition';
import { AppState, Platform } from 'react-native';

import type { RecognitionListener, RecognitionOutcome, RecognitionRequest } from './index';
import {
  ABORTED_OUTCOME,
  createErrorOutcome,
  mapRecognitionError,
  type NativeRecognitionError,
} from './recognitionErrors';
import { getRecognizerLocale } from './recognizerLocale';

const RECOGNITION_TIMEOUT_MS = 10_000;
const END_EVENT_TIMEOUT_MS = 1_500;
const LEVEL_INTERVAL_MS = 80;
const MAX_ALTERNATIVES = 5;
const MIN_VOLUME = -2;
const MAX_VOLUME = 10;

function createTranscriptOutcome(alternatives: readonly string[]): RecognitionOutcome {
  return alternatives.length > 0
    ? { type: 'transcripts', alternatives }
    : createErrorOutcome('noMatch');
}

/**
 * One run of the native recognizer, from `start()` to its `end` event. Events carry no session id,
 * so sessions must not overlap, and events that precede the microphone opening count as stale.
 */
export class RecognitionSession {
  private outcome: RecognitionOutcome | null = null;
  private hasOpenedMicrophone = false;
  private isListening = false;
  private isStopping = false;
  private partialAlternatives: readonly string[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private subscriptions: { remove(): void }[] = [];
  private resolveOutcome: (outcome: RecognitionOutcome) => void = () => {};

  constructor(
    private readonly recognizer: typeof ExpoSpeechRecognitionModule,
    private readonly listener: Omit<RecognitionListener, 'onOutcome'>,
    private readonly isOffline: boolean,
  ) {}

  /** Resolves after the microphone has closed, so that the caller can speak or vibrate at once. */
  run({ locale, contextualStrings }: RecognitionRequest): Promise<RecognitionOutcome> {
    const { recognizer, isOffline } = this;
    this.subscriptions = [
      recognizer.addListener('audiostart', () => this.handleAudioStart()),
      recognizer.addListener('start', () => this.reportListening()),
      recognizer.addListener('volumechange', ({ value }) => this.handleVolume(value)),
      recognizer.addListener('result', (event) => this.handleResult(event)),
      recognizer.addListener('nomatch', () => this.handleResult({ isFinal: true, results: [] })),
      recognizer.addListener('error', (event) => this.handleError(event)),
      recognizer.addListener('end', () => this.handleEnd()),
    ];
    this.restartTimeout();
    return new Promise((resolve) => {
      this.resolveOutcome = resolve;
      try {
        recognizer.start({
          lang: getRecognizerLocale(locale, isOffline),
          interimResults: true,
          maxAlternatives: MAX_ALTERNATIVES,
          contextualStrings: [...contextualStrings],
          requiresOnDeviceRecognition: isOffline,
          addsPunctuation: false,
          volumeChangeEventOptions: { enabled: true, intervalMillis: LEVEL_INTERVAL_MS },
        });
      } catch {
        this.close(createErrorOutcome('unavailable'));
      }
    });
  }

  stop(): void {
    if (this.outcome || this.isStopping) return;
    if (!this.isListening) return this.abort();
    this.isStopping = true;
    this.restartTimeout();
    this.recognizer.stop();
  }

  abort(outcome = ABORTED_OUTCOME): void {
    if (this.outcome) return;
    this.awaitEnd(outcome);
    // On iOS, an earlier abort() can overtake start() and leave the microphone open.
    if (this.hasOpenedMicrophone) this.recognizer.abort();
  }

  private handleAudioStart(): void {
    this.hasOpenedMicrophone = true;
    if (this.outcome) this.recognizer.abort();
  }

  private reportListening(): void {
    if (this.outcome || this.isListening) return;
    if (AppState.currentState === 'background') return this.abort();
    this.isListening = true;
    this.restartTimeout();
    this.listener.onListening(this.isOffline);
  }

  private handleVolume(volume: number): void {
    if (this.outcome || !this.isListening) return;
    const level = (volume - MIN_VOLUME) / (MAX_VOLUME - MIN_VOLUME);
    this.listener.onLevel(Math.min(Math.max(level, 0), 1));
  }

  private handleResult({ isFinal, results }: ExpoSpeechRecognitionResultEvent): void {
    if (this.outcome || !this.hasOpenedMicrophone) return;
    const alternatives = results.map(({ transcript }) => transcript.trim()).filter(Boolean);
    if (isFinal) return this.awaitEnd(createTranscriptOutcome(alternatives));

    const [transcript] = alternatives;
    if (transcript === undefined) return;
    const hasChanged = transcript !== this.partialAlternatives[0];
    this.partialAlternatives = alternatives;
    if (!hasChanged) return;
    this.restartTimeout();
    this.listener.onPartialTranscript(transcript);
  }

  private handleError(event: NativeRecognitionError): void {
    const isStale = event.error === 'aborted' && !this.hasOpenedMicrophone;
    if (this.outcome || isStale) return;
    this.awaitEnd(mapRecognitionError(event, this.isOffline));
  }

  private handleEnd(): void {
    if (!this.outcome && !this.hasOpenedMicrophone) return;
    this.close(this.outcome ?? createTranscriptOutcome(this.partialAlternatives));
  }

  private restartTimeout(): void {
    this.setTimer(RECOGNITION_TIMEOUT_MS, () =>
      this.abort(createErrorOutcome(this.isListening ? 'noMatch' : 'unavailable')),
    );
  }

  /** The wait is bounded because iOS sends no `end` when it fails to create a recognizer. */
  private awaitEnd(outcome: RecognitionOutcome): void {
    this.outcome = outcome;
    this.setTimer(END_EVENT_TIMEOUT_MS, () => {
      this.close(outcome);
      this.recognizer.abort();
    });
  }

  private setTimer(delayMs: number, onTimeout: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(onTimeout, delayMs);
  }

  private close(outcome: RecognitionOutcome): void {
    this.outcome = outcome;
    clearTimeout(this.timer);
    this.subscriptions.forEach((subscription) => subscription.remove());
    if (Platform.OS === 'ios') this.deactivateAudioSession();
    this.resolveOutcome(outcome);
  }

  /** The library leaves the session active, which mutes haptics and keeps other audio paused. */
  private deactivateAudioSession(): void {
    try {
      this.recognizer.setAudioSessionActiveIOS(false, { notifyOthersOnDeactivation: true });
    } catch {
      // AVAudioSession throws while audio is running, which does not affect the outcome.
    }
  }
}
