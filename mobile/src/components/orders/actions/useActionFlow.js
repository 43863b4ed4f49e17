import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { performAction } from '../../../api/orders';
import { NextStep } from '../../../generated/enums';
import { confirm, toast } from '../../ui';
import { describeAction } from './actionTable';

/**
 * `start(action, order)` begins an action on one of `orders`; `sheet` is what it opens.
 * The sheet belongs to the screen, so that a list can reorder beneath it.
 */
export function useActionFlow(orders) {
  const navigation = useNavigation();
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);

  async function perform(action, order, body) {
    const answer = await performAction(order.id, { action, ...body });
    toast.success(describeAction(action, order).done);
    return answer;
  }

  async function start(action, order) {
    const { Sheet, screen, question } = describeAction(action, order);
    if (Sheet) setOpened({ action, orderId: order.id });
    else if (screen) navigation.navigate(screen, { orderId: order.id });
    else if (await confirm(question(order))) await perform(action, order);
  }

  const order = orders.find(({ id }) => id === opened?.orderId);
  // No action is offered while the bank is deciding, and the sheet waits with it.
  const isOffered =
    order?.actions.includes(opened.action) ||
    order?.next?.step === NextStep.PAYMENT;
  // The other side or a deadline can take an action away while its sheet is open.
  if (opened && !isOffered) close();
  if (!isOffered) return { start, sheet: null };

  const { Sheet } = describeAction(opened.action, order);
  const send = async (body) => {
    await perform(opened.action, order, body);
    close();
  };
  return {
    start,
    sheet: (
      <Sheet order={order} action={opened.action} send={send} onClose={close} />
    ),
  };
}
