import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../constants/spacing';
import { FONT_FAMILY, MAX_COMPACT_FONT_SCALE } from '../constants/typography';
import { useTheme } from '../contexts/ThemeContext';
import { createThemedStyles } from '../hooks/createThemedStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  readonly label: string;
  readonly query: string;
  readonly onChangeQuery: (query: string) => void;
}

export function SearchField({ label, query, onChangeQuery }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <View style={styles.icon}>
        <Icon name="search" size={20} color="mutedText" />
      </View>
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        placeholderTextColor={colors.mutedText}
        cursorColor={colors.accent}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          label={t('common.clearSearch')}
          onPress={() => onChangeQuery('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.keyBorder,
    backgroundColor: colors.digitKey,
  },
  icon: { paddingHorizontal: SPACING.xs },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 0,
    paddingHorizontal: SPACING.xs,
    color: colors.text,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 16,
  },
}));
