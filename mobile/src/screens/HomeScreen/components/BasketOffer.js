import { gearPrice } from '../../../components/gear/gearPrice';
import { Button, Stack, StatusChip } from '../../../components/ui';
import { categories } from '../../../utils/labels';
import { useOpenResult } from '../useOpenResult';

const nameOf = (category) => categories[category].label;

/** The basket that one tap would fill, shaped like an item; null if there is none to offer. */
export function basketSummary({ basket, items, isOwn, currency }) {
  if (!basket || basket.itemIds.length < 2 || isOwn) return null;
  const chosen = items.filter(({ id }) => basket.itemIds.includes(id));
  return {
    title: chosen.map(({ category }) => nameOf(category)).join(' + '),
    count: chosen.length,
    totalCents: basket.totalCents,
    pricePerDayCents: basket.pricePerDayCents,
    currency,
  };
}

export function BasketOffer({ store, style }) {
  const { fillBasket } = useOpenResult();
  const { missing } = store.basket;
  const summary = basketSummary(store);
  const price = summary && gearPrice(summary);
  const isComplete = missing.length === 0;
  return (
    <Stack style={style}>
      {isComplete ? (
        <StatusChip
          tone="good"
          icon="checkmark-circle"
          label="Has everything you asked for"
        />
      ) : (
        <StatusChip
          label={`No ${missing.map(nameOf).join(' or ').toLowerCase()}`}
        />
      )}
      {summary && (
        <Button
          compact
          icon="basket-outline"
          variant={isComplete ? 'primary' : 'secondary'}
          label={`Add ${summary.count} to basket · ${price.amount} ${price.unit}`}
          onPress={() => fillBasket(store)}
        />
      )}
    </Stack>
  );
}
