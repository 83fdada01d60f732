import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { SheetHeader } from '../../components/SheetHeader';
import { SPACING } from '../../constants/spacing';
import { useRouteActions } from '../../hooks/useRouteActions';
import { useMemoryCells } from '../../hooks/useStoredState';
import { CellCard } from './CellCard';

export function CellPickerSheet(): ReactNode {
  const { t } = useTranslation();
  const { closeRoute, replaceRoute } = useRouteActions();
  const cells = useMemoryCells();
  return (
    <Sheet>
      <SheetHeader title={t('memory.title')} />
      <View style={styles.list}>
        {cells.map((cell) => (
          <CellCard key={cell.id} cell={cell} onActivated={closeRoute} />
        ))}
      </View>
      <Button icon="pencil" label={t('memory.edit')} onPress={() => replaceRoute('MemoryCells')} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
