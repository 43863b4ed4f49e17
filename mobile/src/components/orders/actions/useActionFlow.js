import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { performAction } from '../../../api/orders';
import { NextStep } from '../../../generated/enums';
import { confirm, toast } from '../../ui';
import { describeAction } from './actionTable';

async function perform(action, order, body) {
  await performAction(order.id, { action, ...body });
  toast.success(describeAction(action, order).done);
}

function isStillOpen(action, order) {
  if (order.actions.includes(action)) return true;
  // Nothing is offered while the bank is deciding, and the sheet that asked it waits.
  return (
    order.next?.step === NextStep.PAYMENT &&
    describeAction(action, order).asksBank
  );
}

/**
 * `start(action, order)` begins an action on one of `orders`; `sheet` is what it opens.
 * The sheet belongs to the screen, so that a list can reorder beneath it.
 */
export function useActionFlow(orders) {
  const navigation = useNavigation();
  const [opened, setOpened] = useState(null);

  async function start(action, order) {
    const { Sheet, screen, question, body } = describeAction(action, order);
    if (Sheet) setOpened({ action, orderId: order.id });
    else if (screen) navigation.navigate(screen, { orderId: order.id });
    else if (await confirm(question(order))) await perform(action, order, body);
  }

  if (!opened) return { start, sheet: null };
  const { action, orderId } = opened;
  const order = orders.find(({ id }) => id === orderId);
  // The other side or a deadline can take an action away while its sheet is open.
  if (!order || !isStillOpen(action, order)) {
    setOpened(null);
    return { start, sheet: null };
  }

  // A slow answer must not close a sheet that was opened since.
  const close = () =>
    setOpened((current) => (current === opened ? null : current));
  const send = (body) => perform(action, order, body).then(close);
  const { Sheet } = describeAction(action, order);
  return {
    start,
    sheet: <Sheet order={order} action={action} send={send} onClose={close} />,
  };
}
