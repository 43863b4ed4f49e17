import { hasLaterOrder } from '../../availability';
import { Actor, BlockReason, OrderAction, OrderStatus } from '../../enums';
import { conflict, invalid } from '../../problem';
import { priceOfKeeping } from '../amounts';
import { paymentPending } from '../date-changes';
import { laterDays } from '../footprint';
import { onCard } from '../payment-steps';
import { itemsOf } from '../rivals';
import { hasOpenClaim, rentedLines } from '../states';
import { amount, refuse } from './parts';

const { REQUESTED, ACCEPTED, ACTIVE, COMPLETED } = OrderStatus;

function lineOf(order, itemId) {
  const line = order.lines.find((candidate) => candidate.itemId === itemId);
  if (!line) throw invalid({ itemId: 'This item is not part of the order.' });
  return line;
}

/** Whether selling the item would break another family's booking. */
export function isSaleBarred(order, gear, itemId, today) {
  const item = itemsOf(order, gear).find(({ id }) => id === itemId);
  return (
    hasLaterOrder(item, order.start) ||
    item.blocks.some(
      ({ reason, end }) => reason === BlockReason.ORDER && end >= today,
    )
  );
}

function assertCanBeSold(order, line, { gear, today }) {
  if (line.kept)
    throw conflict('already_kept', `You have kept ${line.title} already.`);
  if (!line.salePriceCents)
    throw conflict('not_for_sale', `${line.title} is not for sale.`);
  const { blocks } = gear.items.find(({ id }) => id === line.itemId);
  if (blocks.some((block) => block.provisional)) throw paymentPending();
  if (isSaleBarred(order, gear, line.itemId, today)) {
    throw conflict(
      'booked_later',
      `Another family has booked ${line.title}, so it cannot be kept.`,
    );
  }
}

export const keeping = {
  [OrderAction.KEEP]: {
    from: [ACTIVE],
    by: [Actor.CUSTOMER],
    to: (order) => (rentedLines(order).length === 0 ? COMPLETED : ACTIVE),
    guard: (order) =>
      (!rentedLines(order).some((line) => line.salePriceCents) &&
        refuse('not_for_sale', 'Nothing in this rental is for sale.')) ||
      ((order.returnReport || hasOpenClaim(order)) &&
        refuse(
          'wrong_state',
          'Gear that was reported returned or lost cannot be kept.',
        )),
    needsGear: true,
    prepare(order, context) {
      const { itemId, expectedChargeCents } = context.input;
      const line = lineOf(order, itemId);
      assertCanBeSold(order, line, context);
      const price = priceOfKeeping(order, line, context.today);
      if (
        expectedChargeCents !== undefined &&
        expectedChargeCents !== price.chargeCents
      ) {
        throw conflict(
          'price_changed',
          `Keeping it now costs ${amount(order, price.chargeCents)}. Nothing was charged.`,
        );
      }
      return { itemId, price };
    },
    holds: (order, { itemId }) => [laterDays(itemId, order.end)],
    pay: (order, { price }) => onCard(order, 'charge', price.chargeCents),
    apply(order, { itemId, price }, { now }) {
      const line = Object.assign(lineOf(order, itemId), {
        kept: { ...price, at: now },
        reserved: false,
        rentCents: price.retainedRentCents,
        discountCents: 0,
        overdueCents: price.overdueRentCents,
      });
      return {
        title: 'Sold',
        text: `The family kept ${line.title} for ${amount(order, price.keepCents)}, after ${amount(order, price.creditCents)} of rent counted toward it.`,
      };
    },
  },

  [OrderAction.PASS]: {
    from: [REQUESTED, ACCEPTED, ACTIVE],
    by: [Actor.CUSTOMER],
    guard: (order) =>
      !(
        order.trial &&
        rentedLines(order).some((line) => line.salePriceCents && !line.passed)
      ) && refuse('not_reserved', 'Nothing in this order is reserved for you.'),
    prepare(order, { input }) {
      const line = lineOf(order, input.itemId);
      if (line.kept || line.passed || !line.salePriceCents) {
        throw conflict(
          'not_reserved',
          `${line.title} is not reserved for you.`,
        );
      }
      return input;
    },
    apply(order, { itemId }) {
      const line = Object.assign(lineOf(order, itemId), {
        passed: true,
        reserved: false,
      });
      return {
        title: 'No longer reserved',
        text: `The family will not keep ${line.title}, so its later days are free again.`,
      };
    },
  },
};
