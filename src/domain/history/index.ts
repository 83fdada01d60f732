export { groupHistoryByDay } from './groupHistoryByDay';
export { MAX_RECORD_COUNT } from './historyLimits';
export { isHistoryRecord, MAX_TAG_LENGTH, type HistoryRecord } from './historyRecord';
export { mergeHistory, repairHistory } from './historyRecovery';
export { reduceHistory, type HistoryAction } from './historyReducer';
export { searchHistory } from './searchHistory';
