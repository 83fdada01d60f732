import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../constants/spacing';
import { MAX_COMPACT_FONT_SCALE, MAX_CONTROL_FONT_SCALE } from '../../../constants/typography';
import { useInterfaceLocale } from '../../../contexts/LocaleContext';
import { useVisibleToast } from '../../../contexts/ToastContext';
import { getVoiceExamples } from '../../../domain/voice';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { useSetting } from '../../../hooks/useStoredState';

/** An example in the voice language, which opens the list of examples. */
export function VoiceHint(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { direction } = useInterfaceLocale();
  const isCompact = useIsCompactWindow();
  const [example] = getVoiceExamples(useSetting('voiceLanguage'));
  const isCoveredByToast = useVisibleToast().toast?.placement === 'top';
  const textProps = {
    numberOfLines: isCompact ? 1 : 2,
    maxFontSizeMultiplier: isCompact ? MAX_COMPACT_FONT_SCALE : MAX_CONTROL_FONT_SCALE,
  };
  return (
    <Touchable
      accessibilityHint={t('voice.examplesTitle')}
      onPress={() => navigation.navigate('VoiceExamples')}
      style={[styles.hint, { direction }, isCoveredByToast && styles.hiddenHint]}
    >
      <View style={styles.lines}>
        <Text variant={isCompact ? 'caption' : 'secondary'} color="mutedText" {...textProps}>
          {t('calculator.hint')}
        </Text>
        <Text variant={isCompact ? 'secondaryLabel' : 'label'} color="secondaryText" {...textProps}>
          {t('calculator.example', { text: example?.transcript })}
        </Text>
      </View>
      <Icon name="help-circle-outline" color="mutedText" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  hiddenHint: { opacity: 0 },
  lines: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
