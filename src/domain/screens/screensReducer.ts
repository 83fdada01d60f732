import { MAX_EXPRESSION_LENGTH, type EditorState } from '../editor/editorState';
import { countCodePoints, hasId, renumberPositions, updateById } from '../entities';
import {
  createScreen,
  MAX_SCREEN_COUNT,
  MAX_SCREEN_NAME_LENGTH,
  type EditScreen,
} from './editScreen';

export type ScreensAction =
  | { type: 'add'; id: string; timestamp: string }
  | { type: 'rename'; id: string; name: string; timestamp: string }
  | { type: 'delete'; id: string }
  | { type: 'edit'; id: string; editorState: EditorState; timestamp: string };

/** An `EditScreen` is assignable to `EditorState`; its other fields must not be copied. */
function pickEditorFields(editorState: EditorState): EditorState {
  return {
    expression: editorState.expression,
    cursorIndex: editorState.cursorIndex,
    selectionEndIndex: editorState.selectionEndIndex,
    lastResult: editorState.lastResult,
    resultSource: editorState.resultSource,
    transcript: editorState.transcript,
    unrecognizedTranscript: editorState.unrecognizedTranscript,
  };
}

export function reduceScreens(
  screens: readonly EditScreen[],
  action: ScreensAction,
): readonly EditScreen[] {
  switch (action.type) {
    case 'add':
      if (screens.length >= MAX_SCREEN_COUNT || hasId(screens, action.id)) return screens;
      return [...screens, createScreen(action.id, screens.length, action.timestamp)];
    case 'rename': {
      const name = action.name.trim();
      if (countCodePoints(name) > MAX_SCREEN_NAME_LENGTH) return screens;
      return updateById(
        screens,
        action.id,
        { name: name || null },
        { updatedAt: action.timestamp },
      );
    }
    case 'delete':
      if (screens.length === 1 || !hasId(screens, action.id)) return screens;
      return renumberPositions(screens.filter((screen) => screen.id !== action.id));
    case 'edit':
      if (action.editorState.expression.length > MAX_EXPRESSION_LENGTH) return screens;
      return updateById<EditScreen>(screens, action.id, pickEditorFields(action.editorState), {
        updatedAt: action.timestamp,
      });
  }
}
