import { OrderAction } from '../../../rules/enums';
import { CITIES } from '../cities';
import { rateAll } from './opinions';

// How many rentals each of a city's stores has behind it. The last ones are new.
const RENTALS_BY_RANK = [4, 3, 2, 2, 1, 1, 1, 1, 1, 1];
const ROUNDS = Math.max(...RENTALS_BY_RANK);

function rentalsOfRound(demo, round) {
  return CITIES.flatMap(({ stores, families }, cityIndex) =>
    stores
      .slice(0, -1)
      .filter((_, rank) => round < RENTALS_BY_RANK[cityIndex ? rank + 1 : rank])
      .map(([owner], rank) => ({
        owner,
        family: families[(rank + round) % families.length],
        product: demo.store(owner).products.at(-1 - round),
      })),
  );
}

/** Completed rentals, from which the ratings, answer times and savings are computed. */
export async function pastRentals(demo) {
  for (let round = 0; round < ROUNDS; round += 1) {
    const first = -70 + round * 14;
    const rentals = rentalsOfRound(demo, round);
    const everyOwner = async (action) => {
      for (const { owner, order } of rentals)
        await demo.act(owner, order, action);
    };

    await demo.travelTo(first - 1);
    for (const rental of rentals) {
      rental.order = await demo.request(
        rental.family,
        rental.owner,
        [rental.product],
        [first, first + 2],
      );
    }
    await demo.travelTo(first - 0.97);
    await everyOwner(OrderAction.ACCEPT);
    await demo.travelTo(first);
    await everyOwner(OrderAction.HANDOVER);
    await demo.travelTo(first + 2);
    await everyOwner(OrderAction.RETURN);
    await demo.travelTo(first + 6);
    await rateAll(demo, rentals, round);
  }
}
