import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { insertTranscript, MAX_EXPRESSION_LENGTH } from '../../domain/editor';
import { formatSpokenResult, normalizeTranscript } from '../../domain/voice';
import { useEditor } from '../../hooks/useEditor';
import { useHaptics } from '../../hooks/useHaptics';
import { useReportVoiceFailure } from '../../hooks/useReportVoiceFailure';
import { useResultText } from '../../hooks/useResultText';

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

/** Returns a function that enters final transcripts, saves the result and reports it. */
export function useTranscriptInput(locale: string): (alternatives: readonly string[]) => void {
  const { t } = useTranslation();
  const { synthesizer, screenReader } = useServices();
  const { settings } = useStores();
  const { describeEvaluation } = useResultText();
  const playHaptic = useHaptics();
  const reportFailure = useReportVoiceFailure();
  const editor = useEditor();

  function submitResult(): void {
    const evaluation = editor.evaluateField();
    if (evaluation.status !== 'value') {
      const errorName = evaluation.status === 'error' ? evaluation.error : 'incomplete';
      return reportFailure((translate) => translate(`errors.${errorName}`));
    }
    editor.saveToHistory(evaluation);
    playHaptic('success');
    if (settings.getState().readAloud) {
      void synthesizer.speak(
        formatSpokenResult(evaluation.decimal, evaluation.isApproximate, locale),
        locale,
      );
    } else {
      screenReader.announce(describeEvaluation(evaluation));
    }
  }

  return (alternatives) => {
    const { transcript, expression } = chooseAlternative(alternatives, locale);
    const { result, replacesText } = insertTranscript(editor.getScreen(), transcript, expression);
    if (replacesText) editor.replaceText(result, t('calculator.replaced'));
    else editor.applyEdit(result);

    if (result === null) {
      reportFailure((translate) =>
        translate('calculator.expressionTooLong', { max: MAX_EXPRESSION_LENGTH }),
      );
    } else if (result.unrecognizedTranscript !== null) {
      reportFailure((translate) => translate('errors.notUnderstood'));
    } else {
      submitResult();
    }
  };
}
