import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../constants/spacing';
import { FONT_FAMILY, MAX_CONTROL_FONT_SCALE, NUMERAL_STYLE } from '../../../constants/typography';
import { formatResult, type DecimalValue } from '../../../domain/editor';
import { useCopyResult } from '../../../hooks/useCopyResult';
import type { Size } from '../../../hooks/useElementSize';
import { useResultText } from '../../../hooks/useResultText';
import { useNumberFormat } from '../../../hooks/useStoredState';
import { getLineHeight, layoutResult, RESULT_FOOTER_HEIGHT } from './numeralLayout';

interface ResultValueProps {
  readonly value: DecimalValue;
  readonly maxSize: Size;
}

/** More characters than the largest display can show. */
const MAX_FORMATTED_LENGTH = 300;
const FOOTER_HIT_SLOP = {
  top: SPACING.md,
  bottom: SPACING.md,
  left: SPACING.lg,
  right: SPACING.lg,
};

export function ResultValue({ value, maxSize }: ResultValueProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const copyResult = useCopyResult();
  const { describeValue, formatDigitCount } = useResultText();
  const text = formatResult(value, useNumberFormat(), MAX_FORMATTED_LENGTH);
  const { fontSize, lines, isLong } = layoutResult(text, maxSize);

  return (
    <>
      <Touchable
        aria-label={t('calculator.result', { value: describeValue(value) })}
        accessibilityHint={t('calculator.copy')}
        onPress={() => copyResult(value.decimal)}
        style={[styles.result, isLong && styles.longResult]}
      >
        {lines.map((line, index) => (
          <Text
            key={index}
            color="accentText"
            allowFontScaling={false}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={[styles.digits, { fontSize, lineHeight: getLineHeight(fontSize) }]}
          >
            {line}
          </Text>
        ))}
        <View style={[styles.copyIcon, isLong ? styles.footerItem : styles.inlineItem]}>
          <Icon name="copy-outline" size={18} color="mutedText" />
        </View>
      </Touchable>
      {isLong && (
        <Touchable
          accessibilityHint={t('calculator.showAllDigits')}
          hitSlop={FOOTER_HIT_SLOP}
          onPress={() => navigation.navigate('FullResult')}
          style={[styles.digitCount, styles.footerItem]}
        >
          <Text variant="caption" color="mutedText" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {formatDigitCount(value.decimal)}
          </Text>
          <Icon name="expand-outline" size={16} color="mutedText" />
        </Touchable>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, justifyContent: 'center' },
  longResult: { paddingBottom: RESULT_FOOTER_HEIGHT },
  digits: { ...NUMERAL_STYLE, fontFamily: FONT_FAMILY.bold, textAlign: 'right' },
  copyIcon: { position: 'absolute', left: 0, justifyContent: 'center' },
  inlineItem: { top: 0, bottom: 0 },
  footerItem: { bottom: 0, height: RESULT_FOOTER_HEIGHT },
  digitCount: {
    position: 'absolute',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
