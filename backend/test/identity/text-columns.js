/**
 * Every column that is able to hold a photo's address, as it stood when the sweep was
 * last checked against the schema. Before adding one here, see whether it can refer to
 * a photo. If so, `holdersOf` must select its row for the user who uploaded that photo,
 * and the write must call `MediaService.assertOwned`.
 */
export const PHOTO_COLUMNS = {
  users: 'photoUrl',
  items: 'photos',
  orders: 'lines pending problem',
  order_events: 'photos',
  damage_reports: 'photos answer',
  messages: 'photoUrl',
  trial_entries: 'photos',
};

export const OTHER_COLUMNS = {
  blocked_ranges: 'reason',
  community_totals: 'subject currency',
  damage_reports: 'note status',
  deadlines: 'kind',
  // An answer can repeat an address, but is forgotten long before a photo is.
  idempotency_keys: 'key fingerprint answer',
  items: `title description category brand model brandKey modelKey conditionGrade
    ageBand oldestAgeBand tags currency conditions status searchText`,
  media: 'visibility',
  messages: 'clientId text',
  migrations: 'name md5',
  notifications: 'kind title body link',
  order_events: 'kind actor text note',
  orders: `status storeName currency timeZone handoverTime delivery pickupWindow note
    money change returnReport rejection cancelledBy reminded requestIds`,
  payment_intents: 'quoteId currency card authorisation status',
  push_tokens: 'token platform',
  rate_counts: 'key',
  reviews: 'comment',
  sandbox_accounts: 'key returnUrl',
  sandbox_payments: 'key reference customerId card kind currency appliedKeys',
  sandbox_payouts: 'key reference currency',
  stored_values: 'name value',
  stores: `name bio depositPolicy address city country currency timeZone handoverTime
    away payoutAccountId status`,
  trial_candidates: 'decision',
  trial_entries: 'note',
  trials: 'category question criteria outcome',
  users: 'googleSub sandboxName displayName city home',
  verdicts: 'brandKey modelKey ageBand',
};
