import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/spacing';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/typography';
import { useToastActions } from '../../contexts/ToastContext';
import { groupHistoryByDay, searchHistory } from '../../domain/history';
import { useHistoryRecords } from '../../hooks/useStoredState';
import { RecordRow } from './RecordRow';
import { useDateFormat } from './useDateFormat';
import { useDeleteRecord } from './useDeleteRecord';

// With this enabled, a record that Undo restores at the top would land off screen.
const CONTENT_POSITION_OPTIONS = { disabled: true };

function RecordList({ query }: { readonly query: string }): ReactNode {
  const { t } = useTranslation();
  const records = useHistoryRecords();
  const deleteRecord = useDeleteRecord();
  const { formatDay, formatTime } = useDateFormat();
  const items = useMemo(() => groupHistoryByDay(searchHistory(records, query)), [records, query]);

  if (items.length === 0) {
    return (
      <EmptyState
        icon="search"
        title={t('history.noMatchTitle')}
        message={t('history.noMatchMessage')}
      />
    );
  }
  return (
    <FlashList
      // A new query starts at the top of its results.
      key={query}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={({ item }) =>
        item.type === 'day' ? (
          <View style={styles.day}>
            <Text role="heading" variant="secondaryLabel" color="mutedText">
              {formatDay(item.date)}
            </Text>
          </View>
        ) : (
          // The key keeps a recycled row from inheriting another record's swipe state.
          <RecordRow
            key={item.key}
            record={item.record}
            formatTime={formatTime}
            onDelete={deleteRecord}
          />
        )
      }
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.listContent}
    />
  );
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordCount = useHistoryRecords().length;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const { withdrawUndo } = useToastActions();

  // The Undo toast would cover the bottom row of the keypad.
  useEffect(() => navigation.addListener('beforeRemove', withdrawUndo), [navigation, withdrawUndo]);

  return (
    <Screen>
      <ScreenHeader title={t('history.title')}>
        {recordCount > 0 && (
          <Touchable
            onPress={() => navigation.navigate('ClearHistory', { recordCount })}
            style={styles.clearButton}
          >
            <Text
              variant="secondaryLabel"
              color="danger"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
            >
              {t('history.clearAll')}
            </Text>
          </Touchable>
        )}
      </ScreenHeader>
      {recordCount === 0 ? (
        <EmptyState
          icon="time-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      ) : (
        <>
          <View style={styles.search}>
            <SearchField label={t('history.search')} query={query} onChangeQuery={setQuery} />
          </View>
          <RecordList query={deferredQuery} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  clearButton: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
  day: {
    alignItems: 'flex-start',
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  // The last row can scroll clear of the Undo toast.
  listContent: { paddingBottom: 80 },
});
