import { applyChanges, removeDuplicateIds, renumberPositions, sortByPosition } from '../entities';
import type { EditScreen } from './editScreen';

function clampSelection(screen: EditScreen): EditScreen {
  const { length } = screen.expression;
  const cursorIndex = Math.min(Math.max(screen.cursorIndex, 0), length);
  const selectionEndIndex = Math.min(Math.max(screen.selectionEndIndex, cursorIndex), length);
  return applyChanges(screen, { cursorIndex, selectionEndIndex });
}

function hasContent(screen: EditScreen): boolean {
  return screen.name !== null || screen.expression !== '' || screen.unrecognizedTranscript !== null;
}

/** Establishes unique ids, consecutive positions and selections within range. */
export function repairScreens(screens: readonly EditScreen[]): readonly EditScreen[] {
  return renumberPositions(sortByPosition(removeDuplicateIds(screens))).map(clampSelection);
}

/**
 * Appends the screens that received content while `storedScreens` could not be read. The result
 * can exceed `MAX_SCREEN_COUNT`, because enforcing the limit here would discard an expression.
 */
export function mergeScreens(
  storedScreens: readonly EditScreen[],
  currentScreens: readonly EditScreen[],
): readonly EditScreen[] {
  return renumberPositions(
    removeDuplicateIds([...storedScreens, ...currentScreens.filter(hasContent)]),
  );
}
