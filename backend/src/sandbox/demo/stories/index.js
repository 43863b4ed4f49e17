import { bookings, openRequests, runningRental } from './current-orders';
import { pastRentals } from './past-rentals';

/** Each is `async (demo) => …` with a DemoMarket, and runs once, after the stores have opened. */
export const STORIES = { pastRentals, runningRental, bookings, openRequests };
