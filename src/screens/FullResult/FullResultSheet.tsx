import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { ListSheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { Text } from '../../components/Text';
import { LEFT_TO_RIGHT } from '../../constants/direction';
import { MAX_CONTENT_WIDTH, SPACING } from '../../constants/spacing';
import { FONT_FAMILY, MAX_FONT_SCALE, NUMERAL_STYLE } from '../../constants/typography';
import {
  formatResult,
  getSourceExpression,
  wrapNumberText,
  type DecimalValue,
} from '../../domain/editor';
import { createThemedStyles } from '../../hooks/createThemedStyles';
import { useCopyResult } from '../../hooks/useCopyResult';
import { useLiveEvaluation } from '../../hooks/useLiveEvaluation';
import { useResultText } from '../../hooks/useResultText';
import { useActiveScreen, useNumberFormat } from '../../hooks/useStoredState';

const BASE_FONT_SIZE = 18;

function DigitList({ value }: { readonly value: DecimalValue }): ReactNode {
  const styles = useStyles();
  const format = useNumberFormat();
  const { width, fontScale } = useWindowDimensions();
  const fontSize = BASE_FONT_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const lineHeight = Math.round(fontSize * 1.6);
  const lineWidthEm = (Math.min(width, MAX_CONTENT_WIDTH) - 2 * SPACING.xl) / fontSize;
  const lines = useMemo(
    () => wrapNumberText(formatResult(value, format), lineWidthEm),
    [value, format, lineWidthEm],
  );
  return (
    <BottomSheetFlatList
      data={lines}
      initialNumToRender={30}
      keyExtractor={(_line: string, index: number) => String(index)}
      getItemLayout={(_lines: unknown, index: number) => ({
        length: lineHeight,
        offset: lineHeight * index,
        index,
      })}
      renderItem={({ item }: { item: string }) => (
        <Text
          allowFontScaling={false}
          numberOfLines={1}
          style={[styles.line, { fontSize, lineHeight, height: lineHeight }]}
        >
          {item}
        </Text>
      )}
      style={LEFT_TO_RIGHT}
      contentContainerStyle={styles.listContent}
    />
  );
}

export function FullResultSheet(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const copyResult = useCopyResult();
  const { formatDigitCount } = useResultText();
  const evaluation = useLiveEvaluation(getSourceExpression(useActiveScreen()));
  const value = evaluation.status === 'value' ? evaluation : null;

  return (
    <ListSheet>
      <View style={styles.header}>
        <SheetHeader
          title={t('calculator.fullResult')}
          subtitle={value ? formatDigitCount(value.decimal) : t('calculator.calculating')}
        />
      </View>
      {value && (
        <>
          <DigitList value={value} />
          <View style={[styles.footer, { paddingBottom: insets.bottom + SPACING.lg }]}>
            <Button
              variant="primary"
              icon="copy-outline"
              label={t('calculator.copy')}
              onPress={() => copyResult(value.decimal)}
            />
          </View>
        </>
      )}
    </ListSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  listContent: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  line: { ...NUMERAL_STYLE, fontFamily: FONT_FAMILY.medium, textAlign: 'left' },
  footer: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.lg,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
