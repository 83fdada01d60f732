import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { SPACING, TOOLBAR_HEIGHT, TOUCH_TARGET_SIZE } from '../../constants/spacing';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { TabStrip } from './tabs/TabStrip';

export const Toolbar = memo(function Toolbar({
  onOpenSettings,
}: {
  readonly onOpenSettings: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const height = useIsCompactWindow() ? TOUCH_TARGET_SIZE : TOOLBAR_HEIGHT;
  return (
    <View style={[styles.toolbar, { height }]}>
      <IconButton
        icon="menu-outline"
        size={28}
        label={t('settings.title')}
        onPress={onOpenSettings}
      />
      <TabStrip />
      <IconButton
        icon="time-outline"
        label={t('history.title')}
        onPress={() => navigation.navigate('History')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: SPACING.sm },
});
