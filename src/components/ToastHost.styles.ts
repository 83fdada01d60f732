import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/spacing';
import { createThemedStyles } from '../hooks/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignItems: 'center',
    paddingHorizontal: SPACING.xxl,
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px -6px ${colors.scrim}`,
  },
  passiveToast: { pointerEvents: 'none' },
  undoToast: { width: '100%' },
  undoMessage: { flexGrow: 1 },
  message: { flexShrink: 1, paddingVertical: SPACING.md },
  undoButton: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '45%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    marginHorizontal: -SPACING.md,
  },
}));
