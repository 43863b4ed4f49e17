import { Command } from 'commander';
import { version } from '../../package.json';
import { adminCommand } from './cli/admin';
import { StartupError } from './common/startup-error';
import { Problem } from './rules/problem';

export async function main() {
  const program = new Command('baby-gear')
    .description('A marketplace where families rent baby gear from each other.')
    .version(version);

  program
    .command('serve', { isDefault: true })
    .description('serve the API and the web app (the default)')
    .action(async () => (await import('./cli/serve')).serve());
  program.addCommand(adminCommand());
  program
    .command('check-gateway <module>')
    .description(
      "run the contract suite on a payment adapter, in its provider's test mode",
    )
    .requiredOption('--card <token>', 'a test card that works')
    .requiredOption('--declined-card <token>', 'a test card that is declined')
    .requiredOption(
      '--account <id>',
      'a payout account that has finished onboarding',
    )
    .option('--currency <code>', 'the currency to pay in', 'EUR')
    .action(async (name, options) =>
      (await import('./cli/check-gateway')).checkGateway(name, options),
    );

  try {
    await program.parseAsync();
  } catch (error) {
    const expected = error instanceof StartupError || error instanceof Problem;
    console.error(expected ? error.message : error);
    process.exit(1);
  }
}
