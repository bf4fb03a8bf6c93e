import { test } from '@playwright/test';
import { exportApp } from './appServer';

test('export the phone app for the browser', () => exportApp());
