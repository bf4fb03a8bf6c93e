import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runExpo } from './phoneBuild';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { ext: string }[] }>;
}

const outputDirectory = await mkdtemp(path.join(tmpdir(), 'buriti-export-'));

async function readOutputJson<Content>(relativePath: string): Promise<Content> {
  return JSON.parse(await readFile(path.join(outputDirectory, relativePath), 'utf8')) as Content;
}

/** `sources` are the bundled modules, as paths from the repository's root. */
async function readBundle(platform: Platform) {
  const { bundle, assets } = (await readOutputJson<ExportMetadata>('metadata.json')).fileMetadata[platform];
  const { sources } = await readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  return { sources, assets };
}

beforeAll(async () => {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  await runExpo([
    'export',
    ...platformArgs,
    ...bytecodeArgs,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);
});

afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(PLATFORMS)('the %s bundle', (platform) => {
  test('holds the production entry and its native adapters', async () => {
    const { sources } = await readBundle(platform);
    expect(sources).toEqual(
      expect.arrayContaining(['/mobile/index.ts', '/mobile/src/device/expo/tokenStorage.ts']),
    );
  });

  test('holds no file of dev/ and no test code', async () => {
    const { sources } = await readBundle(platform);
    expect(
      sources.filter((source) =>
        /^\/(dev|test|mobile\/test)\/|@buriti\/dev-phone|\.test\.tsx?$/.test(source),
      ),
    ).toEqual([]);
  });

  test('holds only the Paper components in use', async () => {
    const { sources } = await readBundle(platform);
    expect(sources.filter((source) => source.includes('/components/DataTable/'))).toEqual([]);
  });

  test('ships only the five text fonts and Ionicons', async () => {
    const { assets } = await readBundle(platform);
    expect(assets.filter(({ ext }) => ext === 'ttf')).toHaveLength(6);
  });
});
