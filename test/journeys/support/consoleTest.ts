import { test as appTest } from './appTest';
import { CONSOLE_DIRECTORY } from './buildConsole';
import { StaffConsole } from './staffConsole';

export { expect } from '@playwright/test';

export const test = appTest.extend<{ staffConsole: StaffConsole }>({
  consoleDirectory: CONSOLE_DIRECTORY,
  staffConsole: ({ page, stack }, use) => use(new StaffConsole(page, stack.url)),
});
