export { containsDate } from './containsDate';
export { normalizeNumerals } from './normalizeNumerals';
export { readWrittenNumber } from './readWrittenNumber';
