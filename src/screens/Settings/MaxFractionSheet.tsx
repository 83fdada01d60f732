import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { LEFT_TO_RIGHT } from '../../constants/direction';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/typography';
import { evaluateExpression } from '../../domain/arithmetic';
import { formatResult } from '../../domain/editor';
import { MAX_FRACTION_LIMIT } from '../../domain/settings';
import { useHaptics } from '../../hooks/useHaptics';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useNumberFormat, useSetting, useUpdateSettings } from '../../hooks/useStoredState';
import { useStyles } from './MaxFractionSheet.styles';

const SAMPLE_EXPRESSION = '22÷7';
const PRESETS = [0, 2, 4, 10, 20, MAX_FRACTION_LIMIT];

export function MaxFractionSheet(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const playHaptic = useHaptics();
  const { closeRoute } = useRouteActions();
  const updateSettings = useUpdateSettings();
  const format = useNumberFormat();
  const maxFraction = useSetting('maxFraction');
  const sample = evaluateExpression(SAMPLE_EXPRESSION, maxFraction);

  function changeMaxFraction(digitCount: number): void {
    if (digitCount < 0 || digitCount > MAX_FRACTION_LIMIT) return;
    playHaptic('key');
    updateSettings({ maxFraction: digitCount });
  }

  return (
    <Sheet>
      <SheetHeader title={t('settings.maxFraction')} />
      <View accessible style={[LEFT_TO_RIGHT, styles.sample]}>
        <Text color="secondaryText" style={styles.numerals}>
          {SAMPLE_EXPRESSION}
        </Text>
        <Text variant="label" color="accentText" style={styles.numerals}>
          {sample.status === 'value' && formatResult(sample, format).replace(' ', '\u00A0')}
        </Text>
      </View>
      <View style={styles.stepper}>
        <IconButton
          icon="remove-circle-outline"
          size={36}
          label={t('settings.fewerDigits')}
          onPress={() => changeMaxFraction(maxFraction - 1)}
        />
        <Text
          aria-live="polite"
          variant="dialogTitle"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          isCentered
          style={styles.stepperValue}
        >
          {t('settings.maxFractionValue', { max: maxFraction })}
        </Text>
        <IconButton
          icon="add-circle-outline"
          size={36}
          label={t('settings.moreDigits')}
          onPress={() => changeMaxFraction(maxFraction + 1)}
        />
      </View>
      <View role="radiogroup" style={styles.presets}>
        {PRESETS.map((preset) => (
          <Touchable
            key={preset}
            role="radio"
            aria-checked={preset === maxFraction}
            onPress={() => changeMaxFraction(preset)}
            style={[styles.preset, preset === maxFraction && styles.selectedPreset]}
          >
            <Text
              variant="secondaryLabel"
              color={preset === maxFraction ? 'accentText' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {preset}
            </Text>
          </Touchable>
        ))}
      </View>
      <Button variant="primary" label={t('common.done')} onPress={closeRoute} />
    </Sheet>
  );
}
