import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/spacing';
import { MAX_HEADING_FONT_SCALE } from '../constants/typography';
import { useRouteActions } from '../hooks/useRouteActions';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetHeaderProps {
  readonly title: string;
  readonly subtitle?: string;
}

export function SheetHeader({ title, subtitle }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { closeRoute } = useRouteActions();
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_HEADING_FONT_SCALE}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="secondary" color="secondaryText">
            {subtitle}
          </Text>
        )}
      </View>
      <View style={styles.closeButton}>
        <IconButton icon="close" label={t('common.close')} onPress={closeRoute} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  titles: { flex: 1, alignItems: 'flex-start' },
  closeButton: { marginHorizontal: -SPACING.md },
});
