import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import {
  refusalOf,
  usePlaceOrder,
  useQuote,
  useUnansweredOrder,
} from '../../api/checkout';
import { useAppForm } from '../../components/form';
import { PickupWindow } from '../../generated/enums';
import { removeFromBasket } from '../../state/basket';

/** The first quote that the family saw for these days, once the server has a different one. */
function useReplacedQuote(quote, delivered) {
  const [seen, setSeen] = useState({});
  if (!quote) return null;
  const key = [quote.start, quote.end, delivered].join();
  if (!seen[key]) setSeen({ ...seen, [key]: quote });
  return seen[key] && seen[key].quoteId !== quote.quoteId ? seen[key] : null;
}

export function useCheckout({ itemIds, start, end, trial = false, trialId }) {
  const form = useAppForm({
    defaultValues: {
      delivered: false,
      pin: null,
      address: '',
      pickupWindow: PickupWindow.ANY,
      note: '',
      trying: { trial, trialId },
    },
    draftKey: `checkout:${itemIds}:${trial}:${trialId}`,
  });
  const [wantsDelivery, pin] = useWatch({
    control: form.control,
    name: ['delivered', 'pin'],
  });

  const pickupQuote = useQuote({ itemIds, start, end });
  const delivered = wantsDelivery && Boolean(pickupQuote.data?.deliveryOffer);
  const pinned = delivered && Boolean(pin);
  const deliveryQuote = useQuote(
    { itemIds, start, end, delivery: pin },
    { enabled: pinned },
  );
  const pinError = pinned
    ? refusalOf(deliveryQuote)?.errors.delivery
    : undefined;

  const priced = pinned && !pinError ? deliveryQuote : pickupQuote;
  const refusal = refusalOf(pickupQuote) ?? refusalOf(priced);
  const isCurrent =
    Boolean(priced.data) && !priced.isPlaceholderData && !refusal;
  const quote = priced.data ?? pickupQuote.data;
  const replacedQuote = useReplacedQuote(
    isCurrent ? quote : null,
    priced === deliveryQuote,
  );
  const placing = usePlaceOrder();
  const unanswered = Boolean(useUnansweredOrder(itemIds)) && !placing.isPending;

  async function place(card) {
    const { address, pickupWindow, note, trying } = form.getValues();
    const order = await placing.mutateAsync({
      basket: {
        itemIds,
        start,
        end,
        trial: trying.trial,
        delivery: delivered ? { ...pin, address } : undefined,
      },
      card,
      quoteId: quote?.quoteId,
      details: {
        pickupWindow,
        note,
        trialId: trying.trial ? trying.trialId : undefined,
      },
    });
    form.clearDraft();
    removeFromBasket(itemIds);
    return order;
  }

  return {
    form,
    query: pickupQuote,
    quote,
    refusal,
    isCurrent,
    failed: priced.isError && !refusal && !isCurrent ? priced : null,
    replacedQuote,
    delivered,
    pinError,
    placing: placing.isPending,
    unanswered,
    paymentUnanswered: Boolean(placing.error?.unanswered) && !unanswered,
    place,
  };
}
