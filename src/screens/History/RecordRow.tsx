import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MAX_CONTROL_FONT_SCALE } from '../../constants/typography';
import { formatExpression, truncateText } from '../../domain/editor';
import type { HistoryRecord } from '../../domain/history';
import { useResultText } from '../../hooks/useResultText';
import { useSetting } from '../../hooks/useStoredState';
import { useStyles } from './RecordRow.styles';
import { RecordValues } from './RecordValues';
import { SwipeToDelete } from './SwipeToDelete';

interface RecordRowProps {
  readonly record: HistoryRecord;
  readonly formatTime: (date: Date) => string;
  readonly onDelete: (record: HistoryRecord) => void;
}

const MAX_SPOKEN_EXPRESSION_LENGTH = 80;
const CAPTION_PROPS = {
  variant: 'caption',
  numberOfLines: 1,
  maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
} as const;

export const RecordRow = memo(function RecordRow({
  record,
  formatTime,
  onDelete,
}: RecordRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const decimalSeparator = useSetting('decimalSeparator');
  const { describeValue } = useResultText();
  const { id: recordId, tag, screenName } = record;
  const time = formatTime(new Date(record.createdAt));
  const editTag = (): void => navigation.navigate('Tag', { recordId });
  const deleteRecord = (): void => onDelete(record);

  return (
    <SwipeToDelete onDelete={deleteRecord}>
      {(isMoving) => (
        <View style={styles.card}>
          <View style={styles.header}>
            <Touchable
              aria-label={tag === null ? time : `${time}, ${tag}`}
              accessibilityHint={t('history.editTag')}
              disabled={isMoving}
              onPress={editTag}
              style={styles.timeButton}
            >
              <Text color="mutedText" {...CAPTION_PROPS} style={styles.time}>
                {time}
              </Text>
              {tag === null ? (
                <Icon name="pricetag-outline" size={13} color="mutedText" />
              ) : (
                <View style={styles.tag}>
                  <Icon name="pricetag" size={12} color="accentText" />
                  <Text color="accentText" {...CAPTION_PROPS} style={styles.tagText}>
                    {tag}
                  </Text>
                </View>
              )}
            </Touchable>
            <Text
              color="mutedText"
              {...CAPTION_PROPS}
              aria-label={t('screens.tab', { name: screenName ?? '' })}
              style={styles.screenName}
            >
              {screenName}
            </Text>
          </View>
          <Touchable
            aria-label={t('history.record', {
              expression: formatExpression(
                truncateText(record.expression, MAX_SPOKEN_EXPRESSION_LENGTH),
                decimalSeparator,
              ),
              result: describeValue({
                decimal: record.result,
                isApproximate: record.isApproximate,
              }),
            })}
            disabled={isMoving}
            onPress={() => navigation.navigate('RecordActions', { recordId })}
            customActions={[
              { name: 'editTag', label: t('history.editTag'), onPerform: editTag },
              { name: 'delete', label: t('common.delete'), onPerform: deleteRecord },
            ]}
            style={styles.values}
          >
            <RecordValues record={record} maxLineCount={1} />
          </Touchable>
        </View>
      )}
    </SwipeToDelete>
  );
});
