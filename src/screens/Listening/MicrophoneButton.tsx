import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import { AccentGradient } from '../../components/AccentGradient';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS } from '../../constants/spacing';
import { applyOpacity } from '../../constants/themes';
import { createThemedStyles } from '../../hooks/createThemedStyles';

interface MicrophoneButtonProps {
  readonly level: SharedValue<number>;
  readonly isListening: boolean;
  readonly onPress: () => void;
}

interface RingProps {
  readonly level: SharedValue<number>;
  readonly maxDiameter: number;
  readonly maxOpacity: number;
}

const BUTTON_DIAMETER = 80;
const OUTER_DIAMETER = 184;
const RINGS = [
  { maxDiameter: 116, maxOpacity: 0.8 },
  { maxDiameter: 150, maxOpacity: 0.45 },
  { maxDiameter: OUTER_DIAMETER, maxOpacity: 0.22 },
];

/** Grows and brightens with `level`; with reduced motion it only brightens. */
function Ring({ level, maxDiameter, maxOpacity }: RingProps): ReactNode {
  const styles = useStyles();
  const minScale = useReducedMotion() ? 1 : 0.82;
  const levelStyle = useAnimatedStyle(() => ({
    opacity: maxOpacity * (0.5 + 0.5 * level.get()),
    transform: [{ scale: minScale + (1 - minScale) * level.get() }],
  }));
  return (
    <Animated.View style={[styles.ring, { width: maxDiameter, height: maxDiameter }, levelStyle]} />
  );
}

export function MicrophoneButton({
  level,
  isListening,
  onPress,
}: MicrophoneButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {isListening && RINGS.map((ring) => <Ring key={ring.maxDiameter} level={level} {...ring} />)}
      <Touchable
        aria-label={t('voice.finish')}
        disabled={!isListening}
        onPress={onPress}
        style={[styles.button, isListening ? styles.activeButton : styles.inactiveButton]}
      >
        <AccentGradient borderRadius={RADIUS.pill} />
        <Icon name="mic" size={34} color="onAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { height: OUTER_DIAMETER, alignItems: 'center', justifyContent: 'center' },
  ring: {
    position: 'absolute',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.accent,
  },
  button: {
    width: BUTTON_DIAMETER,
    height: BUTTON_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  activeButton: { boxShadow: `0 4px 28px ${applyOpacity(colors.accent, 0.6)}` },
  inactiveButton: { opacity: 0.55 },
}));
