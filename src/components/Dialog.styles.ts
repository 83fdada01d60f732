import { RADIUS, SPACING } from '../constants/spacing';
import { createThemedStyles } from '../hooks/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1 },
  safeArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.lg,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 380,
    flexShrink: 1,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { gap: SPACING.lg, padding: SPACING.xxl, paddingBottom: SPACING.sm },
  // The row has no padding of its own, which Yoga would leave out of the percentage below.
  footer: { padding: SPACING.xxl, paddingTop: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  // Equal widths while both labels fit; a longer label wraps the buttons into a column.
  button: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
}));
