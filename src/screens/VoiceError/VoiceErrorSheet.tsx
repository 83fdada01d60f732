import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import type { IconName } from '../../constants/icons';
import { SPACING } from '../../constants/spacing';
import { useToastActions } from '../../contexts/ToastContext';
import { getVoiceLanguage } from '../../domain/voice';
import { useReportVoiceFailure } from '../../hooks/useReportVoiceFailure';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useSetting } from '../../hooks/useStoredState';
import type { VoiceError } from '../../services/speech';
import { StepList } from './StepList';

type VoiceErrorSheetProps = StaticScreenProps<{
  error: VoiceError;
  isLanguageUnsupported: boolean;
}>;

const CAUSE_ICONS = {
  permission: 'mic-off',
  unavailable: 'alert-circle-outline',
  unsupportedLanguage: 'language',
  offlinePack: 'cloud-download-outline',
  noMatch: 'ear-outline',
  network: 'cloud-offline-outline',
} as const satisfies Record<string, IconName>;

const VOICE_INPUT_SETTINGS_ACTION = 'android.settings.VOICE_INPUT_SETTINGS';

export function VoiceErrorSheet({ route }: VoiceErrorSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showError } = useToastActions();
  const reportFailure = useReportVoiceFailure();
  const { replaceRoute } = useRouteActions();
  const { nativeName } = getVoiceLanguage(useSetting('voiceLanguage'));
  const { error, isLanguageUnsupported } = route.params;
  const cause = error === 'unavailable' && isLanguageUnsupported ? 'unsupportedLanguage' : error;
  const isAndroid = Platform.OS === 'android';
  // On iOS no setting adds a language that the recognizer lacks.
  const hasSteps =
    (error === 'unavailable' || error === 'offlinePack') &&
    (isAndroid || cause !== 'unsupportedLanguage');

  useEffect(() => {
    reportFailure((translate) => translate(`voiceError.${cause}.title`));
  }, [reportFailure, cause]);

  async function openSettingsPage(openPage: () => Promise<void>): Promise<void> {
    try {
      await openPage();
    } catch {
      showError(t('voiceError.settingsUnavailable'));
    }
  }

  const settingsButton = (
    <Button
      key="settings"
      variant={error === 'permission' ? 'primary' : 'secondary'}
      label={t('voiceError.openSettings')}
      onPress={() => openSettingsPage(() => Linking.openSettings())}
    />
  );
  const retryButton = (
    <Button
      key="retry"
      variant={error === 'permission' ? 'secondary' : 'primary'}
      label={t('common.tryAgain')}
      onPress={() => replaceRoute('Listening')}
    />
  );

  return (
    <Sheet>
      <View style={styles.notice}>
        <Notice
          icon={CAUSE_ICONS[cause]}
          isDanger={error !== 'noMatch'}
          title={t(`voiceError.${cause}.title`)}
          message={t(`voiceError.${cause}.message`, { language: nativeName })}
        />
        {hasSteps && (
          <StepList
            steps={t(`voiceError.${error}.${isAndroid ? 'androidSteps' : 'iosSteps'}`).split('\n')}
          />
        )}
      </View>
      {error === 'permission' ? [settingsButton, retryButton] : [retryButton, settingsButton]}
      {cause === 'unsupportedLanguage' && (
        <Button label={t('settings.voiceLanguage')} onPress={() => replaceRoute('VoiceLanguage')} />
      )}
      {hasSteps && isAndroid && (
        <Button
          label={t('voiceError.chooseRecognizer')}
          onPress={() => openSettingsPage(() => Linking.sendIntent(VOICE_INPUT_SETTINGS_ACTION))}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.lg, paddingVertical: SPACING.sm },
});
