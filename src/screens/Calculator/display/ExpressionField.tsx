import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, Text, TextInput, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { applyOpacity } from '../../../constants/themes';
import { FONT_FAMILY, NUMERAL_STYLE } from '../../../constants/typography';
import { useTheme } from '../../../contexts/ThemeContext';
import { getFieldContent, type EditorState } from '../../../domain/editor';
import { useElementSize } from '../../../hooks/useElementSize';
import { useSetting } from '../../../hooks/useStoredState';
import type { CalculatorCommands } from '../useCalculatorCommands';
import { getLineHeight, layoutField } from './numeralLayout';
import { useFieldEvents } from './useFieldEvents';
import type { FieldMotion } from './useFieldMotion';

interface ExpressionFieldProps {
  readonly screen: EditorState;
  readonly width: number;
  readonly commands: CalculatorCommands;
  readonly fieldMotion: FieldMotion;
}

/** Android draws a fully transparent text colour as its default colour. */
const HIDDEN_TEXT_OPACITY = 1 / 255;
/** iOS draws the caret in `selectionColor`, and lightens it for the highlight itself. */
const SELECTION_OPACITY = Platform.OS === 'ios' ? 1 : 0.35;
const OPERATOR_PATTERN = /([+−×÷^√%])/;

export function ExpressionField({
  screen,
  width,
  commands,
  fieldMotion,
}: ExpressionFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isRouteFocused = useIsFocused();
  const inputRef = useRef<TextInput>(null);
  const [area, handleLayout] = useElementSize({ width, height: Infinity });
  const { text, selection } = getFieldContent(screen, useSetting('decimalSeparator'));
  const fieldEvents = useFieldEvents({ text, selection }, commands);

  const { offsetX, offsetY } = fieldMotion;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));

  // The caret shows only while the field has focus. Under another route it gives focus up, since a
  // scroll view there would spend its first tap on dismissing a keyboard that is not open.
  useEffect(() => {
    if (isRouteFocused) inputRef.current?.focus();
    else inputRef.current?.blur();
  }, [isRouteFocused, text]);

  const isUnrecognized = screen.unrecognizedTranscript !== null;
  const { fontSize, lineCount } = layoutField(text, { width, height: area.height });
  const lineHeight = getLineHeight(fontSize);
  const visibleLineCount = Math.max(1, Math.min(lineCount, Math.floor(area.height / lineHeight)));
  const textStyle = [styles.text, { fontSize, lineHeight }];
  // A text field has one colour, so a single line is drawn behind it with coloured operators.
  const isHighlighted = lineCount === 1 && !isUnrecognized;
  const plainColor = isUnrecognized ? colors.mutedText : colors.text;

  return (
    <View onLayout={handleLayout} style={styles.area}>
      <Animated.View style={[{ height: visibleLineCount * lineHeight }, motionStyle]}>
        {isHighlighted && (
          <Text
            aria-hidden
            allowFontScaling={false}
            numberOfLines={1}
            style={[StyleSheet.absoluteFill, textStyle, { color: colors.text }]}
          >
            {text.split(OPERATOR_PATTERN).map((part, index) => (
              <Text key={index} style={OPERATOR_PATTERN.test(part) && { color: colors.accentText }}>
                {part}
              </Text>
            ))}
          </Text>
        )}
        <TextInput
          ref={inputRef}
          aria-label={t('calculator.expression')}
          value={text}
          selection={selection}
          {...fieldEvents}
          multiline
          inputMode="none"
          showSoftInputOnFocus={false}
          allowFontScaling={false}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          smartInsertDelete={false}
          cursorColor={colors.accent}
          selectionHandleColor={colors.accent}
          selectionColor={applyOpacity(colors.accent, SELECTION_OPACITY)}
          style={[
            styles.input,
            textStyle,
            { color: isHighlighted ? applyOpacity(colors.text, HIDDEN_TEXT_OPACITY) : plainColor },
          ]}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, justifyContent: 'flex-end' },
  text: {
    ...NUMERAL_STYLE,
    fontFamily: FONT_FAMILY.regular,
    textAlign: 'right',
    includeFontPadding: false,
    paddingRight: 2,
  },
  input: { ...StyleSheet.absoluteFill, padding: 0, paddingTop: 0, textAlignVertical: 'top' },
});
