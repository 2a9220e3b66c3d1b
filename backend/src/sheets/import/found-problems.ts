import { SHEET_LIMITS, type Problem } from '@travel-booking/contract';

export interface FoundProblem {
  row: number;
  field: string;
  problem: Problem;
  /** The cell's text. */
  value?: string;
}

/** A count, and the first few in the order of the file. */
export interface FoundProblems {
  count: number;
  first: FoundProblem[];
}

export function note(problems: FoundProblems, found: FoundProblem): void {
  if (problems.count++ < SHEET_LIMITS.listed) problems.first.push(found);
}
