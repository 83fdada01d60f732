import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/spacing';
import { FONT_FAMILY } from '../constants/typography';
import { createThemedStyles } from '../hooks/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.sm },
  input: {
    minHeight: TOUCH_TARGET_SIZE + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.background,
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
  invalidInput: { borderColor: colors.danger },
  footer: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  hint: { flexShrink: 1 },
}));
