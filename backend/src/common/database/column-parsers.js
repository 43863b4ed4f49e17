const INT8 = 20;
const DATE = 1082;
const NUMERIC = 1700;

/** Days stay text, so that they never pass through a time zone. */
export const columnParsers = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: (text) => text,
};
