import { Command } from 'commander';
import { version } from '../../package.json';
import { StartupError } from './common/startup-error';

export async function main() {
  const program = new Command('baby-gear')
    .description('A marketplace where families rent baby gear from each other.')
    .version(version);

  program
    .command('serve', { isDefault: true })
    .description('serve the API and the web app (the default)')
    .action(async () => (await import('./cli/serve')).serve());

  try {
    await program.parseAsync();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
