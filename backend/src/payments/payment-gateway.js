/** The card was refused. Nothing moved, and the same key is refused again. */
export class PaymentDeclined extends Error {
  name = 'PaymentDeclined';
}

/** Adapters live outside this package, so a decline is known by its name. */
export const isDecline = (error) => error.name === 'PaymentDeclined';

/**
 * What a payment adapter provides; this class is also its injection token.
 *
 * Every method is async and takes one object. A call with a `key` acts at most
 * once for that key and answers the same when repeated. Any error but a decline
 * means "outcome unknown", and the call is repeated with its key. `reference`
 * groups the payments of one order, and `card` is the gateway's own token.
 */
export class PaymentGateway {
  static methods = [
    /** `{customerId}` → `[{token, label}]`, the cards this customer can choose. */
    'cards',
    /**
     * `{key, reference, customerId, card, amountCents, currency}` →
     * `{id, expiresAt}`. Reserves the money and keeps the card for later use,
     * under the same token unless the answer has another as `card`.
     */
    'authorise',
    /** As `authorise`, for a deposit, while the customer may be away. */
    'hold',
    /** As `hold`, but takes the money at once → `{id}`. */
    'charge',
    /** `{key, paymentId, amountCents}`. Takes that much and frees the rest. */
    'capture',
    /** `{key, paymentId, amountCents}`. Frees that much; fine if it has lapsed. */
    'release',
    /** `{key, paymentId, amountCents}`. Gives back part of what was taken. */
    'refund',
    /** `{key, reference, accountId, amountCents, currency}`. */
    'payout',
    /** `{reference}` → `{chargedCents, refundedCents, heldCents, paidOutCents}`. */
    'statement',
    /** `{key, country, currency}` → `{accountId}`. */
    'createPayoutAccount',
    /** `{accountId, returnUrl}` → `{url}` of the hosted onboarding page. */
    'payoutLink',
    /** `{accountId}` → `{ready}`. */
    'payoutStatus',
  ];
}
