import { fill, tap } from './phone';

export async function describeItem(title) {
  await fill('Title', title);
  await tap('Cot');
  await tap('0–6 m');
  await fill('Price per day', '8,00');
  await tap('It is complete, clean and not recalled');
}

export async function pay() {
  await tap(/^Continue to payment/);
  await tap('Send request');
}

export async function say(text) {
  await fill('Message', text);
  await tap('Send');
}

export async function listOf(caller, path, query) {
  return (await caller.get(path, query).expect(200)).body.results;
}

/** The caller's only conversation, oldest message first. */
export async function messagesOf(caller) {
  const [chat] = await listOf(caller, '/conversations');
  if (!chat) return [];
  return (await listOf(caller, `/conversations/${chat.id}/messages`)).reverse();
}

/** A family that has a cot at home on trial. */
export async function rentOnTrial() {
  const family = await market.signIn();
  const provider = await market.openStore();
  const item = await market.listItem(provider, { salePriceCents: 30_000 });
  const order = await market.book(family, item, {
    ...(await market.days(0, 6)),
    trial: true,
  });
  await market.act(provider, order, 'accept');
  await market.act(provider, order, 'handover');
  const [{ id: trialId }] = await listOf(family, '/trials');
  const { candidates } = (await family.get(`/trials/${trialId}`)).body;
  const candidateId = candidates[0].id;
  return { family, provider, item, order, trialId, candidateId };
}
