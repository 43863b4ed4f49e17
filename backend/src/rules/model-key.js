/** "Bébé Confort", "bebe-confort" and "BEBECONFORT" share one key. Null for no name. */
export const nameKey = (name) =>
  (name ?? '')
    .replace(/[™®]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replaceAll('ß', 'ss')
    .replaceAll('&', 'and')
    .replaceAll('+', 'plus')
    .replace(/[\u0300-\u036f]|[^\p{L}\p{N}\p{M}]/gu, '') || null;

/** The keys under which listings of one product meet. A model may repeat its brand. */
export function productKeys({ brand, model }) {
  const brandKey = nameKey(brand);
  const words = (model ?? '').split(' ');
  const repeated = words.findIndex(
    (_, index) =>
      brandKey && nameKey(words.slice(0, index + 1).join('')) === brandKey,
  );
  const modelKey =
    nameKey(words.slice(repeated + 1).join('')) ?? nameKey(model);
  return { brandKey, modelKey };
}
