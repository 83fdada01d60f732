import { useState } from 'react';

import { useStores } from '../../contexts/StoresContext';
import type { HistoryRecord } from '../../domain/history';

/** The record as it was on mount, so that an overlay keeps its content while it fades out. */
export function useRecordSnapshot(recordId: string): HistoryRecord | undefined {
  const { history } = useStores();
  const [record] = useState(() => history.getState().find(({ id }) => id === recordId));
  return record;
}
