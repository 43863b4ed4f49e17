import { paidRent } from './orders/amounts';
import { sum, withFee } from './prices';

/** Each item's stated price when new, less its rent, the fee on that and any purchase. */
export const savedAgainstNew = (order) =>
  sum(order.lines, (line) => {
    const paid =
      withFee(paidRent(line) + line.overdueCents).totalCents +
      (line.kept?.keepCents ?? 0);
    return Math.max(0, (line.newPriceCents ?? 0) - paid);
  });
