import { answering } from './answering';
import { cancelling } from './cancelling';
import { cards } from './cards';
import { changing } from './changing';
import { claims } from './claims';
import { closing } from './closing';
import { handingOver } from './handing-over';
import { keeping } from './keeping';
import { problems } from './problems';
import { reminders } from './reminders';

/**
 * The order machine: every way in which an order can change, by action name.
 *
 * from, by   the statuses it starts from and the actors who may do it
 * guard      why it is not possible now; with `from` and `by` it makes `actions`
 * dueAt      when the system does it by itself
 * needsGear  whether `prepare` is given the items' calendars
 * prepare    checks the input and fixes the terms, changing nothing
 * whenTaken  what the system does if `prepare` finds the days taken
 * pay        the gateway steps that must succeed first
 * holds      the days kept free for it meanwhile
 * declined   what happens instead if the card is declined
 * apply      makes the change and returns the event that tells of it
 * to         the status afterwards, if it changes
 *
 * Releases, refunds and payouts appear in no row: they follow from the state.
 */
export const TRANSITIONS = {
  ...answering,
  ...cancelling,
  ...changing,
  ...handingOver,
  ...keeping,
  ...claims,
  ...problems,
  ...closing,
  ...cards,
  ...reminders,
};
