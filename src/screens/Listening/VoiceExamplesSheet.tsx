import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Sheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { Text } from '../../components/Text';
import { LEFT_TO_RIGHT } from '../../constants/direction';
import { createPanelStyle } from '../../constants/panelStyle';
import { SPACING } from '../../constants/spacing';
import { NUMERAL_STYLE } from '../../constants/typography';
import { formatExpression } from '../../domain/editor';
import { getVoiceExamples, getVoiceLanguage } from '../../domain/voice';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useSetting } from '../../hooks/useStoredState';

export function VoiceExamplesSheet(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useSetting('voiceLanguage');
  const decimalSeparator = useSetting('decimalSeparator');
  const examples = getVoiceExamples(locale);
  const categories = [...new Set(examples.map(({ category }) => category))];

  return (
    <Sheet>
      <SheetHeader
        title={t('voice.examplesTitle')}
        subtitle={getVoiceLanguage(locale).nativeName}
      />
      {categories.map((category) => (
        <View key={category} style={styles.card}>
          <Text role="heading" variant="caption" color="mutedText">
            {t(`voice.categories.${category}`)}
          </Text>
          {examples
            .filter((example) => example.category === category)
            .map(({ transcript, expression }) => (
              <View
                key={transcript}
                accessible
                accessibilityLanguage={locale}
                style={styles.example}
              >
                <Text style={styles.transcript}>
                  {t('calculator.example', { text: transcript })}
                </Text>
                <Text variant="label" color="accentText" style={[LEFT_TO_RIGHT, NUMERAL_STYLE]}>
                  {formatExpression(expression, decimalSeparator)}
                </Text>
              </View>
            ))}
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    ...createPanelStyle(colors),
  },
  example: { alignSelf: 'stretch', alignItems: 'flex-start' },
  transcript: { flexShrink: 1 },
}));
