import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { useToastActions } from '../contexts/ToastContext';
import type { Evaluation } from '../domain/arithmetic';
import {
  getEvaluation,
  getSourceExpression,
  MAX_EXPRESSION_LENGTH,
  type DecimalValue,
  type EditorState,
  type EditResult,
} from '../domain/editor';
import { getActiveScreen, getScreenLabel, type EditScreen } from '../domain/screens';

export interface Editor {
  readonly getScreen: () => EditScreen;
  /** Stores `result`, or reports the length limit and returns false when it is null. */
  readonly applyEdit: (result: EditResult) => boolean;
  /** As `applyEdit`, and offers Undo with `undoMessage` if the previous text was unsaved. */
  readonly replaceText: (result: EditResult, undoMessage: string) => void;
  /** Evaluates the field; `maxFraction` defaults to the setting. */
  readonly evaluateField: (maxFraction?: number) => Evaluation;
  readonly saveToHistory: (value: DecimalValue) => void;
}

/** Commands on the active screen. They read the stores when called, so they never re-render. */
export function useEditor(): Editor {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { screens, settings, history } = useStores();
  const { showToast, showError, withdrawUndo } = useToastActions();

  return useMemo(() => {
    function getScreen(): EditScreen {
      return getActiveScreen(screens.getState(), settings.getState().activeScreenId);
    }

    function storeEditorState(id: string, editorState: EditorState): void {
      screens.dispatch({ type: 'edit', id, editorState, timestamp: new Date().toISOString() });
    }

    function applyEdit(result: EditResult): boolean {
      if (result === null) {
        const message = t('calculator.expressionTooLong', { max: MAX_EXPRESSION_LENGTH });
        showError(message);
        return false;
      }
      const screen = getScreen();
      // An earlier Undo would now discard this edit.
      if (result.expression !== screen.expression) withdrawUndo();
      storeEditorState(screen.id, result);
      return true;
    }

    function hasUnsavedText(screen: EditScreen): boolean {
      const latestRecord = history.getState().find(({ screenId }) => screenId === screen.id);
      return screen.expression !== '' && latestRecord?.expression !== getSourceExpression(screen);
    }

    function replaceText(result: EditResult, undoMessage: string): void {
      const previous = getScreen();
      if (applyEdit(result) && hasUnsavedText(previous)) {
        const onUndo = (): void => storeEditorState(previous.id, previous);
        showToast({ message: undoMessage, icon: 'backspace-outline', placement: 'top', onUndo });
      }
    }

    function evaluateField(maxFraction = settings.getState().maxFraction): Evaluation {
      const screen = getScreen();
      if (screen.unrecognizedTranscript !== null) return { status: 'incomplete' };
      return getEvaluation(getSourceExpression(screen), maxFraction);
    }

    function saveToHistory(value: DecimalValue): void {
      const screen = getScreen();
      const record = {
        id: createId(),
        screenId: screen.id,
        screenName: getScreenLabel(screen),
        expression: screen.expression,
        result: value.decimal,
        isApproximate: value.isApproximate,
        tag: null,
        createdAt: new Date().toISOString(),
      };
      history.dispatch({ type: 'add', record });
    }

    return { getScreen, applyEdit, replaceText, evaluateField, saveToHistory };
  }, [t, createId, screens, settings, history, showToast, showError, withdrawUndo]);
}
