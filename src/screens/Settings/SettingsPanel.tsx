import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/spacing';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/typography';
import { useInterfaceLocale } from '../../contexts/LocaleContext';
import { getVoiceLanguage } from '../../domain/voice';
import { useSetting } from '../../hooks/useStoredState';
import { useStyles } from './SettingsPanel.styles';
import { LinkRow, SeparatorRow, ToggleRow } from './SettingsRows';
import { ThemePicker } from './ThemePicker';

function SectionTitle({ title }: { readonly title: string }): ReactNode {
  return (
    <View style={useStyles().sectionTitle}>
      <Text role="heading" variant="secondaryLabel" color="mutedText">
        {title}
      </Text>
    </View>
  );
}

export const SettingsPanel = memo(function SettingsPanel({
  onClose,
}: {
  readonly onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { direction } = useInterfaceLocale();
  const voiceLanguage = getVoiceLanguage(useSetting('voiceLanguage'));
  const maxFraction = useSetting('maxFraction');

  function openScreen(name: 'History' | 'MemoryCells'): void {
    onClose();
    navigation.navigate(name);
  }

  return (
    <View style={[styles.panel, { direction, paddingTop: insets.top }]}>
      <View style={styles.header}>
        <Icon name="settings" size={24} color="accentText" />
        <View style={styles.title}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {t('settings.title')}
          </Text>
        </View>
        <View style={styles.closeButton}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
      <ScrollView
        keyboardShouldPersistTaps="always"
        contentContainerStyle={{ paddingBottom: insets.bottom + SPACING.lg }}
      >
        <ThemePicker />
        <LinkRow
          icon="time-outline"
          tint="blue"
          label={t('history.title')}
          onPress={() => openScreen('History')}
        />
        <LinkRow
          icon="albums-outline"
          tint="violet"
          label={t('memory.title')}
          onPress={() => openScreen('MemoryCells')}
        />

        <SectionTitle title={t('settings.voiceSection')} />
        <LinkRow
          icon="mic-outline"
          tint="green"
          label={t('settings.voiceLanguage')}
          description={voiceLanguage.nativeName}
          onPress={() => navigation.navigate('VoiceLanguage')}
        />
        <ToggleRow
          setting="readAloud"
          icon="volume-high-outline"
          tint="blue"
          label={t('settings.readAloud')}
          description={t('settings.readAloudDescription')}
        />
        <LinkRow
          icon="chatbubble-ellipses-outline"
          tint="violet"
          label={t('voice.examplesTitle')}
          onPress={() => navigation.navigate('VoiceExamples')}
        />

        <SectionTitle title={t('settings.numbersSection')} />
        <SeparatorRow />
        <ToggleRow
          setting="grouping"
          icon="apps-outline"
          tint="pink"
          label={t('settings.grouping')}
        />
        <LinkRow
          icon="options-outline"
          tint="violet"
          label={t('settings.maxFraction')}
          description={t('settings.maxFractionValue', { max: maxFraction })}
          onPress={() => navigation.navigate('MaxFraction')}
        />

        <SectionTitle title={t('settings.deviceSection')} />
        <ToggleRow
          setting="vibrate"
          icon="phone-portrait-outline"
          tint="green"
          label={t('settings.vibrate')}
        />
        <ToggleRow
          setting="fullScreen"
          icon="expand-outline"
          tint="blue"
          label={t('settings.fullScreen')}
        />
        <ToggleRow
          setting="keepAwake"
          icon="sunny-outline"
          tint="amber"
          label={t('settings.keepAwake')}
        />

        <View style={styles.privacyNote}>
          <Icon name="shield-checkmark-outline" size={20} color="accentText" />
          <Text variant="secondary" color="secondaryText" style={styles.privacyText}>
            {t('settings.privacy')}
          </Text>
        </View>
        <Text variant="caption" color="mutedText" isCentered>
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ScrollView>
    </View>
  );
});
