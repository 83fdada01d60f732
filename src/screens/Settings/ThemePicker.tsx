import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SPACING } from '../../constants/spacing';
import { THEMES, type Theme } from '../../constants/themes';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import { useTheme } from '../../contexts/ThemeContext';
import { THEME_NAMES } from '../../domain/settings';
import { useHaptics } from '../../hooks/useHaptics';
import { useSetting, useUpdateSettings } from '../../hooks/useStoredState';

/** A miniature keypad in the colours of `theme`. */
function ThemeSwatch({
  theme: { colors, outlineWidth },
  borderColor,
}: {
  readonly theme: Theme;
  readonly borderColor: string;
}): ReactNode {
  const keyColors = [colors.digitKey, colors.operatorKey, colors.digitKey, colors.accent];
  return (
    <View style={[styles.swatch, { backgroundColor: colors.background, borderColor }]}>
      {keyColors.map((backgroundColor, index) => (
        <View
          key={index}
          style={[
            styles.swatchKey,
            { backgroundColor, borderWidth: outlineWidth / 2, borderColor: colors.border },
          ]}
        />
      ))}
    </View>
  );
}

export function ThemePicker(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const playHaptic = useHaptics();
  const updateSettings = useUpdateSettings();
  const selectedName = useSetting('theme');
  return (
    <View role="radiogroup" style={styles.picker}>
      {THEME_NAMES.map((name) => {
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playHaptic('key');
              updateSettings({ theme: name });
            }}
            style={styles.option}
          >
            <ThemeSwatch
              theme={THEMES[name]}
              borderColor={isSelected ? colors.accent : colors.border}
            />
            <Text
              variant="caption"
              color={isSelected ? 'accentText' : 'secondaryText'}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
              isCentered
            >
              {t(`settings.themes.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  option: { flex: 1, gap: 6 },
  swatch: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.xs,
    marginHorizontal: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 2,
  },
  swatchKey: { width: '46%', height: 16, borderRadius: 5 },
});
