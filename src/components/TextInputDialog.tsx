import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, TextInput, View } from 'react-native';

import type { IconName } from '../constants/icons';
import { MAX_CONTROL_FONT_SCALE, MAX_FONT_SCALE } from '../constants/typography';
import { useServices } from '../contexts/ServicesContext';
import { useTheme } from '../contexts/ThemeContext';
import { countCodePoints } from '../domain/entities';
import { useHaptics } from '../hooks/useHaptics';
import { useRouteActions } from '../hooks/useRouteActions';
import { Dialog } from './Dialog';
import { Text } from './Text';
import { useStyles } from './TextInputDialog.styles';

interface TextInputDialogProps {
  readonly icon: IconName;
  readonly title: string;
  readonly label: string;
  readonly hint: string;
  readonly initialText: string;
  /** In code points. Longer text stays in the field with an error, and is never cut. */
  readonly maxLength: number;
  /** Returns the message for `text` that cannot be saved, or null. */
  readonly findError?: (text: string) => string | null;
  readonly onSave: (text: string) => void;
}

export function TextInputDialog({
  icon,
  title,
  label,
  hint,
  initialText,
  maxLength,
  findError,
  onSave,
}: TextInputDialogProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { screenReader } = useServices();
  const styles = useStyles();
  const playHaptic = useHaptics();
  const { closeRoute, guardHandler } = useRouteActions();
  const [text, setText] = useState(initialText);
  const [submitError, setSubmitError] = useState<string | null>(null);

  const length = countCodePoints(text.trim());
  const lengthError = length > maxLength ? t('common.tooLong', { max: maxLength }) : null;
  const visibleError = lengthError ?? submitError;

  function changeText(changedText: string): void {
    setText(changedText);
    setSubmitError(null);
  }

  function submitText(): void {
    const error = lengthError ?? findError?.(text) ?? null;
    if (error === null) {
      Keyboard.dismiss();
      closeRoute();
      onSave(text);
    } else {
      setSubmitError(error);
      playHaptic('failure');
      screenReader.announce(error);
    }
  }

  return (
    <Dialog icon={icon} title={title} confirmLabel={t('common.save')} onConfirm={submitText}>
      <View style={styles.field}>
        <TextInput
          aria-label={label}
          value={text}
          onChangeText={changeText}
          onSubmitEditing={guardHandler(submitText)}
          submitBehavior="submit"
          returnKeyType="done"
          placeholder={label}
          autoFocus
          selectTextOnFocus
          autoComplete="off"
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.mutedText}
          cursorColor={colors.accent}
          style={[styles.input, visibleError !== null && styles.invalidInput]}
        />
        <View style={styles.footer}>
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            color={visibleError ? 'danger' : 'mutedText'}
            style={styles.hint}
          >
            {visibleError ?? hint}
          </Text>
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            color={lengthError ? 'danger' : 'mutedText'}
          >
            {`${length}/${maxLength}`}
          </Text>
        </View>
      </View>
    </Dialog>
  );
}
