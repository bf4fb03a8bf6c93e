import { afterAll, afterEach } from 'vitest';
import { startTestStack, type StackOptions, type TestStack } from './stack';

/** Starts one stack for a Vitest file. Its tests share the database, so each creates its own records. */
export async function setUpStack(options?: StackOptions): Promise<TestStack> {
  const stack = await startTestStack(options);
  afterEach(() => {
    stack.clock.reset();
    stack.gateway.resetControls();
  });
  afterAll(() => stack.stop());
  return stack;
}
