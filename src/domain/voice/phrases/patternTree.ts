import { listAlternatives, splitOutsideGroups } from '../lexicon/forms';
import type { Lexicon, PatternElement } from '../lexicon/lexicon';
import { SLOT_TYPES } from '../wordTable';
import type { Forms, SlotType } from '../wordTable';

export interface PatternEnd {
  /** The pattern's formula, or its operator. Empty for a phrase that is ignored. */
  readonly formula: string;
  /** The variable of each slot, in spoken order. */
  readonly variables: readonly string[];
  readonly endsWithSlot: boolean;
}

export interface SlotEdge {
  readonly type: SlotType;
  readonly node: PatternNode;
}

/** A prefix tree of patterns. */
export interface PatternNode {
  readonly nodesByElementId: Map<number, PatternNode>;
  readonly slotEdges: SlotEdge[];
  readonly patternEnds: PatternEnd[];
}

interface Slot {
  readonly variable: string;
  readonly type: SlotType | undefined;
}

type PatternPart = Slot | PatternElement;

export function createPatternNode(): PatternNode {
  return { nodesByElementId: new Map(), slotEdges: [], patternEnds: [] };
}

function parsePart(source: string, lexicon: Lexicon): PatternPart {
  if (!/[{}]/.test(source)) return lexicon.addElement(source);
  const [, variable, typeName] = /^\{([abc])(?::(\w+))?\}$/.exec(source) ?? [];
  const type = SLOT_TYPES.find((slotType) => slotType === typeName);
  if (variable === undefined || type !== typeName) {
    throw new SyntaxError(`Invalid slot "${source}": expected {a}, {b} or {c:type} between spaces`);
  }
  return { variable, type };
}

/** Returns each sequence of `parts` that results from keeping or omitting the optional ones. */
function expandOptionalParts(parts: readonly PatternPart[]): PatternPart[][] {
  let sequences: PatternPart[][] = [[]];
  for (const part of parts) {
    const extended = sequences.map((sequence) => [...sequence, part]);
    sequences = 'id' in part && part.isOptional ? [...sequences, ...extended] : extended;
  }
  return sequences.filter((sequence) => sequence.length > 0);
}

function addElementEdge(parent: PatternNode, { id }: PatternElement): PatternNode {
  const node = parent.nodesByElementId.get(id) ?? createPatternNode();
  parent.nodesByElementId.set(id, node);
  return node;
}

function addSlotEdge(parent: PatternNode, type: SlotType): PatternNode {
  const existingEdge = parent.slotEdges.find((edge) => edge.type === type);
  if (existingEdge !== undefined) return existingEdge.node;
  const node = createPatternNode();
  parent.slotEdges.push({ type, node });
  return node;
}

interface PatternOptions {
  readonly formula?: string;
  /** The type of an untyped slot that does not end its pattern. */
  readonly innerSlotType?: SlotType;
}

/** Adds each pattern of `patterns` to the tree `root`, and its words to `lexicon`. */
export function addPatterns(
  root: PatternNode,
  lexicon: Lexicon,
  patterns: Forms | undefined,
  { formula = '', innerSlotType = 'operand' }: PatternOptions = {},
): void {
  for (const pattern of listAlternatives(patterns)) {
    const sources = splitOutsideGroups(pattern, ' ').filter((source) => source !== '');
    const parts = sources.map((source) => parsePart(source, lexicon));
    const variables = parts.flatMap((part) => ('variable' in part ? [part.variable] : []));
    for (const sequence of expandOptionalParts(parts)) {
      let node = root;
      let endsWithSlot = false;
      sequence.forEach((part, index) => {
        const defaultType = index === sequence.length - 1 ? 'operand' : innerSlotType;
        endsWithSlot = 'variable' in part;
        node =
          'id' in part ? addElementEdge(node, part) : addSlotEdge(node, part.type ?? defaultType);
      });
      node.patternEnds.push({ formula, variables, endsWithSlot });
    }
  }
}
