import { useMemo, useState } from 'react';
import { refusalOf, useChangeQuote } from '../../../api/checkout';
import { useOrderAction } from '../../../api/orders';
import { RangeCalendar } from '../../../components/calendar/RangeCalendar';
import { rangeObstacle } from '../../../components/calendar/rangeRules';
import { Screen, useGoBack } from '../../../components/layout';
import { isProvider, isRequest, orderTitle } from '../../../components/orders';
import {
  Button,
  Chip,
  Notice,
  Segmented,
  Stack,
  Text,
  toast,
} from '../../../components/ui';
import { OrderAction, OrderStatus } from '../../../generated/enums';
import { Limits } from '../../../generated/limits';
import { formatRange, shiftDay } from '../../../utils/days';
import { Difference } from './Difference';

const WAYS = [
  { value: false, label: 'Change last day' },
  { value: true, label: 'Move the rental' },
];

const EXTENSIONS = [
  { label: '+1 day', days: 1 },
  { label: '+3 days', days: 3 },
  { label: '+1 week', days: 7 },
];

function nameAction(order, range, endsEarly) {
  if (isRequest(order)) return 'Offer these dates';
  if (endsEarly) return 'End early';
  if (isProvider(order)) return 'Propose these dates';
  return range?.start === order.start && range.end > order.end
    ? 'Ask to extend'
    : 'Ask for these dates';
}

function explainRules(order, calendar) {
  const other = isProvider(order)
    ? order.customer.displayName
    : order.store.name;
  if (isRequest(order))
    return `If ${other} says yes, the rental is booked for the new dates at once. If not, the request is rejected.`;
  const approval = `${other} has ${Limits.answerHours} hours to agree. No money moves unless the dates do.`;
  if (order.status === OrderStatus.ACTIVE && !isProvider(order)) {
    return `You can give back days that are at least ${Limits.cancelHours} hours away without asking. For more days, ${approval}`;
  }
  if (order.status === OrderStatus.ACCEPTED && calendar.startFixed) {
    return `This close to the start, a rental can be extended but not moved or shortened. ${approval}`;
  }
  return approval;
}

export function DatesEditor({ order, calendar: offered }) {
  const goBack = useGoBack();
  const act = useOrderAction(order.id);
  const current = { start: order.start, end: order.end };
  const [moving, setMoving] = useState(isRequest(order));
  const [range, setRange] = useState(moving ? null : current);
  const calendar = useMemo(
    () => ({ ...offered, startFixed: offered.startFixed || !moving }),
    [offered, moving],
  );

  const changed =
    Boolean(range?.end) &&
    (range.start !== order.start || range.end !== order.end) &&
    !rangeObstacle(calendar, range);
  const quote = useChangeQuote(order.id, range, { enabled: changed });
  const refusal = changed && refusalOf(quote);
  const priced = changed && !refusal && quote.data;
  const endsEarly = priced && !priced.needsApproval;

  function chooseWay(move) {
    setMoving(move);
    setRange(move ? null : current);
  }

  async function send() {
    await act.mutateAsync(
      endsEarly
        ? { action: OrderAction.END_EARLY, end: range.end }
        : { action: OrderAction.PROPOSE_CHANGE, ...range },
    );
    toast.success(
      endsEarly
        ? 'The rental now ends earlier.'
        : 'Sent. You will be told the answer.',
    );
    goBack();
  }

  const footer = (
    <>
      {priced && <Difference order={order} quote={priced} />}
      {refusal && <Notice tone="bad">{refusal.message}</Notice>}
      {changed && quote.isError && !refusal && (
        <Notice
          tone="bad"
          title="The price did not load"
          action={{ label: 'Try again', onPress: () => quote.refetch() }}
        />
      )}
      <Button
        label={nameAction(order, range, endsEarly)}
        needsNetwork
        disabled={!priced || quote.isPlaceholderData}
        onPress={send}
      />
    </>
  );

  const extensions = EXTENSIONS.map(({ label, days }) => ({
    label,
    start: order.start,
    end: shiftDay(order.end, days),
  })).filter((extension) => !rangeObstacle(calendar, extension));

  return (
    <Screen
      title={isRequest(order) ? 'Offer other dates' : 'Change dates'}
      subtitle={`${orderTitle(order)} · now ${formatRange(order.start, order.end)}`}
      footer={footer}
    >
      {!offered.startFixed && !isRequest(order) && (
        <Segmented
          label="Kind of change"
          options={WAYS}
          value={moving}
          onChange={chooseWay}
        />
      )}
      <Stack gap={2}>
        {calendar.startFixed && extensions.length > 0 && (
          <Stack row wrap gap={2}>
            {extensions.map(({ label, ...extension }) => (
              <Chip
                key={label}
                label={label}
                selected={range.end === extension.end}
                onPress={() => setRange(extension)}
              />
            ))}
          </Stack>
        )}
        <RangeCalendar
          availability={calendar}
          value={range}
          onChange={setRange}
          openOn={order.start}
          shortcuts={false}
          highlights={[
            {
              ...current,
              tone: 'good',
              label: isRequest(order) ? 'Requested' : 'Booked now',
            },
          ]}
        />
      </Stack>
      <Text variant="caption" color="quiet">
        {explainRules(order, offered)}
      </Text>
    </Screen>
  );
}
