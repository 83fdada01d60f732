import { createPanelStyle } from '../../constants/panelStyle';
import { SPACING, TOOLBAR_HEIGHT } from '../../constants/spacing';
import { createThemedStyles } from '../../hooks/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  panel: { flex: 1 },
  header: {
    minHeight: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  title: { flex: 1, alignItems: 'flex-start' },
  closeButton: { marginHorizontal: -SPACING.md },
  sectionTitle: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  privacyNote: {
    flexDirection: 'row',
    gap: SPACING.md,
    marginHorizontal: SPACING.xl,
    marginVertical: SPACING.lg,
    padding: SPACING.lg,
    ...createPanelStyle(colors),
  },
  privacyText: { flexShrink: 1 },
}));
