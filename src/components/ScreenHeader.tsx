import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOOLBAR_HEIGHT } from '../constants/spacing';
import { MAX_CONTROL_FONT_SCALE } from '../constants/typography';
import { useRouteActions } from '../hooks/useRouteActions';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** A back button and `title`, with `children` at the trailing edge. */
export function ScreenHeader({
  title,
  children,
}: PropsWithChildren<{ readonly title: string }>): ReactNode {
  const { t } = useTranslation();
  const { closeRoute } = useRouteActions();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={closeRoute} />
      <View style={styles.title}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {title}
        </Text>
      </View>
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOOLBAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1, alignItems: 'flex-start' },
  trailing: { maxWidth: '45%', paddingHorizontal: SPACING.lg },
});
