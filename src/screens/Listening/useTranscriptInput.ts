import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import type { Evaluation } from '../../domain/arithmetic';
import { insertTranscript } from '../../domain/editor';
import { formatSpokenResult, normalizeTranscript } from '../../domain/voice';
import { useEditor } from '../../hooks/useEditor';
import { useHaptics } from '../../hooks/useHaptics';
import { useResultText } from '../../hooks/useResultText';
import { createI18n, resolveInterfaceLocale } from '../../i18n';

type VoiceAnswer = Evaluation | { readonly status: 'notUnderstood' };

/** The first alternative that parses, or else the most likely one with a null expression. */
function chooseAlternative(
  alternatives: readonly string[],
  locale: string,
): { transcript: string; expression: string | null } {
  for (const transcript of alternatives) {
    const expression = normalizeTranscript(transcript, locale);
    if (expression !== null) return { transcript: transcript.trim(), expression };
  }
  return { transcript: alternatives[0]?.trim() ?? '', expression: null };
}

/** The answer in the voice language, which can differ from the interface language. */
function getSpokenAnswer(answer: VoiceAnswer, locale: string): string {
  if (answer.status === 'value')
    return formatSpokenResult(answer.decimal, answer.isApproximate, locale);
  const { t } = createI18n(resolveInterfaceLocale([locale]).language);
  return t(`errors.${answer.status === 'error' ? answer.error : answer.status}`);
}

/** Returns a function that enters final transcripts, saves the result and reports it. */
export function useTranscriptInput(locale: string): (alternatives: readonly string[]) => void {
  const { t } = useTranslation();
  const { synthesizer } = useServices();
  const { settings } = useStores();
  const { describeEvaluation } = useResultText();
  const playHaptic = useHaptics();
  const editor = useEditor();

  function reportAnswer(answer: VoiceAnswer): void {
    playHaptic(answer.status === 'value' ? 'success' : 'failure');
    if (settings.getState().readAloud) {
      void synthesizer.speak(getSpokenAnswer(answer, locale), locale);
    } else {
      const message =
        answer.status === 'notUnderstood' ? t('errors.notUnderstood') : describeEvaluation(answer);
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  return (alternatives) => {
    const { transcript, expression } = chooseAlternative(alternatives, locale);
    const { result, replacesText } = insertTranscript(editor.getScreen(), transcript, expression);
    const isApplied = replacesText
      ? editor.replaceText(result, t('calculator.replaced'))
      : editor.applyEdit(result);
    if (!isApplied) return playHaptic('failure');
    if (editor.getScreen().unrecognizedTranscript !== null)
      return reportAnswer({ status: 'notUnderstood' });
    const evaluation = editor.evaluateField();
    if (evaluation.status === 'value') editor.saveToHistory(evaluation);
    reportAnswer(evaluation);
  };
}
