import { useState } from 'react';
import { useAvailability } from '../../api/availability';
import { DatesSheet } from '../../components/calendar/DatesSheet';
import { Refusal } from '../../components/calendar/Refusal';
import { Form } from '../../components/form';
import { QueryBoundary, Screen } from '../../components/layout';
import { Amounts } from '../../components/orders';
import {
  Button,
  Notice,
  Panel,
  SkeletonList,
  toast,
} from '../../components/ui';
import { formatMoney } from '../../utils/money';
import { CheckoutFields } from './components/CheckoutFields';
import { PaymentSheet } from './components/PaymentSheet';
import { RentalSummary } from './components/RentalSummary';
import { Terms } from './components/Terms';
import { useCheckout } from './useCheckout';

const BOOKING_STEPS = ['Item', 'Basket', 'Checkout'];

function describeChange(before, after) {
  const total = (quote) => formatMoney(quote.totalCents, quote.currency);
  return before.totalCents === after.totalCents
    ? 'The provider has just changed the terms. The total is the same; please look over the rest.'
    : `The total was ${total(before)} and is now ${total(after)}.`;
}

/** Going back from the order skips the steps that made it: the basket is empty by now. */
function showOrder(navigation, { id }) {
  const earlier = navigation
    .getState()
    .routes.filter(({ name }) => !BOOKING_STEPS.includes(name));
  navigation.reset({
    index: earlier.length,
    routes: [...earlier, { name: 'Order', params: { orderId: id } }],
  });
}

export default function CheckoutScreen({ route, navigation }) {
  const { itemIds, start, end } = route.params;
  const checkout = useCheckout(route.params);
  const { form, quote, refusal, replacedQuote, unanswered, failed } = checkout;
  const availability = useAvailability(itemIds);
  const [choosingDates, setChoosingDates] = useState(false);
  const [paying, setPaying] = useState(false);
  const setDates = (range) => navigation.setParams(range);

  async function send(card) {
    try {
      const order = await checkout.place(card);
      setPaying(false);
      toast.success(`Request sent to ${order.store.name}.`);
      showOrder(navigation, order);
    } catch (error) {
      // Another card is chosen in the sheet; everything else is put right behind it.
      if (error.code !== 'card_declined') setPaying(false);
      if (error.unanswered) toast.error(error);
      else throw error;
    }
  }

  const footer = unanswered ? (
    <Button label="Finish my request" needsNetwork onPress={() => send()} />
  ) : refusal && availability.data && refusal.problem.obstacles ? (
    <Button label="Choose other dates" onPress={() => setChoosingDates(true)} />
  ) : (
    <Button
      label={
        checkout.isCurrent
          ? `Continue to payment · ${formatMoney(quote.totalCents, quote.currency)}`
          : 'Continue to payment'
      }
      needsNetwork
      loading={checkout.placing}
      disabled={!checkout.isCurrent}
      onPress={() => form.handleSubmit(() => setPaying(true))()}
    />
  );

  return (
    <Screen title="Checkout" subtitle={quote?.store.name} footer={footer}>
      {unanswered && (
        <Notice tone="waiting" title="Your request may have gone through">
          Its answer did not arrive. Finish it to find out: you cannot be booked
          or charged twice.
        </Notice>
      )}
      {checkout.paymentUnanswered && (
        <Notice tone="waiting" title="Your request was not sent">
          The total may already be set aside on your card. Send the same request
          again and that amount is used. If you change anything or stop here, it
          is released after an hour and never charged.
        </Notice>
      )}
      {refusal && !unanswered && (
        <Refusal
          title="This cannot be booked as it is"
          message={refusal.message}
          alternatives={refusal.problem.alternatives ?? []}
          onChoose={setDates}
        />
      )}
      {replacedQuote && (
        <Notice tone="waiting" icon="pricetag" title="The offer has changed">
          {describeChange(replacedQuote, quote)}
        </Notice>
      )}
      {quote ? (
        <Form form={form}>
          <RentalSummary
            quote={quote}
            onChangeDates={availability.data && (() => setChoosingDates(true))}
          />
          <CheckoutFields
            quote={quote}
            delivered={checkout.delivered}
            pinError={checkout.pinError}
          />
          <Panel title="Price">
            <Amounts amounts={quote} />
            {failed && (
              <Notice
                tone="bad"
                title="The total did not update"
                action={{ label: 'Try again', onPress: () => failed.refetch() }}
              />
            )}
          </Panel>
          <Terms quote={quote} />
        </Form>
      ) : (
        !refusal && (
          <QueryBoundary
            query={checkout.query}
            skeleton={<SkeletonList count={3} height={150} />}
          />
        )
      )}
      {quote && (
        <PaymentSheet
          visible={paying}
          quote={quote}
          onPay={send}
          onClose={() => setPaying(false)}
        />
      )}
      <DatesSheet
        visible={choosingDates}
        title="Change dates"
        availability={availability.data}
        value={{ start, end }}
        clearable={false}
        onChange={setDates}
        onClose={() => setChoosingDates(false)}
      />
    </Screen>
  );
}
