import type { WordTable } from '../wordTable';

export function createPolishTable(): WordTable {
  return {
    decimalSeparator: 'comma',
    numbers: { cardinals: {}, scales: {}, decimalPoints: [], negativeSigns: [] },
    operators: { add: [], subtract: [], multiply: [], divide: [] },
    openParentheses: [],
    closeParentheses: [],
    terms: {},
    commands: {},
    connectors: [],
    listJoiners: [],
    leadIns: [],
    closings: [],
    examples: [{ category: 'basic', transcript: '12 + 7', expression: '12+7' }],
    contextualStrings: [],
    speech: {
      negative: '-{value}',
      approximate: '≈ {value}',
      decimal: '{integer}.{fraction}',
      longNumber: '{digits} ({count})',
    },
  };
}
