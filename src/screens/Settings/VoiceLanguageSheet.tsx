import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../../components/Notice';
import { SearchField } from '../../components/SearchField';
import { SelectableCard } from '../../components/SelectableCard';
import { ListSheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/spacing';
import { getVoiceLanguage, VOICE_LANGUAGES, type VoiceLanguage } from '../../domain/voice';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useSetting, useUpdateSettings } from '../../hooks/useStoredState';
import { getDeviceVoiceLocale } from '../../services/deviceDefaults';

function foldText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** The languages whose native or English name contains `query`, with `firstCode` first. */
function searchLanguages(query: string, firstCode: string): VoiceLanguage[] {
  const matches = VOICE_LANGUAGES.filter(({ nativeName, englishName }) =>
    foldText(`${nativeName} ${englishName}`).includes(foldText(query)),
  );
  return [
    ...matches.filter(({ code }) => code === firstCode),
    ...matches.filter(({ code }) => code !== firstCode),
  ];
}

export function VoiceLanguageSheet(): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { closeRoute } = useRouteActions();
  const updateSettings = useUpdateSettings();
  const selectedCode = getVoiceLanguage(useSetting('voiceLanguage')).code;
  const [initialCode] = useState(selectedCode);
  const [query, setQuery] = useState('');

  function selectLanguage(code: string): void {
    updateSettings({ voiceLanguage: getDeviceVoiceLocale(code) });
    Keyboard.dismiss();
    closeRoute();
  }

  return (
    <ListSheet>
      <View style={styles.header}>
        <SheetHeader title={t('settings.voiceLanguage')} />
        <SearchField label={t('settings.searchLanguages')} query={query} onChangeQuery={setQuery} />
      </View>
      <BottomSheetFlatList
        data={searchLanguages(query, initialCode)}
        extraData={selectedCode}
        keyExtractor={({ code }: VoiceLanguage) => code}
        renderItem={({ item: { code, nativeName, englishName } }: { item: VoiceLanguage }) => (
          <SelectableCard
            label={`${nativeName}, ${englishName}`}
            isSelected={code === selectedCode}
            onSelect={() => selectLanguage(code)}
          >
            <Text variant="label">{nativeName}</Text>
            {englishName !== nativeName && (
              <Text variant="secondary" color="secondaryText">
                {englishName}
              </Text>
            )}
          </SelectableCard>
        )}
        ListEmptyComponent={
          <View style={styles.noMatch}>
            <Notice
              icon="search"
              title={t('history.noMatchTitle')}
              message={t('settings.noLanguageMatch')}
            />
          </View>
        }
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.list, { paddingBottom: insets.bottom + SPACING.lg }]}
      />
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.sm },
  list: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.xs },
  noMatch: { paddingTop: SPACING.xxl },
});
