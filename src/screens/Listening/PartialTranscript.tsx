import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { LEFT_TO_RIGHT } from '../../constants/direction';
import { SPACING } from '../../constants/spacing';
import { FONT_FAMILY, MAX_CONTROL_FONT_SCALE, NUMERAL_STYLE } from '../../constants/typography';
import { formatExpression } from '../../domain/editor';
import { normalizePartialTranscript } from '../../domain/voice';
import { useSetting } from '../../hooks/useStoredState';

interface PartialTranscriptProps {
  readonly transcript: string;
  readonly locale: string;
}

const MAX_VISIBLE_TRANSCRIPT_LENGTH = 44;
const MAX_VISIBLE_EXPRESSION_LENGTH = 22;

/** Keeps the end of `text`, which is what the speaker said last. */
function truncateStart(text: string, maxLength: number): string {
  return text.length > maxLength ? `…${text.slice(1 - maxLength)}` : text;
}

export function PartialTranscript({ transcript, locale }: PartialTranscriptProps): ReactNode {
  const { t } = useTranslation();
  const decimalSeparator = useSetting('decimalSeparator');
  const isEmpty = transcript === '';
  // The first call builds the language's grammar, which must not delay opening the microphone.
  const expression = isEmpty ? '' : (normalizePartialTranscript(transcript, locale) ?? '');
  return (
    <View style={styles.container}>
      <Text
        variant="title"
        color={isEmpty ? 'mutedText' : 'text'}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        isCentered
      >
        {isEmpty ? t('voice.prompt') : truncateStart(transcript, MAX_VISIBLE_TRANSCRIPT_LENGTH)}
      </Text>
      {expression !== '' && (
        <Text
          variant="title"
          color="accentText"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          isCentered
          style={[LEFT_TO_RIGHT, styles.expression]}
        >
          {truncateStart(
            formatExpression(expression, decimalSeparator),
            MAX_VISIBLE_EXPRESSION_LENGTH,
          )}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for two lines and the expression, so that the sheet keeps its height while words arrive.
  container: { minHeight: 88, justifyContent: 'center', gap: SPACING.xs },
  expression: { ...NUMERAL_STYLE, fontFamily: FONT_FAMILY.medium },
});
