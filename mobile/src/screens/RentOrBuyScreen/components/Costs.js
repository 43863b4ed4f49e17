import { Notice, Panel, Stack, Text, ValueLine } from '../../../components/ui';
import { CostOption } from '../../../generated/enums';
import { Limits } from '../../../generated/limits';
import { formatDate } from '../../../utils/days';
import { formatMoney } from '../../../utils/money';
import { plural } from '../../../utils/text';
import { COST_OPTIONS } from '../costOptions';
import { CostChart, LineSample } from './CostChart';

function hintOf({ option, breakEven }, { until }) {
  if (option === CostOption.RENT)
    return `Until ${formatDate(until)}, with the service fee`;
  return breakEven
    ? `Cheaper than renting from ${formatDate(breakEven.on)}, in ${plural(breakEven.day, 'day')}`
    : `Dearer than renting, even over ${Limits.monthsNeeded} months`;
}

export function Costs({ costs }) {
  const { options, cheapest, savingCents, months, keep, currency } = costs;
  const money = (cents) => formatMoney(cents, currency);
  const period = plural(months, 'month');
  const description = options
    .map(
      (each) =>
        `${COST_OPTIONS[each.option].label}: ${money(each.cents)}. ${hintOf(each, costs)}.`,
    )
    .join(' ');

  return (
    <>
      <Notice
        aria-live="polite"
        tone="good"
        icon="wallet"
        title={`${COST_OPTIONS[cheapest].doing} costs least`}
      >
        {savingCents > 0
          ? `Over ${period}, that is ${money(savingCents)} less than the next best.`
          : `Over ${period}, it is a tie with the next best.`}
      </Notice>
      <Panel>
        <CostChart
          costs={costs}
          label={`Chart of the costs over ${period}. ${description}`}
        />
        {options.map((each) => (
          <Stack key={each.option} row gap={2} align="flex-start">
            <LineSample option={each.option} />
            <Stack grow gap={0}>
              <ValueLine
                strong
                label={COST_OPTIONS[each.option].label}

                value={money(each.cents)}
                color={each.option === cheapest ? 'good' : undefined}
              />
              <Text variant="caption" color="quiet">
                {hintOf(each, costs)}
              </Text>
            </Stack>
          </Stack>
        ))}
      </Panel>
      <Text variant="caption" color="quiet">
        {[
          'These are the costs still to come: what you have paid is left out, and so is what you might get by selling it later.',
          keep?.refundCents > 0 &&
            `Keeping it today charges ${money(keep.chargeCents)} and refunds ${money(keep.refundCents)} of unused rent.`,
          'Renting longer needs the provider’s approval.',
        ]
          .filter(Boolean)
          .join(' ')}
      </Text>
    </>
  );
}
