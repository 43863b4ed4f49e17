import { AgeBand } from '../enums';
import { Limits } from '../limits';
import { sum } from '../prices';

/** Adds up the counts of each age band. Too few verdicts could point to one family. */
export function summariseVerdicts(bands) {
  const families = sum(bands, (band) => band.families);
  if (families < Limits.verdictsShownFrom) return null;
  return {
    families,
    wouldBuy: sum(bands, (band) => band.wouldBuy),
    ageBands: Object.values(AgeBand)
      .flatMap((ageBand) => bands.filter((band) => band.ageBand === ageBand))
      .map((band) => ({ ageBand: band.ageBand, families: band.families })),
  };
}
