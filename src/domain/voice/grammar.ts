import { listAlternatives } from './lexicon/forms';
import { Lexicon } from './lexicon/lexicon';
import type { TrieNode } from './lexicon/lexicon';
import { addNumberWords } from './numbers/numberWords';
import { ABSOLUTE_DIFFERENCE, UNDECIDED } from './phrases/expression';
import { addPatterns, createPatternNode } from './phrases/patternTree';
import type { PatternNode } from './phrases/patternTree';
import type { Forms, PatternsByFormula, WordTable } from './wordTable';

/** The lookup structures of one word table. */
export interface Grammar {
  readonly table: WordTable;
  readonly keepsDiacritics: boolean;
  readonly trie: TrieNode;
  readonly operators: PatternNode;
  readonly negativeSigns: PatternNode;
  readonly openParentheses: PatternNode;
  readonly closeParentheses: PatternNode;
  readonly listJoiners: PatternNode;
  readonly connectors: PatternNode;
  readonly leadIns: PatternNode;
  readonly closings: PatternNode;
  readonly terms: PatternNode;
  /** The commands that name all their operands. */
  readonly commands: PatternNode;
  /** The commands without `{a}`, which apply to the calculation so far. */
  readonly steps: PatternNode;
}

// Recognizers write these symbols in every language. Full-width parentheses fold to ASCII ones,
// which forms reserve for groups.
const OPERATORS = [
  ['add', '+', '+'],
  ['subtract', '−', '-'],
  ['multiply', '×', '*|x'],
  ['divide', '÷', '/|:|⁄'],
] as const;
const SYMBOL_TERMS: PatternsByFormula = {
  'a%': '{a} %|% {a}',
  'a^b': '{a} (^|**) {b}',
  '√a': '√ {a}',
  '3√a': '∛ {a}',
};
const CURRENCY_SIGNS = '$€£¥₹₩₽₺₫฿৳₪₴₱';

function validateVariables(formula: string, pattern: string, mayOmitFirst: boolean): void {
  if (formula === UNDECIDED) return;
  const variables = ['a', 'b', 'c'].filter(
    (variable) => formula.includes(variable) !== pattern.includes(`{${variable}`),
  );
  const isValid = variables.length === 0 || (mayOmitFirst && variables.join() === 'a');
  if (!isValid || !(formula === ABSOLUTE_DIFFERENCE || /^[abc\d.+−×÷^√%()]+$/.test(formula))) {
    throw new SyntaxError(`Formula "${formula}" is not canonical or does not fit "${pattern}"`);
  }
}

function createTermTree(lexicon: Lexicon, table: WordTable): PatternNode {
  const root = createPatternNode();
  for (const [formula, patterns] of [
    ...Object.entries(SYMBOL_TERMS),
    ...Object.entries(table.terms),
  ]) {
    for (const pattern of listAlternatives(patterns)) validateVariables(formula, pattern, false);
    addPatterns(root, lexicon, patterns, { formula });
  }
  const currencies = [
    ...[...CURRENCY_SIGNS].map((sign) => [sign, sign] as const),
    ...Object.entries(table.currencies ?? {}),
  ];
  for (const [currency, forms] of currencies) {
    for (const entry of lexicon.addForms(forms)) entry.currency = currency;
  }
  const currencyForms = currencies.flatMap(([, forms]) => listAlternatives(forms));
  const before = [...listAlternatives(table.articles), ...currencyForms].join('|');
  const after = [...listAlternatives(table.particles), ...currencyForms].join('|');
  addPatterns(root, lexicon, `(${before}) {a}|{a} (${after})`, { formula: 'a' });
  return root;
}

function createCommandTrees(
  lexicon: Lexicon,
  table: WordTable,
): Pick<Grammar, 'commands' | 'steps'> {
  const commands = createPatternNode();
  const steps = createPatternNode();
  for (const [formula, patterns] of Object.entries(table.commands)) {
    for (const pattern of listAlternatives(patterns)) {
      validateVariables(formula, pattern, true);
      const root = pattern.includes('{a') ? commands : steps;
      addPatterns(root, lexicon, pattern, { formula, innerSlotType: 'expression' });
    }
  }
  return { commands, steps };
}

export function createGrammar(table: WordTable, keepsDiacritics: boolean): Grammar {
  const lexicon = new Lexicon(keepsDiacritics);
  const createTree = (...formLists: (Forms | undefined)[]): PatternNode => {
    const root = createPatternNode();
    addPatterns(
      root,
      lexicon,
      formLists.flatMap((forms) => listAlternatives(forms)),
    );
    return root;
  };
  const operators = createPatternNode();
  for (const [name, formula, symbols] of OPERATORS) {
    addPatterns(operators, lexicon, table.operators[name], { formula });
    addPatterns(operators, lexicon, symbols, { formula });
  }
  addNumberWords(lexicon, table.numbers);
  for (const entry of lexicon.addForms(table.fillers)) entry.isFiller = true;
  for (const entry of lexicon.addForms(table.remainderWords)) entry.isRemainderWord = true;
  return {
    table,
    keepsDiacritics,
    trie: lexicon.root,
    operators,
    negativeSigns: createTree(table.numbers.negativeSigns, '-'),
    openParentheses: createTree(table.openParentheses, '（'),
    closeParentheses: createTree(table.closeParentheses, '）'),
    listJoiners: createTree(table.listJoiners, ','),
    connectors: createTree(table.connectors),
    leadIns: createTree(table.leadIns, table.fillers, table.remainderWords, ':'),
    closings: createTree(table.closings, table.remainderWords, '='),
    terms: createTermTree(lexicon, table),
    ...createCommandTrees(lexicon, table),
  };
}
