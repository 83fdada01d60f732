import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextInputDialog } from '../../components/TextInputDialog';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { MAX_CELL_NAME_LENGTH, suggestCellName, validateCellName } from '../../domain/memory';

const ERROR_KEYS = {
  empty: 'memory.nameEmpty',
  duplicate: 'memory.nameDuplicate',
  tooLong: 'common.tooLong',
} as const;

/** Renames the cell `cellId`, or adds a cell when it is null. */
export function CellNameDialog({ route }: StaticScreenProps<{ cellId: string | null }>): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const { memory } = useStores();
  const cell = memory.getState().find(({ id }) => id === route.params.cellId);

  function findError(name: string): string | null {
    const error = validateCellName(name, memory.getState(), cell?.id);
    return error && t(ERROR_KEYS[error], { max: MAX_CELL_NAME_LENGTH });
  }

  function saveName(name: string): void {
    const timestamp = new Date().toISOString();
    memory.dispatch({ type: cell ? 'rename' : 'add', id: cell?.id ?? createId(), name, timestamp });
  }

  return (
    <TextInputDialog
      icon={cell ? 'pencil' : 'albums'}
      title={t(cell ? 'memory.renameTitle' : 'memory.addTitle')}
      label={t('memory.nameLabel')}
      hint={t('memory.nameHint')}
      initialText={cell?.name ?? suggestCellName(memory.getState())}
      maxLength={MAX_CELL_NAME_LENGTH}
      findError={findError}
      onSave={saveName}
    />
  );
}
