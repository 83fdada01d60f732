import * as v from 'valibot';

import { EMPTY_EDITOR_STATE, MAX_EXPRESSION_LENGTH, type EditorState } from '../editor/editorState';
import { integerSchema, timestampSchema } from '../entities';

export const MAX_SCREEN_COUNT = 10;
export const MAX_SCREEN_NAME_LENGTH = 24;

export interface EditScreen extends EditorState {
  readonly id: string;
  /** Equals the index in the list of screens. */
  readonly position: number;
  readonly name: string | null;
  readonly createdAt: string;
  readonly updatedAt: string;
}

const editScreenSchema: v.GenericSchema<EditScreen> = v.object({
  id: v.string(),
  position: integerSchema,
  name: v.nullable(v.string()),
  expression: v.pipe(v.string(), v.maxLength(MAX_EXPRESSION_LENGTH)),
  cursorIndex: integerSchema,
  selectionEndIndex: integerSchema,
  lastResult: v.nullable(v.string()),
  resultSource: v.nullable(v.string()),
  transcript: v.nullable(v.string()),
  unrecognizedTranscript: v.nullable(v.string()),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export function isEditScreen(value: unknown): value is EditScreen {
  return v.is(editScreenSchema, value);
}

export function createScreen(id: string, position: number, timestamp: string): EditScreen {
  return {
    id,
    position,
    name: null,
    ...EMPTY_EDITOR_STATE,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function getScreenLabel(screen: EditScreen): string {
  return screen.name ?? String(screen.position + 1);
}

/** Returns the screen with `activeScreenId`, or the first screen when there is no such screen. */
export function getActiveScreen(
  screens: readonly EditScreen[],
  activeScreenId: string,
): EditScreen {
  const activeScreen = screens.find((screen) => screen.id === activeScreenId) ?? screens[0];
  if (!activeScreen) throw new RangeError('screens must contain at least one screen');
  return activeScreen;
}
