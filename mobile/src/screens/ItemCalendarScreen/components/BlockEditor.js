import { useMemo, useState } from 'react';
import { useBlockDays, useUnblockDays } from '../../../api/availability';
import { RangeCalendar } from '../../../components/calendar/RangeCalendar';
import {
  completeRange,
  openCalendar,
  overlaps,
} from '../../../components/calendar/rangeRules';
import { spanKinds } from '../../../components/calendar/spans';
import { Screen } from '../../../components/layout';
import { Button, confirm, Stack, toast } from '../../../components/ui';
import { SpanKind } from '../../../generated/enums';
import { formatRange } from '../../../utils/days';
import { plural } from '../../../utils/text';
import { SpanList } from './SpanList';

// Where two share a day, the first of these shows.
const HIGHLIGHTED = [
  SpanKind.BLOCKED,
  SpanKind.REQUESTED,
  SpanKind.RESERVED,
  SpanKind.TURNAROUND,
];

const ofKind = (item, kind) => item.spans.filter((span) => span.kind === kind);

function confirmRejecting(requests) {
  const list = requests
    .map(
      (request) =>
        `${request.customerName} (${formatRange(request.start, request.end)})`,
    )
    .join(', ');
  return confirm({
    title: `Block and reject ${plural(requests.length, 'request')}?`,
    message: `Waiting for these days: ${list}. Blocking them turns that down and releases the payment.`,
    confirmLabel: 'Block and reject',
    danger: true,
  });
}

export function BlockEditor({ item, onRefresh }) {
  const [value, setValue] = useState(null);
  const blocking = useBlockDays(item.id);
  const unblocking = useUnblockDays(item.id);
  const calendar = useMemo(
    () =>
      openCalendar(item.today, {
        items: [{ id: item.id, title: item.title }],
        taken: ofKind(item, SpanKind.BOOKED).map(({ start, end, kind }) => ({
          start,
          end,
          reason: kind,
          itemId: item.id,
        })),
      }),
    [item],
  );

  const range = completeRange(value);
  const under = (kind) =>
    range ? ofKind(item, kind).filter((span) => overlaps(span, range)) : [];
  const blocks = under(SpanKind.BLOCKED);
  const allBlocked = blocks.some(
    (block) => block.start <= range.start && range.end <= block.end,
  );

  async function block() {
    const requests = under(SpanKind.REQUESTED);
    if (requests.length > 0 && !(await confirmRejecting(requests))) return;
    await blocking.mutateAsync(range);
    setValue(null);
    toast.success(`${formatRange(range.start, range.end)} is blocked.`);
  }

  async function unblock({ start, end }) {
    await unblocking.mutateAsync({ start, end });
    setValue(null);
    toast.success(`${formatRange(start, end)} is open again.`);
  }

  const footer = (
    <Stack row>
      {blocks.length > 0 && (
        <Button
          grow
          variant={allBlocked ? 'primary' : 'secondary'}
          label="Unblock days"
          needsNetwork
          onPress={() => unblock(range)}
        />
      )}
      {!allBlocked && (
        <Button
          grow
          label="Block days"
          needsNetwork
          disabled={!range}
          onPress={block}
        />
      )}
    </Stack>
  );

  return (
    <Screen
      title="Calendar"
      subtitle={item.title}
      footer={footer}
      onRefresh={onRefresh}
    >
      <RangeCalendar
        availability={calendar}
        value={value}
        onChange={setValue}
        shortcuts={false}
        takenLabel="Booked"
        highlights={HIGHLIGHTED.flatMap((kind) =>
          ofKind(item, kind).map(({ start, end }) => ({
            start,
            end,
            ...spanKinds[kind],
          })),
        )}
      />
      <SpanList spans={item.spans} onUnblock={unblock} />
    </Screen>
  );
}
