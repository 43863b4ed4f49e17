// A link can hold anything, and the calendar works on real days only.
const parseDay = (text) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && !Number.isNaN(Date.parse(text))
    ? text
    : undefined;

const dates = { start: parseDay, end: parseDay };

export const screens = [
  {
    name: 'Item',
    path: 'items/:itemId',
    load: () => import('../../screens/ItemScreen'),
    parse: dates,
  },
  {
    name: 'ItemCalendar',
    path: 'items/:itemId/calendar',
    load: () => import('../../screens/ItemCalendarScreen'),
  },
  {
    name: 'Basket',
    path: 'basket',
    load: () => import('../../screens/BasketScreen'),
  },
  {
    name: 'Checkout',
    path: 'checkout/:itemIds/:start/:end',
    load: () => import('../../screens/CheckoutScreen'),
    modal: true,
    parse: {
      itemIds: (text) => text.split(','),
      trial: (text) => text === 'true',
    },
    stringify: { itemIds: (itemIds) => itemIds.join(',') },
  },
  {
    name: 'ChangeDates',
    path: 'orders/:orderId/dates',
    load: () => import('../../screens/ChangeDatesScreen'),
    modal: true,
  },
  {
    name: 'Schedule',
    path: 'schedule',
    load: () => import('../../screens/ScheduleScreen'),
  },
];

export const tabs = [];

export const background = [];
