import { createPanelStyle } from '../../constants/panelStyle';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/spacing';
import { NUMERAL_STYLE } from '../../constants/typography';
import { createThemedStyles } from '../../hooks/createThemedStyles';

export const useStyles = createThemedStyles(({ colors }) => ({
  sample: {
    // Room for 50 digits, so that the sheet keeps its height as the value changes.
    minHeight: 120,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    ...createPanelStyle(colors),
  },
  numerals: { ...NUMERAL_STYLE, textAlign: 'right' },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  stepperValue: { flex: 1 },
  presets: { flexDirection: 'row', gap: 2, marginBottom: SPACING.sm },
  preset: {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedPreset: { borderColor: colors.accent, backgroundColor: colors.operatorKey },
}));
