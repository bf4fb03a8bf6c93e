import { execa } from 'execa';
import path from 'node:path';

const WORKSPACE_DIRECTORY = path.join(import.meta.dirname, '../../../console');
/** CONSOLE_BUILD_DIR names an existing build, which skips the build. */
export const CONSOLE_DIRECTORY = process.env.CONSOLE_BUILD_DIR || path.join(WORKSPACE_DIRECTORY, 'dist');

export async function buildConsole(): Promise<void> {
  if (process.env.CONSOLE_BUILD_DIR) return;
  await execa('vite', ['build'], { cwd: WORKSPACE_DIRECTORY, preferLocal: true });
}
