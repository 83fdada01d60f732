import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { MAX_CONTROL_FONT_SCALE } from '../../../constants/typography';
import type { Size } from '../../../hooks/useElementSize';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { useLiveEvaluation } from '../../../hooks/useLiveEvaluation';
import { getSingleLineHeight } from './numeralLayout';
import { ResultValue } from './ResultValue';

interface LiveResultProps {
  readonly expression: string;
  readonly isUnrecognized: boolean;
  readonly maxSize: Size;
}

export function LiveResult({ expression, isUnrecognized, maxSize }: LiveResultProps): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();
  const evaluation = useLiveEvaluation(expression);

  function renderMessage(message: string, color: 'danger' | 'warning' | 'mutedText'): ReactNode {
    return (
      <Text
        variant={isCompact ? 'label' : 'title'}
        color={color}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
    );
  }

  function renderContent(): ReactNode {
    if (isUnrecognized) return renderMessage(t('errors.notUnderstood'), 'warning');
    switch (evaluation.status) {
      case 'value':
        return <ResultValue value={evaluation} maxSize={maxSize} />;
      case 'error':
        return renderMessage(t(`errors.${evaluation.error}`), 'danger');
      case 'pending':
        return renderMessage(t('calculator.calculating'), 'mutedText');
      case 'incomplete':
        return null;
    }
  }

  // The constant minimum height keeps the expression still as results come and go.
  return (
    <View style={[styles.area, { minHeight: getSingleLineHeight(maxSize) }]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { justifyContent: 'center' },
  message: { textAlign: 'right' },
});
