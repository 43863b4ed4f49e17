import { Limits } from '../generated/limits';
import { createAccountStore } from './accountStore';
import { confirm } from './confirmation';
import { toast } from './toasts';

const EMPTY = { storeId: null, itemIds: [], start: null, end: null };

/** Items of one store, for one range of days. */
export const useBasket = createAccountStore('basket', () => EMPTY);

const confirmNewBasket = () =>
  confirm({
    title: 'Start a new basket?',
    message:
      'A basket holds gear from one store. The gear from the other store will be taken out.',
    confirmLabel: 'Start a new basket',
    cancelLabel: 'Keep my basket',
  });

/** Resolves to whether the items went in. With `replace` they are all that the basket holds. */
export async function addToBasket({
  storeId,
  itemIds,
  start,
  end,
  replace = false,
}) {
  const basket = useBasket.getState();
  const sameStore = basket.storeId === storeId;
  if (!sameStore && basket.itemIds.length > 0 && !(await confirmNewBasket()))
    return false;

  const kept = sameStore ? basket : EMPTY;
  const allIds = [...new Set([...(replace ? [] : kept.itemIds), ...itemIds])];
  if (allIds.length > Limits.orderItems) {
    toast.error(`One order holds ${Limits.orderItems} items at most.`);
    return false;
  }
  useBasket.setState({
    ...kept,
    storeId,
    itemIds: allIds,
    ...(start && end && { start, end }),
  });
  return true;
}

export function removeFromBasket(itemIds) {
  const rest = useBasket
    .getState()
    .itemIds.filter((id) => !itemIds.includes(id));
  useBasket.setState(rest.length > 0 ? { itemIds: rest } : EMPTY);
}

export const setBasketDates = (range) =>
  useBasket.setState({ start: range?.start ?? null, end: range?.end ?? null });
