const formats = new Map();

/** Minor units as text for notifications and the admin: 1650 EUR is €16.50. */
export function formatMoney(cents, currency) {
  if (!formats.has(currency)) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    const unit = 10 ** format.resolvedOptions().maximumFractionDigits;
    formats.set(currency, { format, unit });
  }
  const { format, unit } = formats.get(currency);
  return format.format(cents / unit);
}
