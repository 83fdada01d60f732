import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../../constants/spacing';
import { getDecimalMark, type SymbolKey } from '../../../domain/editor';
import { useIsCompactWindow } from '../../../hooks/useIsCompactWindow';
import { useSetting } from '../../../hooks/useStoredState';
import type { CalculatorCommands } from '../useCalculatorCommands';
import { Key, type KeyVariant } from './Key';
import { COMPACT_KEY_PADDING, KEY_PADDING } from './Key.styles';
import { MemoryKeys } from './MemoryKeys';

const DIGIT_ROWS = [
  { digits: ['7', '8', '9'], operator: '×', labelKey: 'keys.multiply' },
  { digits: ['4', '5', '6'], operator: '−', labelKey: 'keys.subtract' },
  { digits: ['1', '2', '3'], operator: '+', labelKey: 'keys.add' },
] as const;

export const Keypad = memo(function Keypad({
  commands,
}: {
  readonly commands: CalculatorCommands;
}): ReactNode {
  const { t } = useTranslation();
  const isCompact = useIsCompactWindow();
  const decimalMark = getDecimalMark(useSetting('decimalSeparator'));

  function renderSymbolKey(
    variant: KeyVariant,
    key: SymbolKey,
    label: string = key,
    symbol: string = key,
  ): ReactNode {
    return (
      <Key
        key={key}
        variant={variant}
        label={label}
        symbol={symbol}
        onPress={() => commands.insertSymbol(key)}
      />
    );
  }

  const functionRowStyle = isCompact ? styles.compactFunctionRow : styles.functionRow;
  return (
    <View style={[styles.keypad, isCompact && styles.compactKeypad]}>
      <View style={functionRowStyle}>
        <MemoryKeys onReject={commands.rejectEvaluation} />
      </View>
      <View style={functionRowStyle}>
        {renderSymbolKey('function', '(', t('keys.openParenthesis'))}
        {renderSymbolKey('function', ')', t('keys.closeParenthesis'))}
        {renderSymbolKey('function', '^', t('keys.power'))}
        {renderSymbolKey('function', '√', t('keys.root'), 'ⁿ√')}
        <Key
          variant="function"
          label={t('keys.paste')}
          icon="clipboard-outline"
          onPress={commands.pasteClipboard}
        />
      </View>
      <View style={styles.row}>
        <Key variant="clear" label={t('keys.clear')} symbol="C" onPress={commands.clearField} />
        <Key
          variant="operator"
          label={t('keys.backspace')}
          icon="backspace-outline"
          onPress={commands.deleteSymbol}
          repeatsWhenHeld
        />
        {renderSymbolKey('operator', '%', t('keys.percent'))}
        {renderSymbolKey('operator', '÷', t('keys.divide'))}
      </View>
      {DIGIT_ROWS.map(({ digits, operator, labelKey }) => (
        <View key={operator} style={styles.row}>
          {digits.map((digit) => renderSymbolKey('digit', digit))}
          {renderSymbolKey('operator', operator, t(labelKey))}
        </View>
      ))}
      <View style={styles.row}>
        <Key
          variant="microphone"
          label={t('keys.microphone')}
          icon="mic"
          onPress={commands.startListening}
        />
        {renderSymbolKey('digit', '0')}
        {renderSymbolKey('digit', '.', t('keys.decimalSeparator'), decimalMark)}
        <Key
          variant="equals"
          label={t('keys.equals')}
          symbol="="
          onPress={commands.submitExpression}
        />
      </View>
    </View>
  );
});

const COMPACT_FUNCTION_ROW_HEIGHT = 44;

const styles = StyleSheet.create({
  keypad: { height: '65%', maxHeight: 640, marginHorizontal: -KEY_PADDING },
  compactKeypad: {
    minHeight: 2 * COMPACT_FUNCTION_ROW_HEIGHT + 5 * TOUCH_TARGET_SIZE,
    marginHorizontal: -COMPACT_KEY_PADDING,
  },
  row: { flex: 1, flexDirection: 'row' },
  // Fixed heights: Yoga would add a flex share on top of a minimum height.
  functionRow: { height: 54, flexDirection: 'row' },
  compactFunctionRow: { height: COMPACT_FUNCTION_ROW_HEIGHT, flexDirection: 'row' },
});
