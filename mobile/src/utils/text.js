export function plural(count, one, many = `${one}s`) {
  return `${count} ${count === 1 ? one : many}`;
}

/** Positions are public to about 500 m only, so nothing finer is claimed. */
export function formatDistance(km) {
  if (km < 0.5) return 'under 500 m';
  return `${km < 9.95 ? km.toFixed(1) : Math.round(km)} km`;
}
