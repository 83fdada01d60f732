import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { createI18n, resolveInterfaceLocale } from '../i18n';
import { useHaptics } from './useHaptics';

/**
 * Returns a function that reports a failed voice attempt: aloud in the voice language when that
 * setting is on, and otherwise to the screen reader in the interface language.
 */
export function useReportVoiceFailure(): (getMessage: (t: TFunction) => string) => void {
  const { t } = useTranslation();
  const { synthesizer, screenReader } = useServices();
  const { settings } = useStores();
  const playHaptic = useHaptics();

  return useCallback(
    (getMessage) => {
      const { readAloud, voiceLanguage } = settings.getState();
      playHaptic('failure');
      if (readAloud) {
        const voiceI18n = createI18n(resolveInterfaceLocale([voiceLanguage]).language);
        void synthesizer.speak(getMessage(voiceI18n.t), voiceLanguage);
      } else {
        screenReader.announce(getMessage(t));
      }
    },
    [t, synthesizer, screenReader, settings, playHaptic],
  );
}
