// A request that the rightful caller could send, made from an operation's schemas.
import { randomUUID } from 'node:crypto';
import { BERLIN } from '../../support/marketplace';

/** Optional fields without which an operation would name no record or do nothing. */
export const ALSO_NEEDED = {
  'POST /trials': ['orderId', 'itemId'],
  'POST /conversations': ['orderId'],
  'POST /trials/{id}/candidates/{candidateId}/entries': ['note'],
  'frame message': ['text'],
};

const resourceOf = ({ path = '' }) => path.split('/')[1];

/** Who may call an operation on the world's records. */
export function rightfulCallers(operation, { family, provider }) {
  const owner = ['stores', 'items'].includes(resourceOf(operation))
    ? provider
    : family;
  return {
    public: [owner],
    session: [family, provider],
    party: [family, provider],
    owner: [owner],
    customer: [family],
    provider: [provider],
  }[operation.access];
}

export const knownValues = (world, caller) => ({
  ...BERLIN,
  ...world.basket,
  now: world.now,
  storeId: world.provider.store.id,
  itemId: world.item.id,
  orderId: world.order.id,
  trialId: world.trial.id,
  candidateId: world.candidate.id,
  criterionId: world.trial.criteria[0].id,
  entryId: world.entry.id,
  conversationId: world.conversation.id,
  paymentIntentId: world.paymentIntentId,
  photos: [caller.photo ?? world.family.photo],
  photoUrl: caller.photo ?? world.family.photo,
  token: caller.token ?? 'none',
  clientId: randomUUID(),
  card: 'card_ok',
  country: 'DE',
  handoverTime: '09:00',
});

export function goodValue(schema, known, name) {
  if (name in known) return known[name];
  if (schema.enum) return schema.enum[0];
  if (schema.type === 'object') return goodObject(schema, known);
  if (schema.type === 'array') return [goodValue(schema.items, known)];
  if (schema.type === 'boolean') return true;
  if (schema.type !== 'string') return schema.minimum;
  return (
    { uuid: randomUUID(), date: known.end, 'date-time': known.now }[
      schema.format
    ] ?? 'Text'
  );
}

export const goodObject = ({ properties, required = [] }, known, also = []) =>
  Object.fromEntries(
    [...required, ...also].map((name) => [
      name,
      goodValue(properties[name], known, name),
    ]),
  );

/** The values of the path's parameters. An `id` is that of the resource in the path. */
export const goodParams = (operation, known, world) => ({
  ...known,
  token: world.payoutToken,
  id: {
    stores: known.storeId,
    items: known.itemId,
    orders: known.orderId,
    trials: known.trialId,
    conversations: known.conversationId,
    media: known.photoUrl.split('/').pop(),
  }[resourceOf(operation)],
});

export function goodRequest(operation, world, caller) {
  const known = knownValues(world, caller);
  const { query, body, name } = operation;
  return {
    params: goodParams(operation, known, world),
    query: query && goodObject(query, known),
    body: body && goodObject(body, known, ALSO_NEEDED[name]),
  };
}
