import { bookings, openRequests, runningRental } from './current-orders';
import { chats } from './opinions';
import { pastRentals } from './past-rentals';
import { pastTrials, strollerTrial } from './trials';

/** Each is `async (demo) => …` with a DemoMarket, and runs once, after the stores have opened. */
export const STORIES = {
  pastTrials,
  pastRentals,
  strollerTrial,
  runningRental,
  bookings,
  openRequests,
  chats,
};
