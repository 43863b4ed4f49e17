import * as account from './routes/account';
import * as booking from './routes/booking';
import * as listings from './routes/listings';
import * as orders from './routes/orders';
import * as search from './routes/search';
import * as social from './routes/social';
import * as trials from './routes/trials';
import { lazyScreen } from './lazyScreen';

const areas = [account, booking, listings, orders, search, social, trials];

export const screens = areas
  .flatMap((area) => area.screens)
  .map((screen) => ({
    ...screen,
    component: lazyScreen(screen, { hasBack: true }),
  }));

export const tabs = areas
  .flatMap((area) => area.tabs)
  .map((tab) => ({ ...tab, component: lazyScreen(tab) }));

export const background = areas.flatMap((area) => area.background);

/** Background work that can wait for the first screen. */
export const afterStart = areas.flatMap((area) => area.afterStart ?? []);
