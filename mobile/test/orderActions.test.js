import fc from 'fast-check';
import { OrderAction, OrderStatus, Role } from '../src/generated/enums';
import {
  arrangeActions,
  describeAction,
} from '../src/components/orders/actions/actionTable';

const orders = fc.record({
  role: fc.constantFrom(...Object.values(Role)),
  status: fc.constantFrom(...Object.values(OrderStatus)),
  actions: fc.subarray(Object.values(OrderAction)),
  money: fc.record({ cardNeeded: fc.boolean() }),
  today: fc.constantFrom('2027-10-29', '2027-11-02'),
  end: fc.constant('2027-11-01'),
  customer: fc.constant({ displayName: 'A family' }),
});

test('whatever the server offers has a labelled place on the screen, and the menu holds nothing else', () => {
  fc.assert(
    fc.property(orders, (order) => {
      const { main, beside, below, more } = arrangeActions(order);
      for (const action of order.actions) {
        const { inline, label, icon, Sheet, screen, question } = describeAction(
          action,
          order,
        );
        if (inline) continue;
        expect([main, beside, below, ...more]).toContain(action);
        expect([label, icon, Sheet ?? screen ?? question]).not.toContain(
          undefined,
        );
      }
      expect(order.actions).toEqual(
        expect.arrayContaining(main ? [main, ...more] : more),
      );
    }),
    { seed: 7 },
  );
});
