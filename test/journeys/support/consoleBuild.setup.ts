import { test } from '@playwright/test';
import { buildConsole } from './buildConsole';

test('build the console', () => buildConsole());
