import { StyleSheet } from 'react-native';

import { RADIUS, SPACING } from '../constants/spacing';
import { applyOpacity } from '../constants/themes';
import { createThemedStyles } from '../hooks/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    ...StyleSheet.absoluteFill,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: { alignItems: 'center', paddingVertical: SPACING.md },
  handleIndicator: {
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: applyOpacity(colors.mutedText, 0.55),
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
}));
