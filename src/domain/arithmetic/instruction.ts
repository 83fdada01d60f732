export type BinaryOperator =
  | 'add'
  | 'subtract'
  | 'addPercent'
  | 'subtractPercent'
  | 'multiply'
  | 'divide'
  | 'percentOf'
  | 'power'
  | 'root';

/** A decimal number: `significand` × 10^−`fractionLength`. */
export interface Literal {
  /** A safe integer, or a string of ASCII digits. */
  significand: number | string;
  fractionLength: number;
}

export type Instruction = Literal | 'negate' | BinaryOperator;

/** A linked list, which is several times faster on Hermes than an array's push and pop. */
export interface Stack<Item> {
  top: Item;
  rest: Stack<Item> | null;
}
