import { RADIUS, SPACING } from '../../constants/spacing';
import { createThemedStyles } from '../../hooks/createThemedStyles';

const HEADER_HEIGHT = 44;

export const useStyles = createThemedStyles(({ colors, outlineWidth }) => ({
  card: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  timeButton: {
    flexShrink: 1,
    minHeight: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  time: { flexShrink: 0 },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: SPACING.sm,
    borderWidth: outlineWidth / 2,
    borderColor: colors.accent,
    backgroundColor: colors.operatorKey,
  },
  tagText: { flexShrink: 1 },
  screenName: { flexShrink: 0, maxWidth: '30%' },
  values: { marginTop: -SPACING.xs, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
