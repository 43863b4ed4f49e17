/** @backend empty */
import { act, waitFor } from '@testing-library/react-native';
import { queryClient } from '../src/api/queryClient';
import { navigationRef } from '../src/navigation/navigationRef';
import { screens, tabs } from '../src/navigation/registry';
import { reportCrash } from '../src/services/crashReports';
import { webOnlyParts } from './support/nativeTree';
import { layOut, openAs } from './support/phone';
import { rentOnTrial } from './support/steps';

jest.mock('../src/services/crashReports');

const PROVIDER_SCREENS = [
  'Requests',
  'Listings',
  'ListingEditor',
  'ItemCalendar',
  'Schedule',
  'Earnings',
  'StoreSettings',
];
const QUERY_PARAMS = {
  Conversation: ['orderId'],
  StartTrial: ['itemId'],
  ListingEditor: ['itemId'],
};

let family, provider, known;

beforeAll(async () => {
  const rental = await rentOnTrial();
  ({ family, provider } = rental);
  const spare = await market.listItem(provider, { title: 'Spare cot' });
  await market.book(family, spare, await market.days(10, 12));
  known = {
    storeId: provider.store.id,
    itemId: rental.item.id,
    itemIds: [spare.id],
    orderId: rental.order.id,
    trialId: rental.trialId,
    candidateId: rental.candidateId,
    ...(await market.days(20, 22)),
  };
});

function paramsOf({ name, path }) {
  const names =
    QUERY_PARAMS[name] ??
    [...path.matchAll(/:(\w+)/g)].map(([, param]) => param);
  return Object.fromEntries(names.map((param) => [param, known[param]]));
}

async function settle() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  await layOut();
}

test.each([...tabs, ...screens])(
  '$name opens with real data',
  async (route) => {
    reportCrash.mockClear();
    const caller = PROVIDER_SCREENS.includes(route.name) ? provider : family;
    await openAs(caller, route.name, paramsOf(route));
    // Once for the screen's code, and once for the data that it asks for.
    await settle();
    await settle();

    const failed = queryClient
      .getQueryCache()
      .findAll({ predicate: ({ state }) => state.error });
    expect(
      failed.map(({ queryKey, state }) => [queryKey, state.error.message]),
    ).toEqual([]);
    expect(webOnlyParts()).toEqual([]);
    expect(reportCrash).not.toHaveBeenCalled();
    expect(queryClient.getQueryData(['screen-code', route.name])).toBeDefined();
    expect(navigationRef.getCurrentRoute().name).toBe(route.name);
  },
);
