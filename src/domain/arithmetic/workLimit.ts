// A deterministic limit on the work of one evaluation. Each operation charges its estimated cost
// before it runs. One work unit is about one microsecond of Hermes on a desktop processor.
import { ArithmeticError } from './errors';

let spentWork = 0;
let workLimit = Infinity;

export function chargeWork(workUnits: number): void {
  spentWork += workUnits;
  if (spentWork > workLimit) throw new ArithmeticError('workLimitExceeded');
}

export function getSpentWork(): number {
  return spentWork;
}

/** Runs the synchronous `compute`, in which `chargeWork` throws once the total passes `limit`. */
export function runWithWorkLimit<Result>(limit: number, compute: () => Result): Result {
  spentWork = 0;
  workLimit = limit;
  try {
    return compute();
  } finally {
    workLimit = Infinity;
  }
}
