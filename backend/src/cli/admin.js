import { Command } from 'commander';
import {
  describeOrder,
  describeQueue,
  describeReconciliation,
  printable,
} from './admin-reports';

async function report(command, input, describe) {
  const { runAdmin } = await import('./run-admin');
  const result = await runAdmin(command, input);
  console.log(describe(result).map(printable).join('\n'));
  return result;
}

export function adminCommand() {
  const admin = new Command('admin').description(
    'resolve claims, problems and unfinished payments',
  );

  admin
    .command('list')
    .description('list open claims, reported problems and unfinished payments')
    .action(() => report('list', {}, describeQueue));
  admin
    .command('show <order>')
    .description("show an order's money and timeline")
    .action((orderId) => report('show', { orderId }, describeOrder));

  const decision = (usage, description, amountField) =>
    admin
      .command(usage)
      .description(description)
      .option('--note <text>', 'shown to both sides in the timeline')
      .action(function decide(orderId) {
        const amount = amountField && { [amountField]: this.args[1] };
        return report(
          this.name(),
          { orderId, ...amount, ...this.opts() },
          describeOrder,
        );
      });
  decision(
    'award <order> <minor-units>',
    'decide a claim, up to its amount, and complete the order',
    'awardCents',
  );
  decision(
    'refund <order> <minor-units>',
    'refund part of the rent, which settles a problem',
    'amountCents',
  );
  decision('cancel <order>', 'cancel with a full refund');
  decision('complete <order>', 'dismiss a problem and pay the provider');

  admin
    .command('retry')
    .description('try unfinished payments again now')
    .action(() => report('retry', {}, describeQueue));
  admin
    .command('reconcile')
    .description(
      "compare our records with the gateway's; exits with 1 if they differ",
    )
    .action(async () => {
      const { differences } = await report(
        'reconcile',
        {},
        describeReconciliation,
      );
      if (differences.length > 0) process.exitCode = 1;
    });
  return admin;
}
