import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/spacing';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/typography';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useSetting } from '../../hooks/useStoredState';
import type { RecognitionOutcome } from '../../services/speech';
import { LanguageChip } from './LanguageChip';
import { MicrophoneButton } from './MicrophoneButton';
import { PartialTranscript } from './PartialTranscript';
import { useRecognition } from './useRecognition';
import { useTranscriptInput } from './useTranscriptInput';

export function ListeningSheet(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeRoute, replaceRoute } = useRouteActions();
  const locale = useSetting('voiceLanguage');
  const enterTranscripts = useTranscriptInput(locale);

  function handleOutcome(outcome: RecognitionOutcome): void {
    if (outcome.type === 'error') {
      replaceRoute('VoiceError', {
        error: outcome.error,
        isLanguageUnsupported: outcome.isLanguageUnsupported,
      });
      return;
    }
    closeRoute();
    if (outcome.type === 'transcripts') enterTranscripts(outcome.alternatives);
  }

  const { phase, isOffline, partialTranscript, level, finishListening } = useRecognition(
    locale,
    handleOutcome,
  );

  return (
    <Sheet>
      <View style={styles.header}>
        <View style={styles.headerSpacer} />
        <LanguageChip
          locale={locale}
          isOffline={isOffline}
          onPress={() => navigation.navigate('VoiceLanguage')}
        />
        <IconButton
          icon="help-circle-outline"
          label={t('voice.examplesTitle')}
          onPress={() => navigation.navigate('VoiceExamples')}
        />
      </View>
      <PartialTranscript transcript={partialTranscript} locale={locale} />
      <MicrophoneButton
        level={level}
        isListening={phase === 'listening'}
        onPress={finishListening}
      />
      <Text
        variant="secondaryLabel"
        color="secondaryText"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        isCentered
      >
        {t(`voice.${phase}`)}
      </Text>
      <Button label={t('common.cancel')} onPress={closeRoute} style={styles.cancelButton} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.sm,
  },
  headerSpacer: { width: TOUCH_TARGET_SIZE },
  cancelButton: { marginTop: SPACING.xs },
});
