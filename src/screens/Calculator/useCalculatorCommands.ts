import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useToastActions } from '../../contexts/ToastContext';
import type { Evaluation } from '../../domain/arithmetic';
import {
  commitResult,
  deleteBackward,
  EMPTY_EDITOR_STATE,
  findFieldChange,
  findSymbolKey,
  insertKey,
  insertOperand,
  normalizePastedText,
  selectRange,
  type EditorState,
  type SymbolKey,
} from '../../domain/editor';
import { useEditor } from '../../hooks/useEditor';
import { useHaptics } from '../../hooks/useHaptics';
import { useResultText } from '../../hooks/useResultText';
import type { FieldMotion } from './display/useFieldMotion';

export interface CalculatorCommands {
  readonly insertSymbol: (key: SymbolKey) => void;
  readonly deleteSymbol: () => void;
  readonly clearField: () => void;
  readonly submitExpression: () => void;
  readonly pasteClipboard: () => Promise<void>;
  readonly startListening: () => void;
  readonly changeSelection: (startIndex: number, endIndex: number) => void;
  /** Applies an edit made in the native field: a hardware key, a cut or a system paste. */
  readonly changeFieldText: (changedText: string) => void;
  /** Signals that the field has no value to use. */
  readonly rejectEvaluation: (evaluation: Evaluation) => void;
}

export function useCalculatorCommands({
  shakeField,
  raiseResult,
}: FieldMotion): CalculatorCommands {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { screenReader } = useServices();
  const { settings } = useStores();
  const { showToast } = useToastActions();
  const { describeEvaluation } = useResultText();
  const playHaptic = useHaptics();
  const editor = useEditor();

  return useMemo(() => {
    const { getScreen, applyEdit } = editor;

    function rejectEvaluation(evaluation: Evaluation): void {
      shakeField();
      playHaptic('failure');
      screenReader.announce(describeEvaluation(evaluation));
    }

    function submitExpression(): void {
      const evaluation = editor.evaluateField();
      if (evaluation.status !== 'value') return rejectEvaluation(evaluation);
      screenReader.announce(describeEvaluation(evaluation));
      const screen = getScreen();
      const isAlreadyResult = screen.resultSource !== null;
      if (isAlreadyResult) return;
      editor.saveToHistory(evaluation);
      applyEdit(commitResult(screen, evaluation));
      raiseResult();
    }

    function pasteText(state: EditorState, text: string): void {
      const expression = normalizePastedText(text, settings.getState().decimalSeparator);
      if (expression === null) {
        showToast({
          message: t('calculator.clipboardHasNoNumber'),
          icon: 'clipboard-outline',
          placement: 'top',
        });
      } else {
        applyEdit(insertOperand(state, expression));
      }
    }

    async function pasteClipboard(): Promise<void> {
      // A refused read looks like an empty clipboard, as it does on iOS.
      const text = await getStringAsync().catch(() => '');
      pasteText(getScreen(), text);
    }

    function changeFieldText(changedText: string): void {
      const { decimalSeparator } = settings.getState();
      const { state, insertedText } = findFieldChange(getScreen(), decimalSeparator, changedText);
      const key = findSymbolKey(insertedText);
      if (insertedText === '') applyEdit(deleteBackward(state));
      else if (insertedText === '=' || insertedText === '\n') submitExpression();
      else if (key !== undefined) applyEdit(insertKey(state, key));
      else if (insertedText.length > 1) pasteText(state, insertedText);
    }

    return {
      insertSymbol: (key) => applyEdit(insertKey(getScreen(), key)),
      deleteSymbol: () => applyEdit(deleteBackward(getScreen())),
      clearField: () => editor.replaceText(EMPTY_EDITOR_STATE, t('calculator.cleared')),
      startListening: () => navigation.navigate('Listening'),
      changeSelection: (startIndex, endIndex) =>
        applyEdit(selectRange(getScreen(), startIndex, endIndex)),
      submitExpression,
      pasteClipboard,
      changeFieldText,
      rejectEvaluation,
    };
  }, [
    t,
    navigation,
    screenReader,
    settings,
    showToast,
    describeEvaluation,
    playHaptic,
    editor,
    shakeField,
    raiseResult,
  ]);
}
