import { AppError } from '@buriti/server/errors';
import type { Fixture } from './fixture';
import type { Outcome } from './model';

/** Random indexes with which an action selects its record and its variant. */
interface Choice {
  targetIndex: number;
  variantIndex: number;
}

/** What the server answered and what the model predicted. */
type ActionResult = { actual: Outcome; expected: Outcome } | void;

export interface Action {
  weight: number;
  run(fixture: Fixture, choice: Choice): ActionResult | Promise<ActionResult>;
}

/** Counts from the end, so that small indexes select recent records. Undefined if `items` is empty. */
export function selectItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[items.length - 1 - (index % items.length)];
}

/** Any error other than an AppError, such as a deadlock or a constraint violation, fails the test. */
export async function captureOutcome(operation: Promise<unknown>): Promise<Outcome> {
  try {
    await operation;
    return 'ok';
  } catch (error) {
    if (error instanceof AppError) return error.code;
    throw error;
  }
}
