import { useOrder } from '../../api/orders';
import { useRateOrder } from '../../api/reviews';
import { Form, StarsField, TextField, useAppForm } from '../../components/form';
import {
  BottomBar,
  QueryBoundary,
  Screen,
  ScreenScroll,
  useGoBack,
} from '../../components/layout';
import { ItemThumbs, orderTitle } from '../../components/orders';
import {
  Button,
  EmptyState,
  Panel,
  Row,
  SkeletonList,
  toast,
} from '../../components/ui';
import { OrderAction } from '../../generated/enums';
import { Limits } from '../../generated/limits';

function RatingForm({ order }) {
  const goBack = useGoBack();
  const rate = useRateOrder(order.id);
  const form = useAppForm({
    rules: 'CreateReviewDto',
    defaultValues: { stars: null, comment: '' },
    draftKey: `review:${order.id}`,
  });
  const send = form.submit(async (review) => {
    await rate.mutateAsync(review);
    toast.success('Thank you. Your review helps the next family.');
    goBack();
  });

  return (
    <>
      <ScreenScroll aboveBar>
        <Panel flush>
          <Row
            leading={<ItemThumbs items={order.items} />}
            title={order.store.name}
            subtitle={orderTitle(order)}
          />
        </Panel>
        <Form form={form}>
          <StarsField
            name="stars"
            label="How was it?"
            size={42}
            rules={{ required: 'Choose from 1 to 5 stars.' }}
          />
          <TextField
            name="comment"
            label="Comment (optional)"
            hint="It shows on the store's page, with your name."
            multiline
          />
        </Form>
      </ScreenScroll>
      <BottomBar>
        <Button label="Send review" needsNetwork onPress={send} />
      </BottomBar>
    </>
  );
}

export default function RateOrderScreen({ route }) {
  const goBack = useGoBack();
  const query = useOrder(route.params.orderId);
  return (
    <Screen title="Rate your rental" scroll={false} padded={false}>
      <QueryBoundary query={query} skeleton={<SkeletonList padded count={3} />}>
        {(order) =>
          order.actions.includes(OrderAction.RATE) ? (
            <RatingForm order={order} />
          ) : (
            <EmptyState
              icon="star-outline"
              title={
                order.review
                  ? 'You have rated this order'
                  : 'This order cannot be rated'
              }
              message={`A family can rate an order once, within ${Limits.reviewDays} days of its completion.`}
              action={{ label: 'Go back', onPress: goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
