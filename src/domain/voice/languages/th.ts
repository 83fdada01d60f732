import type { WordTable } from '../wordTable';

export function createThaiTable(): WordTable {
  return {
    decimalSeparator: 'dot',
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
