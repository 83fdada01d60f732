import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { SPACING } from '../../../constants/spacing';
import { MAX_CONTROL_FONT_SCALE, NUMERAL_STYLE } from '../../../constants/typography';
import { formatExpression, truncateText, type EditorState } from '../../../domain/editor';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { useSetting } from '../../../hooks/useStoredState';

const MAX_CAPTION_LENGTH = 160;

/** Where the field's text came from: a transcript, or the expression behind a result. */
export function Caption({ screen }: { readonly screen: EditorState }): ReactNode {
  const { t } = useTranslation();
  const decimalSeparator = useSetting('decimalSeparator');
  const isCompact = useIsCompactWindow();
  const { transcript, resultSource, expression, unrecognizedTranscript } = screen;
  const textProps = {
    variant: 'secondary',
    color: 'mutedText',
    numberOfLines: isCompact ? 1 : 2,
    maxFontSizeMultiplier: isCompact ? 1 : MAX_CONTROL_FONT_SCALE,
  } as const;

  if (unrecognizedTranscript !== null) return null;
  if (transcript !== null) {
    return (
      <View style={styles.transcriptRow}>
        <Icon name="mic" size={16} color="mutedText" />
        <Text {...textProps} style={styles.transcript}>
          {t('calculator.example', { text: truncateText(transcript, MAX_CAPTION_LENGTH) })}
        </Text>
      </View>
    );
  }
  if (resultSource === null || resultSource === expression) return null;
  return (
    <Text {...textProps} style={styles.source}>
      {`${formatExpression(truncateText(resultSource, MAX_CAPTION_LENGTH), decimalSeparator)} =`}
    </Text>
  );
}

const styles = StyleSheet.create({
  transcriptRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  transcript: { flexShrink: 1 },
  source: { ...NUMERAL_STYLE, textAlign: 'right' },
});
