/** "Bavaria, DE": what tells a city from others of its name. */
export const formatRegion = ({ region, country }) =>
  [region, country].filter(Boolean).join(', ');

export const formatCity = ({ name, country }) => `${name}, ${country}`;
