import { RADIUS, SPACING } from '../../constants/spacing';
import { createThemedStyles } from '../../hooks/createThemedStyles';

const THUMB_SIZE = 20;
const TRACK_INSET = 4;
export const THUMB_TRAVEL = 18;

export const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_INSET,
    alignItems: 'flex-start',
    padding: TRACK_INSET - 1,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.mutedText,
    backgroundColor: colors.background,
  },
  onTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mutedText,
  },
  onThumb: { backgroundColor: colors.onAccent },
  segments: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  segment: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.control - 3,
  },
  selectedSegment: { backgroundColor: colors.accent },
}));
