import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import packageJson from './package.json';

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    admin: 'src/cli/main.ts',
    decodeWorker: 'src/services/imports/reader/decodeWorker.ts',
    workbookWorker: 'src/services/finance/workbookWorker.ts',
    pdfProcess: 'src/services/referrals/files/pdfProcess.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Contracts are TypeScript source, so they are bundled. Every other dependency loads from node_modules.
  external: Object.keys(packageJson.dependencies).filter((name) => name !== '@buriti/contracts'),
});
