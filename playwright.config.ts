import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';
import which from 'which';

const { CHROMIUM_PATH, COLOR_SCHEME, VIEWPORT_WIDTH } = process.env;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

function findChromium(): string {
  const executablePath =
    CHROMIUM_PATH ?? CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}

function buildViewport(defaultWidth: number, height: number) {
  return { width: Number(VIEWPORT_WIDTH ?? defaultWidth), height };
}

export default defineConfig({
  globalSetup: './test/support/templateDatabase.ts',
  forbidOnly: true,
  // Each worker runs a browser and a server, with up to 15 database connections.
  workers: Math.min(3, availableParallelism()),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000, toPass: { timeout: 20_000 } },
  use: {
    actionTimeout: 30_000,
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    colorScheme: COLOR_SCHEME === 'dark' ? 'dark' : 'light',
    // Without animations, axe and screenshots never see a half-faded screen.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
    },
  },
  projects: [
    {
      name: 'app-export',
      testDir: 'test/journeys/support',
      testMatch: 'appExport.setup.ts',
      timeout: 900_000,
    },
    {
      name: 'console-build',
      testDir: 'test/journeys/support',
      testMatch: 'consoleBuild.setup.ts',
      timeout: 900_000,
    },
    {
      name: 'app',
      testDir: 'test/journeys/app',
      dependencies: ['app-export'],
      use: { viewport: buildViewport(390, 844) },
    },
    {
      name: 'console',
      testDir: 'test/journeys/console',
      dependencies: ['console-build', 'app-export'],
      use: { viewport: buildViewport(1280, 800) },
    },
    {
      name: 'production',
      testDir: 'test/journeys/production',
      dependencies: ['app-export'],
      use: { viewport: buildViewport(1280, 800) },
    },
  ],
});
