/** @backend empty */
import { act, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../src/api/queryClient';
import { navigationRef, openTab } from '../src/navigation/navigationRef';
import { screens, tabs } from '../src/navigation/registry';
import { reportCrash } from '../src/services/crashReports';
import { launchApp, onboard } from './support/phone';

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
const LAYOUT = {
  persist() {},
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 600 } },
};

let family, provider, known;

beforeAll(async () => {
  family = await onboard(await market.signIn());
  provider = await onboard(await market.openStore());
  const cot = await market.listItem(provider, { salePriceCents: 30_000 });
  const spare = await market.listItem(provider, { title: 'Spare cot' });
  const order = await market.book(family, cot, {
    ...(await market.days(0, 6)),
    trial: true,
  });
  await market.act(provider, order, 'accept');
  await market.act(provider, order, 'handover');
  await market.book(family, spare, await market.days(10, 12));
  const [{ id: trialId }] = (await family.get('/trials')).body.results;
  const { candidates } = (await family.get(`/trials/${trialId}`)).body;
  known = {
    storeId: provider.store.id,
    itemId: cot.id,
    itemIds: [spare.id],
    orderId: order.id,
    trialId,
    candidateId: candidates[0].id,
    ...(await market.days(20, 22)),
  };
});

function paramsOf({ name, path }) {
  const names =
    QUERY_PARAMS[name] ??
    [...path.matchAll(/:(\w+)/g)].map(([, param]) => param);
  return Object.fromEntries(names.map((param) => [param, known[param]]));
}

/** Waits for data, then gives sizes to the views, such as maps, that draw only once measured. */
async function settle() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const measured = screen.root.findAll(
    ({ type, props }) => type === 'View' && props.onLayout,
  );
  await act(async () =>
    measured.forEach(({ props }) => props.onLayout(LAYOUT)),
  );
}

test.each([...tabs, ...screens])(
  '$name opens with real data',
  async (route) => {
    reportCrash.mockClear();
    await launchApp(PROVIDER_SCREENS.includes(route.name) ? provider : family);
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));

    await act(async () => {
      if (tabs.includes(route)) openTab(route.name);
      else navigationRef.navigate(route.name, paramsOf(route));
    });
    // Once for the screen's code, and once for the data that it asks for.
    await settle();
    await settle();

    const failed = queryClient
      .getQueryCache()
      .findAll({ predicate: ({ state }) => state.error });
    expect(
      failed.map(({ queryKey, state }) => [queryKey, state.error.message]),
    ).toEqual([]);
    expect(reportCrash).not.toHaveBeenCalled();
    expect(queryClient.getQueryData(['screen-code', route.name])).toBeDefined();
    expect(navigationRef.getCurrentRoute().name).toBe(route.name);
  },
);
