import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { LEFT_TO_RIGHT } from '../../constants/direction';
import { MAX_HEADING_FONT_SCALE, NUMERAL_STYLE } from '../../constants/typography';
import { countDigits, formatExpression, formatResult, truncateText } from '../../domain/editor';
import type { HistoryRecord } from '../../domain/history';
import { useResultText } from '../../hooks/useResultText';
import { useNumberFormat } from '../../hooks/useStoredState';

interface RecordValuesProps {
  readonly record: HistoryRecord;
  readonly maxLineCount: number;
}

/** More characters than fit on one line of a tablet. */
const MAX_LINE_LENGTH = 64;
/** From this many digits, a result is likely to be cut and its digit count is shown. */
const LONG_RESULT_DIGIT_COUNT = 16;

export function RecordValues({ record, maxLineCount }: RecordValuesProps): ReactNode {
  const format = useNumberFormat();
  const { formatDigitCount } = useResultText();
  const maxLength = MAX_LINE_LENGTH * maxLineCount;
  const isLongInteger = countDigits(record.result.split('.')[0] ?? '') >= LONG_RESULT_DIGIT_COUNT;
  return (
    <View style={LEFT_TO_RIGHT}>
      <Text color="secondaryText" numberOfLines={maxLineCount} style={styles.numerals}>
        {formatExpression(truncateText(record.expression, maxLength), format.decimalSeparator)}
      </Text>
      <Text
        variant="value"
        numberOfLines={maxLineCount}
        maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}
        style={styles.numerals}
      >
        {formatResult(
          { decimal: record.result, isApproximate: record.isApproximate },
          format,
          maxLength,
        )}
      </Text>
      {isLongInteger && (
        <Text variant="caption" color="mutedText" style={styles.digitCount}>
          {formatDigitCount(record.result)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  numerals: { ...NUMERAL_STYLE, textAlign: 'right' },
  digitCount: { alignSelf: 'flex-end' },
});
