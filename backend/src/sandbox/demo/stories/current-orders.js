import { OrderAction, PickupWindow } from '../../../rules/enums';

/** Maya has Jonas's high chair at home. */
export async function runningRental(demo) {
  await demo.travelTo(-4);
  const order = await demo.request('Maya', 'Jonas', ['highChair'], [-3, 6]);
  await demo.travelTo(-3.95);
  await demo.act('Jonas', order, OrderAction.ACCEPT);
  await demo.travelTo(-3);
  await demo.act('Jonas', order, OrderAction.HANDOVER);
}

export async function bookings(demo) {
  for (const [family, owner, products, days] of [
    ['Maya', 'Tarek', ['travelCot'], [12, 18]],
    ['Clara', 'Jonas', ['infantSeat', 'softCarrier'], [1, 8]],
    ['Priya', 'Olivia', ['travelCot', 'cabinStroller'], [9, 15]],
    ['Yui', 'Haruka', ['bouncer'], [3, 16]],
  ]) {
    await demo.travelTo(-2);
    const order = await demo.request(family, owner, products, days);
    await demo.travelTo(-1.96);
    await demo.act(owner, order, OrderAction.ACCEPT);
  }
}

/** Emil and Sofia want the same cot on overlapping days. */
export async function openRequests(demo) {
  await demo.travelTo(-0.25);
  await demo.readAllNotifications();
  await demo.request('Emil', 'Jonas', ['travelCot'], [5, 9], {
    note: 'We are visiting the grandparents with our five-month-old.',
    pickupWindow: PickupWindow.MORNING,
  });
  await demo.travelTo(-0.12);
  await demo.request('Sofia', 'Jonas', ['travelCot', 'monitor'], [7, 14], {
    note: 'Friends are staying with their baby for a week.',
  });
  await demo.travelTo(-0.05);
  await demo.request('Maya', 'Jonas', ['bath'], [20, 24]);
  await demo.request('Alex', 'Haruka', ['cabinStroller'], [6, 12], {
    note: 'We land the evening before and would love to leave ours at home.',
  });
}
