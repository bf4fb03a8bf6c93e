import { Command } from 'commander';
import { addStaffCommand } from './addStaffCommand';
import { importCommand } from './importCommand';

const program = new Command('npm run admin --')
  .description('Administers the Buriti database at DATABASE_URL.')
  .addCommand(addStaffCommand)
  .addCommand(importCommand);

try {
  await program.parseAsync();
} catch (error) {
  const message = error instanceof Error ? error.message : String(error);
  console.error(`error: ${message.replace(/\s+/g, ' ')}`);
  process.exitCode = 1;
}
