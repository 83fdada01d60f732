import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../constants/spacing';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/typography';
import { getVoiceLanguage } from '../../domain/voice';
import { createThemedStyles } from '../../hooks/createThemedStyles';

interface LanguageChipProps {
  readonly locale: string;
  readonly isOffline: boolean;
  readonly onPress: () => void;
}

export function LanguageChip({ locale, isOffline, onPress }: LanguageChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { nativeName } = getVoiceLanguage(locale);
  const language = isOffline ? `${nativeName} · ${t('voice.offline')}` : nativeName;
  return (
    <Touchable
      aria-label={t('voice.changeLanguage', { language })}
      onPress={onPress}
      style={styles.target}
    >
      <View style={styles.chip}>
        <Icon
          name={isOffline ? 'cloud-offline-outline' : 'language'}
          size={16}
          color="accentText"
        />
        <Text
          variant="secondaryLabel"
          color="accentText"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.label}
        >
          {language}
        </Text>
        <Icon name="chevron-down" size={16} color="accentText" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, outlineWidth }) => ({
  target: { flexShrink: 1, minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: outlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.operatorKey,
  },
  label: { flexShrink: 1 },
}));
