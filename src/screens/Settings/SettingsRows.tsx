import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { ActionRow, type ActionRowProps } from '../../components/ActionRow';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { DURATION_MS } from '../../constants/motion';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { useInterfaceLocale } from '../../contexts/LocaleContext';
import { formatExpression } from '../../domain/editor';
import { useHaptics } from '../../hooks/useHaptics';
import { useSetting, useUpdateSettings } from '../../hooks/useStoredState';
import { THUMB_TRAVEL, useStyles } from './SettingsRows.styles';

interface ToggleRowProps extends Omit<ActionRowProps, 'onPress'> {
  readonly setting: 'readAloud' | 'grouping' | 'vibrate' | 'fullScreen' | 'keepAwake';
}

const SEPARATORS = ['dot', 'comma'] as const;

export function LinkRow(props: ActionRowProps): ReactNode {
  return (
    <ActionRow {...props}>
      <Icon name="chevron-forward" size={20} color="mutedText" />
    </ActionRow>
  );
}

/** The whole row is the switch. */
export function ToggleRow({ setting, ...props }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const playHaptic = useHaptics();
  const updateSettings = useUpdateSettings();
  const isOn = useSetting(setting);
  const onOffset = useInterfaceLocale().direction === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? onOffset : 0, { duration: DURATION_MS.fast }) }],
  }));

  function toggleSetting(): void {
    updateSettings({ [setting]: !isOn });
    playHaptic('key');
  }

  return (
    <ActionRow {...props} role="switch" aria-checked={isOn} onPress={toggleSetting}>
      <View style={[styles.track, isOn && styles.onTrack]}>
        <Animated.View style={[styles.thumb, isOn && styles.onThumb, thumbStyle]} />
      </View>
    </ActionRow>
  );
}

/** A tap anywhere on the row switches to the other separator. */
export function SeparatorRow(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const playHaptic = useHaptics();
  const updateSettings = useUpdateSettings();
  const selectedSeparator = useSetting('decimalSeparator');

  function switchSeparator(): void {
    updateSettings({ decimalSeparator: selectedSeparator === 'dot' ? 'comma' : 'dot' });
    playHaptic('key');
  }

  return (
    <ActionRow
      icon="calculator-outline"
      tint="amber"
      label={t('settings.decimalSeparator')}
      description={t(`settings.${selectedSeparator}`)}
      onPress={switchSeparator}
    >
      <View style={styles.segments}>
        {SEPARATORS.map((separator) => (
          <View
            key={separator}
            style={[styles.segment, separator === selectedSeparator && styles.selectedSegment]}
          >
            <Text
              variant="secondaryLabel"
              color={separator === selectedSeparator ? 'onAccent' : 'text'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {formatExpression('1.5', separator)}
            </Text>
          </View>
        ))}
      </View>
    </ActionRow>
  );
}
