import { useLayoutEffect, useRef } from 'react';
import type { TextInputProps } from 'react-native';

import type { FieldContent } from '../../../domain/editor';
import type { CalculatorCommands } from '../useCalculatorCommands';

type FieldEvents = Required<Pick<TextInputProps, 'onChangeText' | 'onSelectionChange'>>;

/** The native field echoes a programmatic edit with selection events for about this long. */
const SELECTION_ECHO_MS = 200;
/** A selection that collapses this shortly before a text change was replaced by that change. */
const REPLACEMENT_WINDOW_MS = 100;

/** Turns the native field's events into editor commands. */
export function useFieldEvents(
  { text, selection }: FieldContent,
  commands: CalculatorCommands,
): FieldEvents {
  const lastEditTime = useRef(0);
  const collapsedSelection = useRef({ start: 0, end: 0, time: 0 });

  useLayoutEffect(() => {
    lastEditTime.current = Date.now();
  }, [text]);

  return {
    onSelectionChange({ nativeEvent }) {
      const { start, end } = nativeEvent.selection;
      if (Date.now() - lastEditTime.current < SELECTION_ECHO_MS) return;
      if (selection.start < selection.end && start === end) {
        collapsedSelection.current = { ...selection, time: Date.now() };
      }
      commands.changeSelection(start, end);
    },
    onChangeText(changedText) {
      // iOS also reports a change of text attributes.
      if (changedText === text) return;
      // The selection event of this edit arrives before the next render, with offsets in raw text.
      lastEditTime.current = Date.now();
      // Android collapses a selection before it pastes or types over it.
      const { start, end, time } = collapsedSelection.current;
      if (Date.now() - time < REPLACEMENT_WINDOW_MS) commands.changeSelection(start, end);
      commands.changeFieldText(changedText);
    },
  };
}
