/** How many of the Filter sheet's choices narrow the search. */
export const countSheetFilters = ({
  age,
  tags,
  minPrice,
  maxPrice,
  delivery,
  keepable,
}) =>
  [
    age,
    tags.length > 0,
    minPrice !== null || maxPrice !== null,
    delivery,
    keepable,
  ].filter(Boolean).length;

export const isNarrowed = (filters) =>
  countSheetFilters(filters) > 0 ||
  filters.words !== '' ||
  filters.categories.length > 0;

/** The list with the value added, or without it if it was there. */
export const toggled = (list, value) =>
  list.includes(value)
    ? list.filter((other) => other !== value)
    : [...list, value];
