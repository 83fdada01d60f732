import type {
  RecognitionAttempt,
  RecognitionListener,
  RecognitionOutcome,
  RecognitionRequest,
  SpeechService,
  VoiceError,
} from '../src/services/speech';

interface TranscriptScript {
  type: 'transcript';
  /** The first alternative is emitted word by word as partial transcripts. */
  alternatives: readonly string[];
  isOffline?: boolean;
  /** Withholds the final transcript until `stop()` is called. */
  waitsForStop?: boolean;
  /** Time from `stop()` to the final transcript; one word interval by default. */
  finishDelayMs?: number;
}

export type SpeechScript =
  | TranscriptScript
  | { type: 'error'; error: VoiceError; isLanguageUnsupported?: boolean }
  /** Never starts listening, as while a permission dialog is open. */
  | { type: 'pending' };

export interface ScriptedSpeechService extends SpeechService {
  /** `script` applies to every later attempt, until it is replaced. */
  setNextScript(script: SpeechScript): void;
  getLastRequest(): RecognitionRequest | null;
}

const DEFAULT_SCRIPT: SpeechScript = {
  type: 'transcript',
  alternatives: ['74 point 5 times 4 plus 37'],
};
const LEVEL_CYCLE = [0.45, 0.9, 0.3, 0.7];

function getFinalOutcome({ alternatives }: TranscriptScript): RecognitionOutcome {
  return alternatives.some((transcript) => transcript.trim() !== '')
    ? { type: 'transcripts', alternatives }
    : { type: 'error', error: 'noMatch', isLanguageUnsupported: false };
}

function playScript(
  script: SpeechScript,
  listener: RecognitionListener,
  wordIntervalMs: number,
): RecognitionAttempt {
  let phase: 'starting' | 'listening' | 'stopping' | 'settled' = 'starting';
  let timer: ReturnType<typeof setTimeout> | undefined;

  function scheduleStep(step: () => void, delayMs = wordIntervalMs): void {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  }

  function settleAttempt(outcome: RecognitionOutcome): void {
    if (phase === 'settled') return;
    phase = 'settled';
    clearTimeout(timer);
    listener.onOutcome(outcome);
  }

  // Each step is scheduled before the listener runs, so that the listener can stop or abort it.
  function scheduleWord(transcriptScript: TranscriptScript, wordIndex: number): void {
    const words = transcriptScript.alternatives[0]?.match(/\S+/g) ?? [];
    if (wordIndex < words.length) {
      scheduleStep(() => {
        scheduleWord(transcriptScript, wordIndex + 1);
        listener.onLevel(LEVEL_CYCLE[wordIndex % LEVEL_CYCLE.length] ?? 0);
        listener.onPartialTranscript(words.slice(0, wordIndex + 1).join(' '));
      });
    } else if (!transcriptScript.waitsForStop) {
      scheduleStep(() => settleAttempt(getFinalOutcome(transcriptScript)));
    }
  }

  if (script.type === 'error') {
    const { error, isLanguageUnsupported = false } = script;
    scheduleStep(() => settleAttempt({ type: 'error', error, isLanguageUnsupported }));
  } else if (script.type === 'transcript') {
    scheduleStep(() => {
      phase = 'listening';
      scheduleWord(script, 0);
      listener.onListening(script.isOffline ?? false);
    });
  }

  return {
    stop() {
      if (phase === 'starting') {
        settleAttempt({ type: 'aborted' });
      } else if (phase === 'listening' && script.type === 'transcript') {
        phase = 'stopping';
        scheduleStep(() => settleAttempt(getFinalOutcome(script)), script.finishDelayMs);
      }
    },
    abort: () => settleAttempt({ type: 'aborted' }),
  };
}

/** Creates a `SpeechService` that plays a script, one step every `wordIntervalMs`. */
export function createScriptedSpeechService({
  wordIntervalMs,
}: {
  wordIntervalMs: number;
}): ScriptedSpeechService {
  let script = DEFAULT_SCRIPT;
  let lastRequest: RecognitionRequest | null = null;
  let lastAttempt: RecognitionAttempt | null = null;

  return {
    setNextScript(nextScript) {
      script = nextScript;
    },
    getLastRequest: () => lastRequest,
    startRecognition(request, listener) {
      lastAttempt?.abort();
      lastRequest = request;
      lastAttempt = playScript(script, listener, wordIntervalMs);
      return lastAttempt;
    },
  };
}
