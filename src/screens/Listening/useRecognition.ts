import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { DURATION_MS } from '../../constants/motion';
import { useServices } from '../../contexts/ServicesContext';
import { getContextualStrings } from '../../domain/voice';
import { useHaptics } from '../../hooks/useHaptics';
import type { RecognitionAttempt, RecognitionOutcome } from '../../services/speech';

interface RecognitionProgress {
  readonly phase: 'starting' | 'listening' | 'finishing';
  readonly isOffline: boolean;
  readonly partialTranscript: string;
}

interface Recognition extends RecognitionProgress {
  /** The input volume, from 0 to 1. */
  readonly level: SharedValue<number>;
  readonly finishListening: () => void;
}

const INITIAL_PROGRESS: RecognitionProgress = {
  phase: 'starting',
  isOffline: false,
  partialTranscript: '',
};

/**
 * Listens while the calling route is focused, and starts again when it regains focus.
 * `onOutcome` is not called for an attempt that ended because the route lost focus.
 */
export function useRecognition(
  locale: string,
  onOutcome: (outcome: RecognitionOutcome) => void,
): Recognition {
  const { speech, synthesizer } = useServices();
  const playHaptic = useHaptics();
  const level = useSharedValue(0);
  const attempt = useRef<RecognitionAttempt>(null);
  const outcomeHandler = useRef(onOutcome);
  const [progress, setProgress] = useState(INITIAL_PROGRESS);

  useEffect(() => {
    outcomeHandler.current = onOutcome;
  });

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      let isMicrophoneOpen = false;
      setProgress(INITIAL_PROGRESS);
      void synthesizer.stop();

      const currentAttempt = speech.startRecognition(
        { locale, contextualStrings: getContextualStrings(locale) },
        {
          onListening(isOffline) {
            isMicrophoneOpen = true;
            playHaptic('listening');
            setProgress((previous) => ({ ...previous, phase: 'listening', isOffline }));
          },
          onLevel: (value) => level.set(withTiming(value, { duration: DURATION_MS.fast })),
          onPartialTranscript: (partialTranscript) =>
            setProgress((previous) => ({ ...previous, partialTranscript })),
          onOutcome(outcome) {
            if (isFocused) outcomeHandler.current(outcome);
          },
        },
      );
      attempt.current = currentAttempt;

      // Android's permission dialog also sends the app to the background, before the microphone opens.
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background' && isMicrophoneOpen) currentAttempt.abort();
      });

      return () => {
        isFocused = false;
        subscription.remove();
        currentAttempt.abort();
        level.set(0);
      };
    }, [speech, synthesizer, locale, playHaptic, level]),
  );

  function finishListening(): void {
    if (progress.phase !== 'listening') return;
    level.set(withTiming(0, { duration: DURATION_MS.fast }));
    setProgress((previous) => ({ ...previous, phase: 'finishing' }));
    attempt.current?.stop();
  }

  return { ...progress, level, finishListening };
}
