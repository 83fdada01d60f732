import { getNetworkStateAsync } from 'expo-network';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import type { RecognitionAttempt, RecognitionOutcome, SpeechService } from './index';
import { ABORTED_OUTCOME, createErrorOutcome } from './recognitionErrors';
import { RecognitionSession } from './recognitionSession';

const NETWORK_CHECK_TIMEOUT_MS = 1_000;

let lastAttempt: RecognitionAttempt | null = null;
/** Resolves once the native recognizer is free for another session. */
let lastSessionOutcome: Promise<RecognitionOutcome> | null = null;

async function requestPermission(): Promise<boolean> {
  // On Android, a request can pause the activity even when the permission is already granted.
  if ((await ExpoSpeechRecognitionModule.getPermissionsAsync()).granted) return true;
  return (await ExpoSpeechRecognitionModule.requestPermissionsAsync()).granted;
}

/** A slow or failed check counts as online. On iOS the native call can block for 5 seconds. */
function checkIsOffline(): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), NETWORK_CHECK_TIMEOUT_MS);
    getNetworkStateAsync()
      .then(({ isInternetReachable }) => resolve(isInternetReachable === false))
      .catch(() => resolve(false))
      .finally(() => clearTimeout(timer));
  });
}

export const deviceSpeechService: SpeechService = {
  startRecognition(request, listener) {
    let isSettled = false;
    let session: RecognitionSession | null = null;

    function settleAttempt(outcome: RecognitionOutcome): void {
      if (isSettled) return;
      isSettled = true;
      listener.onOutcome(outcome);
    }

    function abortAttempt(): void {
      session?.abort();
      settleAttempt(ABORTED_OUTCOME);
    }

    async function runAttempt(): Promise<RecognitionOutcome> {
      if (!(await requestPermission())) return createErrorOutcome('permission');
      const [isOffline] = await Promise.all([checkIsOffline(), lastSessionOutcome]);
      if (isSettled) return ABORTED_OUTCOME;
      session = new RecognitionSession(ExpoSpeechRecognitionModule, listener, isOffline);
      lastSessionOutcome = session.run(request);
      return lastSessionOutcome;
    }

    lastAttempt?.abort();
    lastAttempt = { stop: () => (session ? session.stop() : abortAttempt()), abort: abortAttempt };
    runAttempt().then(settleAttempt, () => settleAttempt(createErrorOutcome('unavailable')));
    return lastAttempt;
  },
};
