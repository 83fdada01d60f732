import { applyOpacity } from '../../../constants/themes';
import { createThemedStyles } from '../../../hooks/createThemedStyles';

/** Half the gap between keys. It is part of each key's touch target, so no tap misses. */
export const KEY_PADDING = 4;
export const COMPACT_KEY_PADDING = 2;

export const useStyles = createThemedStyles(({ colors, outlineWidth }) => {
  const operator = {
    backgroundColor: colors.operatorKey,
    borderWidth: outlineWidth,
    borderColor: colors.border,
  };
  return {
    target: { flex: 1, padding: KEY_PADDING },
    compactTarget: { padding: COMPACT_KEY_PADDING },
    face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
    symbol: { writingDirection: 'ltr' },
    digit: {
      backgroundColor: colors.digitKey,
      borderWidth: outlineWidth || 1,
      borderColor: colors.keyBorder,
    },
    operator,
    clear: operator,
    function: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    memory: {},
    equals: { backgroundColor: colors.accent },
    microphone: {
      backgroundColor: colors.accent,
      boxShadow: `0 4px 18px ${applyOpacity(colors.accent, 0.45)}`,
    },
  };
});
